import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Pressable, radius, spacing, useTheme} from '../../../../design-system';
import {Clock, CloudOff, ImageIcon, ImageOff} from '../../../../design-system/icons';
import {ROUTES} from '../../../../navigation/routes';
import {useAttachmentFile} from '../../hooks/useAttachmentFile';
import UploadOverlay from './UploadOverlay';

export const THUMBNAIL_MARGIN = spacing.xxs + 1;

const PLACEHOLDER_ICONS = {
  loading: ImageIcon,
  notUploaded: Clock,
  offline: CloudOff,
  failed: ImageOff,
};

/** A square grid cell that opens the viewer. `index` and `count` give its accessible name. */
export default function Thumbnail({lead, attachment, index, count, style}) {
  const {t} = useTranslation('conversation');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {uri, status} = useAttachmentFile(lead, attachment, 'thumbnail');
  const PlaceholderIcon = PLACEHOLDER_ICONS[status];
  const isSketch = attachment.kind === 'sketch';
  const openViewer = () =>
    navigation.navigate(ROUTES.PHOTO_VIEWER, {leadId: lead.id, attachmentId: attachment.id});

  return (
    <View style={[styles.cell, style]}>
      <View
        style={[
          styles.frame,
          {backgroundColor: colors.neutralTintSubtle, borderColor: colors.border},
        ]}>
        <Pressable
          aria-label={t(`images.${attachment.kind}.position`, {position: index + 1, total: count})}
          onPress={openViewer}
          style={styles.image}>
          {uri ? (
            <Image
              source={{uri}}
              resizeMode={isSketch ? 'contain' : 'cover'}
              style={[StyleSheet.absoluteFill, isSketch && styles.paper]}
            />
          ) : (
            <PlaceholderIcon size={22} color={colors.iconMuted} />
          )}
        </Pressable>
        <UploadOverlay mediaId={attachment.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {padding: THUMBNAIL_MARGIN},
  frame: {aspectRatio: 1, overflow: 'hidden', borderRadius: radius.md, borderWidth: 1},
  paper: {backgroundColor: 'white'},
  image: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
