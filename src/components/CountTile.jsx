import {StyleSheet} from 'react-native';
import {Card, MAX_COMPACT_FONT_SCALE, spacing, Text, useTheme} from '../design-system';

/** A pressable `figure` above its `label`, for a row of tiles. Other props go to the Card. */
export default function CountTile({figure, label, figureColor, isSelected, ...props}) {
  const {colors} = useTheme();
  const selectedStyle = {
    backgroundColor: colors.primaryTintSubtle,
    borderColor: colors.primaryText,
  };

  return (
    <Card
      isPadded={false}
      aria-label={`${label}: ${figure}`}
      haptic="selection"
      style={[styles.tile, isSelected && selectedStyle]}
      {...props}>
      <Text variant="heading" color={figureColor} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {figure}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A tile that is alone in its row would otherwise be mostly empty.
  tile: {
    flexGrow: 1,
    maxWidth: '50%',
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: 6,
  },
});
