import {StyleSheet, View} from 'react-native';
import {ChevronRight} from '../icons';
import {useTheme} from '../ThemeProvider';
import {spacing} from '../tokens/layout';
import IconTile from './IconTile';
import Pressable from './Pressable';
import Row from './Row';
import Text from './Text';

/** `accessory` renders inside the pressable area. `trailing` renders beside it and may be a button. */
export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone = 'neutral',
  leading,
  accessory,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.titles}>
        <View style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            color={tone === 'danger' ? 'danger' : 'textPrimary'}
            style={styles.text}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );
  return (
    <Row style={style}>
      {onPress ? (
        <Pressable onPress={onPress} pressedScale={0.99} style={styles.content} {...props}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.content} {...props}>
          {content}
        </View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: {flex: 1},
  // A value that does not fit beside the title wraps below it.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: {maxWidth: '100%'},
});
