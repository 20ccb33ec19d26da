import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {mediaColors, spacing, ZoomableImage} from '../../../../design-system';
import {useAttachmentFile} from '../../hooks/useAttachmentFile';
import FileNotice from '../FileNotice';

/** One page of the viewer. Only the current page loads its original; the thumbnail shows first. */
export default function ImagePage({lead, attachment, label, isCurrent, size}) {
  const {t} = useTranslation();
  const thumbnail = useAttachmentFile(lead, attachment, 'thumbnail');
  const file = useAttachmentFile(lead, attachment, isCurrent ? 'original' : 'thumbnail');
  const uri = file.uri ?? thumbnail.uri;
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, size]}>
      {uri && <ZoomableImage uri={uri} label={label} />}
      {file.status === 'loading' && (
        <ActivityIndicator
          aria-label={t('loading')}
          color={mediaColors.foreground}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
      <View style={[styles.notice, uri && styles.noticeOnImage]}>
        <FileNotice mediaId={attachment.id} file={file} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {pointerEvents: 'none'},
  page: {justifyContent: 'center'},
  notice: {paddingHorizontal: spacing.lg},
  noticeOnImage: {position: 'absolute', left: 0, right: 0, bottom: spacing.sm},
});
