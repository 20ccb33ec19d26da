import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Header, useBackHandler} from '../../../design-system';
import {useCheckedLeads} from './useCheckedLeads';

export default function SelectionHeader({eventId, selection, visibleLeads}) {
  const {t} = useTranslation('forwarding');
  const {checkedIds, checkLeads, startSelection, endSelection} = selection;
  const count = useCheckedLeads(eventId, checkedIds).length;
  const areAllChecked = visibleLeads.every(({id}) => checkedIds.has(id));
  useBackHandler(useIsFocused(), endSelection);

  return (
    <Header
      leading="close"
      title={count === 0 ? t('selection.start') : t('selection.count', {count})}
      onBack={endSelection}
      actions={
        <Button
          size="small"
          variant="text"
          label={t(areAllChecked ? 'selection.none' : 'selection.all')}
          onPress={() => (areAllChecked ? startSelection() : checkLeads(visibleLeads))}
        />
      }
    />
  );
}
