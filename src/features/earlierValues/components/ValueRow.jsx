import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, Row, Text} from '../../../design-system';

const MIN_VALUE_WIDTH = 130;

/** One value of a field. The button that chooses it moves below when the row is narrow. */
export default function ValueRow({caption, value, detail, actionLabel, onChoose}) {
  const {fontScale} = useWindowDimensions();
  return (
    <Row isWrapping>
      <View style={[styles.lines, {flexBasis: MIN_VALUE_WIDTH * fontScale}]}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text selectable variant="bodyStrong">
          {value}
        </Text>
        {detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <Button
        size="small"
        variant="secondary"
        label={actionLabel}
        aria-label={`${actionLabel}: ${value}`}
        onPress={onChoose}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: {flexGrow: 1, flexShrink: 1},
  action: {minWidth: 88},
});
