import {ScrollView, StyleSheet} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {MAX_COMPACT_FONT_SCALE, Pressable, spacing, Text, useTheme} from '../../../design-system';
import {useFormatters} from '../../../i18n';

const MAX_COLUMN_HEIGHT = 80;
const MIN_COLUMN_HEIGHT = 3;

/** `columns` is `[{label, description, count, onPress}]`. Those that do not fit scroll sideways. */
export default function ColumnChart({columns}) {
  const {colors, tones} = useTheme();
  const {formatNumber} = useFormatters();
  const maxCount = Math.max(1, ...columns.map(({count}) => count));
  const textProps = {align: 'center', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE};

  function renderColumn({label, description, count, onPress}) {
    const height = Math.max((count / maxCount) * MAX_COLUMN_HEIGHT, MIN_COLUMN_HEIGHT);
    const fill = count > 0 ? colors.primary : tones.neutral.tint;
    return (
      <Pressable key={label} aria-label={description} onPress={onPress} style={styles.column}>
        <Text variant="captionStrong" {...textProps}>
          {formatNumber(count)}
        </Text>
        <Svg width="100%" height={height}>
          <Rect x="10%" width="80%" height={height} rx={Math.min(5, height / 2)} fill={fill} />
        </Svg>
        <Text variant="caption" color="textSecondary" {...textProps}>
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      {columns.map(renderColumn)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
  column: {flexGrow: 1, width: 32, maxWidth: 72, justifyContent: 'flex-end', gap: spacing.xs},
});
