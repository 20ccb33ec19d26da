import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  IconButton,
  mediaColors,
  ProgressBar,
  radius,
  spacing,
  useTheme,
} from '../../../../design-system';
import {CloudUpload, RefreshCw} from '../../../../design-system/icons';
import {useUpload} from '../../hooks/useUpload';

/** Shows the upload state of one file on top of its thumbnail. */
export default function UploadOverlay({mediaId}) {
  const {t} = useTranslation('conversation');
  const {colors} = useTheme();
  const {status, fraction, errorMessage, retryUpload} = useUpload(mediaId);

  switch (status) {
    case 'queued':
      return (
        <View accessible role="img" aria-label={t('file.queued')} style={styles.queued}>
          <CloudUpload size={14} color={mediaColors.foreground} />
        </View>
      );
    case 'uploading':
      return (
        <ProgressBar
          label={t('file.uploading')}
          fraction={fraction}
          height={6}
          style={styles.progress}
        />
      );
    case 'failed':
      return (
        <View style={[StyleSheet.absoluteFill, styles.failed, {backgroundColor: colors.scrim}]}>
          <IconButton
            isRound
            variant="danger"
            icon={RefreshCw}
            label={t('file.retryUpload')}
            accessibilityHint={errorMessage}
            onPress={retryUpload}
          />
        </View>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  queued: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: mediaColors.control,
    pointerEvents: 'none',
  },
  progress: {position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm},
  failed: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none'},
});
