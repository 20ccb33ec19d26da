import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, ErrorState, ProgressBar, SkeletonList, Text} from '../../../design-system';
import {CloudOff, FileX} from '../../../design-system/icons';
import {useErrorMessage, useFormatters} from '../../../i18n';
import {
  selectAttendeeList,
  selectDownloadedAttendeeCount,
  selectIsAttendeeListLoading,
  selectIsOnline,
  selectSyncErrorCode,
  useSession,
} from '../../../sync';

/** Stands in for a visitor list that is not in this device's memory. */
export default function AttendeesPlaceholder({eventId}) {
  const {t} = useTranslation('attendees');
  const session = useSession();
  const {formatNumber} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const list = useSelector(state => selectAttendeeList(state, eventId));
  const isLoading = useSelector(state => selectIsAttendeeListLoading(state, eventId));
  const downloadedCount = useSelector(state => selectDownloadedAttendeeCount(state, eventId));
  const isOnline = useSelector(selectIsOnline);
  const errorCode = useSelector(selectSyncErrorCode);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryDownload() {
    setIsRetrying(true);
    await session.pullAttendees();
    setIsRetrying(false);
  }

  if (!list) {
    return <EmptyState icon={FileX} title={t('removed.title')} message={t('removed.message')} />;
  }
  if (!isOnline && !isLoading) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (errorCode) {
    return (
      <ErrorState
        title={t('loadFailed')}
        message={getErrorMessage(errorCode)}
        isRetrying={isRetrying}
        onRetry={retryDownload}
      />
    );
  }
  const progressText = t('progress', {
    downloaded: formatNumber(downloadedCount),
    total: formatNumber(list.attendeeCount),
  });
  return (
    <>
      {downloadedCount > 0 && (
        <>
          <Text variant="caption" color="textSecondary">
            {progressText}
          </Text>
          <ProgressBar fraction={downloadedCount / list.attendeeCount} label={progressText} />
        </>
      )}
      <SkeletonList rowCount={6} />
    </>
  );
}
