import {mixColors} from '@fairjot/domain';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {MAX_COMPACT_FONT_SCALE, Row, spacing, Text, useTheme} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {useLayoutWidth} from '../hooks/useLayoutWidth';
import {arrangeLabels, createTicks, estimateTextWidth} from './chartLayout';
import ChartText from './ChartText';

const ROW_HEIGHT = 32;
const BAR_HEIGHT = 16;
const MIN_BAR_WIDTH = 2;
const AXIS_HEIGHT = 22;
const LABEL_WIDTH_FRACTION = 0.44;
const PLOT_LEFT = spacing.sm;
const TICK_STEP_COUNT = 4;

function BarRow({bar, width, ticks, getX}) {
  const {colors} = useTheme();
  const {formatNumber} = useFormatters();
  const barWidth = bar.value > 0 ? Math.max(getX(bar.value) - PLOT_LEFT, MIN_BAR_WIDTH) : 0;
  const color = bar.rank === null ? colors.iconMuted : colors.primaryText;
  const labelProps = {numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE};
  return (
    <Row accessible role="img" aria-label={bar.description} style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.rank} {...labelProps}>
        {bar.rank}
      </Text>
      <Text
        variant="label"
        color={bar.isEmphasized ? 'primaryText' : 'textPrimary'}
        style={styles.label}
        {...labelProps}>
        {bar.label}
      </Text>
      {width > 0 && (
        <Svg width={width} height={ROW_HEIGHT}>
          {ticks.map(getX).map(x => (
            <Line key={x} x1={x} x2={x} y1={0} y2={ROW_HEIGHT} stroke={colors.border} />
          ))}
          <Rect
            x={PLOT_LEFT}
            y={(ROW_HEIGHT - BAR_HEIGHT) / 2}
            width={barWidth}
            height={BAR_HEIGHT}
            rx={4}
            fill={bar.isEmphasized ? color : mixColors(color, colors.surface, 0.3)}
          />
          <ChartText
            isStrong
            x={PLOT_LEFT + barWidth + spacing.xs}
            y={ROW_HEIGHT / 2}
            anchor="start"
            text={formatNumber(bar.value)}
          />
        </Svg>
      )}
    </Row>
  );
}

/**
 * Horizontal bars above a value axis from 0 to at least `maxValue`. `bars` is
 * `[{key, rank, label, value, description, isEmphasized}]`; `description` is the text alternative.
 * Each bar has its own Svg, because Android renders an Svg into one bitmap of its full size.
 */
export default function BarChart({bars, maxValue}) {
  const {formatNumber} = useFormatters();
  const {width, onLayout} = useLayoutWidth();

  const ticks = createTicks(maxValue, TICK_STEP_COUNT);
  const maxTick = ticks[ticks.length - 1];
  const svgWidth = Math.round(width * (1 - LABEL_WIDTH_FRACTION));
  const plotWidth = svgWidth - PLOT_LEFT - estimateTextWidth(formatNumber(maxTick)) - spacing.sm;
  const getX = value => PLOT_LEFT + (value / maxTick) * plotWidth;
  const axisLabels = [0, maxTick, ...ticks.slice(1, -1)].map(tick => ({
    text: formatNumber(tick),
    x: getX(tick),
    y: AXIS_HEIGHT / 2,
  }));

  return (
    <View onLayout={onLayout}>
      {bars.map(bar => (
        <BarRow key={bar.key} bar={bar} width={svgWidth} ticks={ticks} getX={getX} />
      ))}
      <View aria-hidden style={styles.axis}>
        {width > 0 && (
          <Svg width={svgWidth} height={AXIS_HEIGHT}>
            {arrangeLabels(axisLabels, svgWidth).map(label => (
              <ChartText key={label.text} {...label} />
            ))}
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {height: ROW_HEIGHT, gap: 0},
  rank: {minWidth: spacing.xl, paddingRight: spacing.xs},
  label: {flex: 1},
  axis: {height: AXIS_HEIGHT, alignItems: 'flex-end'},
});
