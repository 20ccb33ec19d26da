import {Text as NativeText} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {MAX_FONT_SCALE, typography} from '../tokens/typography';

/** `variant` is a key of `typography`. `color` is a key of `theme.colors` or a color value. */
export default function Text({variant = 'body', color = 'textPrimary', align, style, ...props}) {
  const {colors} = useTheme();
  return (
    <NativeText
      // Unlike View, React Native's Text ignores aria-live.
      accessibilityLiveRegion={props['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], {color: colors[color] ?? color, textAlign: align}, style]}
      {...props}
    />
  );
}
