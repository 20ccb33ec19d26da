import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {EmptyState, ErrorState, radius, Skeleton, spacing} from '../../../design-system';
import {CloudOff} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {selectAreLeadsLoading, selectIsOnline, selectSyncErrorCode} from '../../../sync';

const SKELETON_HEIGHTS = [104, 220, 200];

/** Replaces the figures until the event's leads are on the device, since zeros would be wrong. */
export default function StatisticsPlaceholder({isRetrying, onRetry}) {
  const {t} = useTranslation('team');
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);
  const areLeadsLoading = useSelector(selectAreLeadsLoading);
  const errorCode = useSelector(selectSyncErrorCode);

  if (!isOnline && !areLeadsLoading) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('notLoadedTitle')}
        message={t('notLoadedMessage')}
      />
    );
  }
  if (errorCode) {
    return (
      <ErrorState message={getErrorMessage(errorCode)} isRetrying={isRetrying} onRetry={onRetry} />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeletons}>
      {SKELETON_HEIGHTS.map(height => (
        <Skeleton key={height} height={height} borderRadius={radius.lg} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: {gap: spacing.md},
});
