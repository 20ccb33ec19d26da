import {Image, StyleSheet, View} from 'react-native';
import {CARD_ASPECT_RATIO, radius, useTheme} from '../design-system';
import {IdCard} from '../design-system/icons';
import {useCardImage} from '../hooks';

/** Shows the lead's card, and a card icon while the image is not on this device. */
export default function CardThumbnail({
  lead,
  photoId,
  width = 112,
  height = width / CARD_ASPECT_RATIO,
}) {
  const {colors} = useTheme();
  const {uri} = useCardImage(lead, 'thumbnail', photoId);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {width, height, backgroundColor: colors.neutralTintSubtle, borderColor: colors.border},
      ]}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        <IdCard size={Math.min(height / 2, 28)} color={colors.iconMuted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});
