import {StyleSheet, View} from 'react-native';
import {
  MAX_COMPACT_FONT_SCALE,
  mediaColors,
  Pressable,
  radius,
  sizes,
  spacing,
  Text,
} from '../design-system';

/** A labelled button beside the shutter. */
export default function CameraAction({icon: Icon, label, ...props}) {
  return (
    <Pressable aria-label={label} style={styles.button} {...props}>
      <View style={styles.tile}>
        <Icon size={20} color={mediaColors.foreground} />
      </View>
      <Text
        variant="captionStrong"
        color={mediaColors.foreground}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', gap: spacing.xs},
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: mediaColors.control,
  },
});
