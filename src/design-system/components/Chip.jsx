import {StyleSheet, View} from 'react-native';
import {ChevronDown} from '../icons';
import {useTheme} from '../ThemeProvider';
import {radius, sizes, spacing} from '../tokens/layout';
import Pressable from './Pressable';
import Text from './Text';

/** `role` is 'button' for an action, 'radio' for one of a set, or 'checkbox' for a toggle. */
export default function Chip({
  label,
  icon: Icon,
  isSelected = false,
  hasChevron = false,
  role = 'button',
  style,
  ...props
}) {
  const {colors} = useTheme();
  const foreground = isSelected ? colors.onPrimary : colors.textSecondary;
  const stateProps =
    role === 'button' ? {'aria-selected': isSelected} : {'aria-checked': isSelected};
  return (
    <Pressable
      role={role}
      aria-label={label}
      haptic="selection"
      style={[styles.target, style]}
      {...stateProps}
      {...props}>
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.primary : colors.surface,
            borderColor: isSelected ? colors.primary : colors.border,
          },
        ]}>
        {Icon && <Icon size={15} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasChevron && <ChevronDown size={15} color={foreground} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
