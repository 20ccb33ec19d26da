import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../design-system';
import {ListChecks} from '../../../design-system/icons';

function SelectButton({onPress}) {
  const {t} = useTranslation('forwarding');
  return <IconButton icon={ListChecks} label={t('selection.start')} onPress={onPress} />;
}

// It is in the list header, which renders on every keystroke.
export default memo(SelectButton);
