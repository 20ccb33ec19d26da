import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useTheme} from '../../../design-system';

const HEIGHT = 8;
const MIN_VISIBLE_FRACTION = 0.02;

function Segment({fraction, color}) {
  const width = `${Math.max(fraction, MIN_VISIBLE_FRACTION) * 100}%`;
  return fraction > 0 && <Rect width={width} height={HEIGHT} rx={HEIGHT / 2} fill={color} />;
}

/** One horizontal bar on a track. Both fractions refer to its width. `color` is a theme color. */
export default function Bar({fraction, trackFraction = 1, color = 'primary', style}) {
  const {colors, tones} = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height={HEIGHT}>
        <Segment fraction={trackFraction} color={tones.neutral.tint} />
        <Segment fraction={fraction} color={colors[color]} />
      </Svg>
    </View>
  );
}
