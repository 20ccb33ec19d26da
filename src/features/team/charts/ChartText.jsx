import {Text} from 'react-native-svg';
import {fonts, useTheme} from '../../../design-system';
import {CHART_FONT_SIZE} from './chartLayout';

/** A label inside an Svg, centered vertically on `y`. `isStrong` marks a value. */
export default function ChartText({x, y, text, anchor = 'middle', isStrong = false}) {
  const {colors} = useTheme();
  return (
    <Text
      x={x}
      y={y + CHART_FONT_SIZE * 0.35}
      textAnchor={anchor}
      fontSize={CHART_FONT_SIZE}
      fontFamily={isStrong ? fonts.bold : fonts.regular}
      fill={isStrong ? colors.textPrimary : colors.textSecondary}>
      {text}
    </Text>
  );
}
