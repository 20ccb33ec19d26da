import {StyleSheet, View} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {lightPalette, mediaColors} from '../tokens/colors';
import {radius, sizes, spacing} from '../tokens/layout';
import {MAX_COMPACT_FONT_SCALE} from '../tokens/typography';
import Pressable from './Pressable';
import Text from './Text';

const mediaVariantColors = {
  track: mediaColors.control,
  thumb: mediaColors.foreground,
  text: mediaColors.foreground,
  selectedText: lightPalette.textPrimary,
};

/** `options` is `[{value, label}]`. Each segment has the role 'tab'. `variant`: default or media. */
export default function SegmentedControl({label, options, value, onChange, variant, style}) {
  const {colors, cardShadow, isDark} = useTheme();
  const {track, thumb, text, selectedText} =
    variant === 'media'
      ? mediaVariantColors
      : {
          track: isDark ? colors.surface : colors.neutralTint,
          thumb: isDark ? colors.neutralTint : colors.surface,
          text: colors.textSecondary,
          selectedText: colors.textPrimary,
        };
  return (
    <View role="tablist" aria-label={label} style={[styles.track, {backgroundColor: track}, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                isSelected && {backgroundColor: thumb, boxShadow: cardShadow},
              ]}>
              <Text
                variant="label"
                color={isSelected ? selectedText : text}
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', paddingHorizontal: 3, borderRadius: radius.md},
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: 3,
  },
  segment: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: 10},
});
