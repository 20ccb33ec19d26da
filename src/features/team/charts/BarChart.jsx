import {StyleSheet, View} from 'react-native';
import {Pressable, sizes, spacing, Text} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {useCountText} from '../hooks/useCountText';
import Bar from './Bar';

/** Horizontal bars of lead counts. `bars` is `[{label, count, color?, onPress}]`. */
export default function BarChart({bars}) {
  const {formatNumber} = useFormatters();
  const getCountText = useCountText();
  const maxCount = Math.max(1, ...bars.map(({count}) => count));
  return (
    <View style={styles.chart}>
      {bars.map(({label, count, color, onPress}) => (
        <Pressable
          key={label}
          aria-label={`${label}: ${getCountText(count)}`}
          pressedScale={0.99}
          onPress={onPress}
          style={styles.row}>
          <Text variant="bodySmall" style={styles.label}>
            {label}
          </Text>
          <Bar fraction={count / maxCount} color={color} style={styles.bar} />
          <Text variant="label" align="right" style={styles.count}>
            {formatNumber(count)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {marginBottom: -spacing.sm},
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  label: {width: '42%'},
  bar: {flex: 1},
  count: {minWidth: 40},
});
