import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../../design-system';

const SIZE = 80;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** A ring on a gradient, around `children`. A `fraction` above 1 closes it. */
export default function ProgressRing({fraction, children}) {
  const {colors} = useTheme();
  const circleProps = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    fill: 'none',
    stroke: colors.onPrimary,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circleProps} strokeOpacity={0.22} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * Math.min(fraction, 1), CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center'},
  // An SVG circle starts at 3 o'clock.
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
