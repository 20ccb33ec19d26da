import {StyleSheet, View} from 'react-native';
import {radius, useTheme} from '../../../../design-system';

const BAR_WIDTH = 3;

/** Draws `levels` (0 to 100) as bars. The first `activeFraction` of them has the full color. */
export default function Waveform({levels, height, activeFraction}) {
  const {primaryText} = useTheme().colors;
  return (
    <View aria-hidden style={[styles.waveform, {height}]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, (level / 100) * height),
              backgroundColor:
                index < activeFraction * levels.length ? primaryText : `${primaryText}4D`,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: {width: BAR_WIDTH, borderRadius: radius.full},
});
