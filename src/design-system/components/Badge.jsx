import {StyleSheet, View} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {radius, spacing} from '../tokens/layout';
import {MAX_COMPACT_FONT_SCALE} from '../tokens/typography';
import Text from './Text';

/** `tone`: primary, neutral, success, warning or danger. */
export default function Badge({label, icon: Icon, tone = 'neutral', style, ...props}) {
  const {tint, text} = useTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: tint}, style]} {...props}>
      {Icon && <Icon size={12} color={text} />}
      <Text
        variant="captionStrong"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.full,
  },
  label: {flexShrink: 1},
});
