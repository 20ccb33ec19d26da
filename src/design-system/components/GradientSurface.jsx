import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../ThemeProvider';
import {radius, spacing} from '../tokens/layout';

/** A card in the team's gradient. Its text uses the color 'onPrimary'. */
export default function GradientSurface({style, children, ...props}) {
  const [startColor, endColor] = useTheme().gradient;
  const gradientId = useId();
  return (
    <View style={[styles.surface, {backgroundColor: startColor}, style]} {...props}>
      <View aria-hidden style={styles.background}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {gap: spacing.sm, padding: spacing.lg, borderRadius: radius.lg, overflow: 'hidden'},
  background: {position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none'},
});
