import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../design-system';
import {useFocusedSelector} from '../../leads';
import {selectDuplicate} from '../selectors';

export default function DuplicateBadge({lead}) {
  const {t} = useTranslation('duplicates');
  const hasDuplicate = useFocusedSelector(state => selectDuplicate(state, lead) !== null);
  return hasDuplicate && <Badge tone="warning" icon={Copy} label={t('possibleDuplicate')} />;
}
