import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {radius, sizes, spacing} from '../tokens/layout';
import Pressable from './Pressable';
import Text from './Text';

function getVariantColors(variant, colors) {
  return {
    primary: {background: colors.primary, foreground: colors.onPrimary},
    secondary: {background: colors.neutralTint, foreground: colors.textPrimary},
    text: {background: 'transparent', foreground: colors.primaryText},
    danger: {background: colors.danger, foreground: colors.onDanger},
    dangerSecondary: {background: colors.dangerTint, foreground: colors.danger},
  }[variant];
}

/** `variant`: primary, secondary, text, danger or dangerSecondary. `size`: regular or small. */
export default function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const {background, foreground} = getVariantColors(variant, useTheme().colors);
  const isSmall = size === 'small';
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      disabledOpacity={isLoading ? 0.85 : undefined}
      style={[styles.button, isSmall && styles.small, {backgroundColor: background}, style]}
      {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {!isLoading && Icon && <Icon size={isSmall ? 16 : 18} color={foreground} />}
      <Text
        variant={isSmall ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  small: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radius.md},
  label: {flexShrink: 1},
});
