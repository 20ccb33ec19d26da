import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, ErrorState, SkeletonList} from '../../../design-system';
import {CloudOff, IdCard, ScanLine} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {
  selectAreLeadsLoading,
  selectIsEventPulled,
  selectIsOnline,
  selectSyncErrorCode,
} from '../../../sync';

/** Stands in for the list while the device has no lead of the event. */
export default function LeadsPlaceholder({eventId, canCapture = true, isRetrying, onRetry}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isPulled = useSelector(state => selectIsEventPulled(state, eventId));
  const isOnline = useSelector(selectIsOnline);
  const areLeadsLoading = useSelector(selectAreLeadsLoading);
  const syncErrorCode = useSelector(selectSyncErrorCode);
  // Another event's pull clears the store's code while this event is still missing.
  const [errorCode, setErrorCode] = useState(null);
  if (syncErrorCode && syncErrorCode !== errorCode) {
    setErrorCode(syncErrorCode);
  }

  const captureActions = canCapture && {
    action: {label: t('scanCard'), icon: ScanLine, onPress: () => navigation.navigate(ROUTES.SCAN)},
    secondaryAction: {
      label: t('enterManually'),
      onPress: () => navigation.navigate(ROUTES.LEAD_EDIT),
    },
  };

  if (isPulled) {
    return (
      <EmptyState
        icon={IdCard}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        {...captureActions}
      />
    );
  }
  if (!isOnline && !areLeadsLoading) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('list.offlineTitle')}
        message={t(canCapture ? 'list.offlineMessage' : 'list.offlineReadMessage')}
        {...captureActions}
      />
    );
  }
  if (errorCode) {
    return (
      <ErrorState
        title={t('list.loadFailed')}
        message={getErrorMessage(errorCode)}
        isRetrying={isRetrying}
        onRetry={onRetry}
      />
    );
  }
  return <SkeletonList rowCount={6} />;
}
