import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {
  MAX_COMPACT_FONT_SCALE,
  Pressable,
  radius,
  spacing,
  Text,
  useTheme,
} from '../../../design-system';

export default function ConversationButton({
  icon: Icon,
  label,
  accessibleLabel = label,
  isBusy = false,
  onPress,
}) {
  const {colors} = useTheme();
  return (
    <Pressable
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      isDisabled={isBusy}
      disabledOpacity={1}
      pressedScale={0.92}
      onPress={onPress}
      style={styles.action}>
      <View style={[styles.disc, {backgroundColor: colors.neutralTint}]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.textPrimary} />
        ) : (
          <Icon size={21} color={colors.textPrimary} />
        )}
      </View>
      <Text
        variant="captionStrong"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: {flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs},
  disc: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
