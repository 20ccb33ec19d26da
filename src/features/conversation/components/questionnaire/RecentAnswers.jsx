import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ListGroup, Pressable, sizes, spacing, Text} from '../../../../design-system';

const DIVIDER_HEIGHT = 1;

/** Takes the free space above a step, and fills it with the last `{id, text, value}` items that fit. */
export default function RecentAnswers({items, onSelect}) {
  const {t} = useTranslation('report');
  const {fontScale} = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const rowHeight = sizes.touchTarget * Math.max(1, fontScale);
  const rowCount = Math.floor((height - spacing.lg) / (rowHeight + DIVIDER_HEIGHT));
  const shownItems = rowCount > 0 ? items.slice(-rowCount) : [];

  return (
    <View
      testID="recentAnswers"
      style={styles.space}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {shownItems.length > 0 && (
        <ListGroup style={styles.card}>
          {shownItems.map(({id, text, value}) => (
            <Pressable
              key={id}
              accessibilityHint={t('editHint')}
              pressedScale={0.99}
              onPress={() => onSelect(id)}
              style={[styles.row, {height: rowHeight}]}>
              <Text variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.text}>
                {text}
              </Text>
              <Text variant="label" numberOfLines={1} style={styles.value}>
                {value}
              </Text>
            </Pressable>
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: {flexGrow: 1, overflow: 'hidden'},
  // An absolute card adds nothing to the height that it is fitted into.
  card: {position: 'absolute', top: 0, left: 0, right: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  value: {maxWidth: '60%'},
});
