import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Polygon, Polyline} from 'react-native-svg';
import {spacing, useTheme} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {useLayoutWidth} from '../hooks/useLayoutWidth';
import {arrangeLabels, createTicks, estimateTextWidth} from './chartLayout';
import ChartText from './ChartText';

const HEIGHT = 160;
const PLOT_TOP = 24;
const PLOT_BOTTOM = 132;
const AXIS_LABEL_Y = 150;
const VALUE_OFFSET = 13;
const TICK_STEP_COUNT = 4;
const MAX_MARKER_RADIUS = 4.5;
const MIN_MARKER_SPACING = 8;

const formatCoordinates = points => points.map(({x, y}) => `${x},${y}`).join(' ');

/** A label goes below its point where the line rises steeply beside it, if the plot has room. */
function getValueLabelY(point, columns) {
  const neighbors = [columns[point.index - 1], columns[point.index + 1]].filter(
    neighbor => neighbor && neighbor.value !== null && !neighbor.isDetached && !point.isDetached,
  );
  const isBelow =
    neighbors.some(({x, y}) => point.y - y > Math.abs(point.x - x)) &&
    neighbors.every(({x, y}) => y - point.y < Math.abs(point.x - x)) &&
    point.y + VALUE_OFFSET < PLOT_BOTTOM;
  return point.y + (isBelow ? VALUE_OFFSET : -VALUE_OFFSET);
}

function Series({points, selectedIndex, columnWidth}) {
  const {colors} = useTheme();
  const color = colors.primaryText;
  const linePoints = points.filter(point => !point.isDetached);
  const baseline = [...linePoints].reverse().map(({x}) => ({x, y: PLOT_BOTTOM}));
  const hasDropLine = point =>
    linePoints.length === 1 || point.isDetached || point.index === selectedIndex;
  const hasMarker = point => columnWidth >= MIN_MARKER_SPACING || hasDropLine(point);
  const markerRadius = Math.min(Math.max(columnWidth / 5, 3), MAX_MARKER_RADIUS);
  return (
    <G>
      {linePoints.length > 1 && (
        <G>
          <Polygon
            points={formatCoordinates([...linePoints, ...baseline])}
            fill={color}
            fillOpacity={0.12}
          />
          <Polyline
            points={formatCoordinates(linePoints)}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </G>
      )}
      {points.filter(hasDropLine).map(({index, x, y}) => (
        <Line
          key={index}
          x1={x}
          x2={x}
          y1={y}
          y2={PLOT_BOTTOM}
          stroke={colors.iconMuted}
          strokeDasharray={[2, 3]}
        />
      ))}
      {points.filter(hasMarker).map(point => (
        <Circle
          key={point.index}
          cx={point.x}
          cy={point.y}
          r={markerRadius}
          fill={point.index === selectedIndex ? color : colors.surface}
          stroke={point.isDetached ? colors.iconMuted : color}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}

/**
 * `points` is `[{label, value, isDetached?, isEmphasized?}]`. A null value is only labeled on the
 * axis, and a detached point is not joined to the line. Labels that would overlap are left out, so
 * a touch calls `onSelect(index)` and the selected point always shows its labels.
 * `description` is the text alternative.
 */
export default function LineChart({points, description, selectedIndex, onSelect}) {
  const {colors} = useTheme();
  const {formatNumber} = useFormatters();
  const {width, onLayout} = useLayoutWidth();

  const ticks = createTicks(Math.max(...points.map(point => point.value ?? 0)), TICK_STEP_COUNT);
  const maxTick = ticks[ticks.length - 1];
  // Digits are wider than the average glyph of the estimate.
  const tickWidth = estimateTextWidth(formatNumber(maxTick)) + spacing.xs;
  const plotLeft = tickWidth + spacing.sm;
  const columnWidth = (width - plotLeft) / points.length;
  const getY = value => PLOT_BOTTOM - (value / maxTick) * (PLOT_BOTTOM - PLOT_TOP);

  const columns = points.map((point, index) => ({
    ...point,
    index,
    x: plotLeft + (index + 0.5) * columnWidth,
    y: getY(point.value),
  }));
  const valuePoints = columns.filter(point => point.value !== null);
  const getPriority = point =>
    [point.index === selectedIndex, point.isEmphasized, point.isDetached, true].indexOf(true);
  const comparePriority = (first, second) => getPriority(first) - getPriority(second);
  const axisLabels = [...columns]
    .sort(comparePriority)
    .map(point => ({...point, text: point.label, y: AXIS_LABEL_Y}));
  const valueLabels = [...valuePoints]
    .sort((first, second) => comparePriority(first, second) || second.value - first.value)
    .map(point => ({...point, text: formatNumber(point.value), y: getValueLabelY(point, columns)}));

  function selectTouchedPoint({nativeEvent}) {
    const index = Math.floor((nativeEvent.locationX - plotLeft) / columnWidth);
    onSelect(Math.min(Math.max(index, 0), points.length - 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTouchedPoint}
      style={styles.chart}>
      {width > 0 && (
        <Svg aria-hidden width={width} height={HEIGHT} style={styles.drawing}>
          {ticks.map(tick => (
            <G key={tick}>
              <Line
                x1={plotLeft}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.border}
              />
              <ChartText x={tickWidth} y={getY(tick)} anchor="end" text={formatNumber(tick)} />
            </G>
          ))}
          <Series points={valuePoints} selectedIndex={selectedIndex} columnWidth={columnWidth} />
          {arrangeLabels(axisLabels, width).map(({index, x, y, text}) => (
            <ChartText key={index} x={x} y={y} text={text} isStrong={index === selectedIndex} />
          ))}
          {arrangeLabels(valueLabels, width).map(({index, x, y, text}) => (
            <ChartText key={index} x={x} y={y} text={text} isStrong />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: HEIGHT},
  // A touch's locationX is relative to the touched view, which must be the whole chart.
  drawing: {pointerEvents: 'none'},
});
