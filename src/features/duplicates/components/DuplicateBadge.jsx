import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../design-system';
import {Copy} from '../../../design-system/icons';
import {useFocusedSelector} from '../../../hooks';
import {selectDuplicate} from '../selectors';

function DuplicateLabel() {
  const {t} = useTranslation('duplicates');
  return <Badge tone="warning" icon={Copy} label={t('possibleDuplicate')} />;
}

export default function DuplicateBadge({lead}) {
  // The first lookup indexes every lead of the event, so it waits until the list is on screen.
  const isListShown = useDeferredValue(true, false);
  const hasDuplicate = useFocusedSelector(
    state => isListShown && selectDuplicate(state, lead) !== null,
  );
  return hasDuplicate && <DuplicateLabel />;
}
