import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListRow} from '../../../design-system';
import {RefreshCw} from '../../../design-system/icons';
import {
  selectFailedItems,
  selectFormatMismatchCode,
  selectIsOnline,
  selectSyncErrorCode,
} from '../../../sync';
import {selectUnsentCount} from '../../syncStatus';

export default function SyncStatusRow({onPress}) {
  const {t} = useTranslation('settings');
  const failedCount = useSelector(selectFailedItems).length;
  const unsentCount = useSelector(selectUnsentCount);
  const isOnline = useSelector(selectIsOnline);
  const errorCode = useSelector(selectSyncErrorCode);
  const mismatchCode = useSelector(selectFormatMismatchCode);

  function getSummary() {
    if (mismatchCode) {
      return t(`sync.${mismatchCode}`);
    }
    if (failedCount > 0) {
      return t('sync.failed', {count: failedCount});
    }
    if (unsentCount > 0) {
      return t('sync.waiting', {count: unsentCount});
    }
    if (!isOnline) {
      return t('offline');
    }
    return t(errorCode ? 'sync.interrupted' : 'sync.upToDate');
  }

  return (
    <ListRow icon={RefreshCw} title={t('sync.title')} subtitle={getSummary()} onPress={onPress} />
  );
}
