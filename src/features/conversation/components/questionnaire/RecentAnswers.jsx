import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ListGroup, Pressable, sizes, spacing, Text} from '../../../../design-system';
import {formatAnswerValue} from '../../answers';

const DIVIDER_HEIGHT = 1;

/** Takes the free space above the question, and fills it with the last `readings` that fit. */
export default function RecentAnswers({readings, onSelect}) {
  const {t} = useTranslation('conversation');
  const {fontScale} = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const rowHeight = sizes.touchTarget * Math.max(1, fontScale);
  const rowCount = Math.floor((height - spacing.lg) / (rowHeight + DIVIDER_HEIGHT));
  const shownReadings = rowCount > 0 ? readings.slice(-rowCount) : [];

  return (
    <View
      testID="recentAnswers"
      style={styles.space}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {shownReadings.length > 0 && (
        <ListGroup style={styles.card}>
          {shownReadings.map(({questionId, text, value}) => (
            <Pressable
              key={questionId}
              accessibilityHint={t('questionnaire.editHint')}
              pressedScale={0.99}
              onPress={() => onSelect(questionId)}
              style={[styles.row, {height: rowHeight}]}>
              <Text variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.text}>
                {text}
              </Text>
              <Text variant="label" numberOfLines={1} style={styles.value}>
                {formatAnswerValue(value, t)}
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
  value: {maxWidth: '50%'},
});
