import {StyleSheet, View} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {radius, sizes, spacing} from '../tokens/layout';
import Pressable from './Pressable';
import SelectionMark from './SelectionMark';
import Text from './Text';

/** A selectable card. `role` is 'radio' or 'checkbox'. */
export default function OptionRow({
  label,
  description,
  icon: Icon,
  leading,
  role = 'radio',
  isSelected = false,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      haptic="selection"
      pressedScale={0.985}
      style={[
        styles.row,
        {
          backgroundColor: isSelected ? colors.primaryTintSubtle : colors.surface,
          borderColor: isSelected ? colors.primaryText : colors.border,
        },
        style,
      ]}
      {...props}>
      {Icon ? <Icon size={20} color={colors.primaryText} /> : leading}
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <SelectionMark isSelected={isSelected} isRound={role === 'radio'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  labels: {flex: 1},
});
