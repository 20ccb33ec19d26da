import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../ThemeProvider';
import {radius} from '../tokens/layout';

const PULSE_DURATION_MS = 800;

/** One pulsing placeholder block. */
export default function Skeleton({width = '100%', height = 14, borderRadius = radius.sm, style}) {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{width, height, borderRadius, backgroundColor: colors.border}, style, pulseStyle]}
    />
  );
}
