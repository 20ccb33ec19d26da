import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListRow} from '../../../design-system';
import {RefreshCw} from '../../../design-system/icons';
import {selectOverallStatus, selectStatusCount} from '../../syncStatus';

// The titles of these statuses do not name the unsent changes.
const WAITING_STATUSES = ['offline', 'error'];

export default function SyncStatusRow({onPress}) {
  const {t} = useTranslation('settings');
  const status = useSelector(selectOverallStatus);
  const count = useSelector(selectStatusCount);
  const isWaiting = count > 0 && WAITING_STATUSES.includes(status);
  const summary = t(isWaiting ? 'sync.waiting' : `sync:status.${status}.title`, {count});

  return <ListRow icon={RefreshCw} title={t('sync.title')} subtitle={summary} onPress={onPress} />;
}
