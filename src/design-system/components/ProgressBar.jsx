import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '../ThemeProvider';
import {radius} from '../tokens/layout';
import {durations} from '../tokens/motion';

/** `fraction` above 1 fills the bar. `tone`: a key of `theme.tones`, or 'onPrimary' on a gradient. */
export default function ProgressBar({
  fraction,
  label,
  tone = 'primary',
  height = 8,
  style,
  ...props
}) {
  const {colors, tones} = useTheme();
  const {tint, text} =
    tone === 'onPrimary' ? {tint: `${colors.onPrimary}40`, text: colors.onPrimary} : tones[tone];
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, {duration: durations.long}),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {height, backgroundColor: tint}, style]}
      {...props}>
      <Animated.View style={[styles.fill, {backgroundColor: text}, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: radius.full, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: radius.full},
});
