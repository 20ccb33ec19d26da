import {StyleSheet, View} from 'react-native';
import {Button, Row, Text} from '../../../design-system';

/** One value of a field, with the button that chooses it. */
export default function ValueRow({caption, value, detail, actionLabel, onChoose}) {
  return (
    <Row gap="md">
      <View style={styles.lines}>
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
  lines: {flex: 1},
  action: {minWidth: 88},
});
