import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {IconButton, IconTile, ListRow, mediaColors, radius, useTheme} from '../../../design-system';
import {ImagePlus, Trash2} from '../../../design-system/icons';

const THUMBNAIL_SIZE = 48;

/** `kind` is 'logo' or 'startImage'. `uri` is null while an existing image is loading. */
export default function ImageRow({kind, hasImage, uri, onPick, onRemove}) {
  const {t} = useTranslation('branding');
  const {colors} = useTheme();
  const thumbnail = uri ? (
    <Image
      aria-hidden
      source={{uri}}
      resizeMode={kind === 'logo' ? 'contain' : 'cover'}
      style={[styles.thumbnail, {borderColor: colors.border}]}
    />
  ) : (
    <IconTile icon={ImagePlus} size={THUMBNAIL_SIZE} />
  );
  return (
    <ListRow
      aria-label={t(`${kind}.pick`)}
      leading={thumbnail}
      title={t(`${kind}.title`)}
      subtitle={t(hasImage ? 'replaceHint' : `${kind}.hint`)}
      trailing={
        hasImage && (
          <IconButton
            variant="plain"
            icon={Trash2}
            label={t(`${kind}.remove`)}
            onPress={onRemove}
          />
        )
      }
      onPress={onPick}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: mediaColors.foreground,
  },
});
