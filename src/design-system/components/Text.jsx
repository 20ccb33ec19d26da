import {Text as NativeText} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography} from '../tokens/typography';

// At twice their size, one long word of these would be wider than the screen.
const LARGE_VARIANTS = ['display', 'title'];

/** `variant` is a key of `typography`. `color` is a key of `theme.colors` or a color value. */
export default function Text({variant = 'body', color = 'textPrimary', align, style, ...props}) {
  const {colors} = useTheme();
  return (
    <NativeText
      // Unlike View, React Native's Text ignores aria-live.
      accessibilityLiveRegion={props['aria-live']}
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[typography[variant], {color: colors[color] ?? color, textAlign: align}, style]}
      {...props}
    />
  );
}
