import {StyleSheet, View} from 'react-native';
import {ChevronDown} from '../icons';
import {useTheme} from '../ThemeProvider';
import {sizes, spacing} from '../tokens/layout';
import {MAX_COMPACT_FONT_SCALE, typography} from '../tokens/typography';
import Pressable from './Pressable';
import Row from './Row';
import Text from './Text';

/**
 * The header of a tab. `onSubtitlePress` turns the subtitle into a button. The texts of
 * `subtitleDetails` follow it, on a second line if they do not fit beside it.
 */
export default function LargeHeader({
  title,
  subtitle,
  subtitleDetails = [],
  onSubtitlePress,
  color,
  actions,
}) {
  const {colors} = useTheme();
  return (
    <Row style={styles.header}>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
        {subtitle && onSubtitlePress ? (
          <Pressable
            aria-label={[subtitle, ...subtitleDetails].join(' · ')}
            onPress={onSubtitlePress}
            style={styles.subtitleButton}>
            <Row gap="xs" style={styles.subtitleRow}>
              <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
                {subtitle}
              </Text>
              <ChevronDown size={16} color={colors.textSecondary} style={styles.chevron} />
            </Row>
            {subtitleDetails.length > 0 && (
              <Text variant="label" color="textSecondary" numberOfLines={1}>
                {subtitleDetails.join(' · ')}
              </Text>
            )}
          </Pressable>
        ) : null}
        {subtitle && !onSubtitlePress ? (
          <Text variant="label" color={color ?? 'textSecondary'} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </Row>
  );
}

// The subtitle's touch area extends over the title to reach the minimum target height.
const SUBTITLE_OVERLAP = sizes.touchTarget - typography.label.lineHeight;

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  titles: {flex: 1},
  subtitleButton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'flex-start',
    columnGap: spacing.sm,
    maxWidth: '100%',
    marginTop: -SUBTITLE_OVERLAP,
    paddingTop: SUBTITLE_OVERLAP,
  },
  subtitleRow: {maxWidth: '100%'},
  subtitle: {flexShrink: 1},
  chevron: {flexShrink: 0},
});
