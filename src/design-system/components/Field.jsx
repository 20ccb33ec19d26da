import {StyleSheet, View} from 'react-native';
import FieldError from './FieldError';
import Text from './Text';

/**
 * Adds a label, and an error or a hint, to a control. The control carries its own `aria-label`.
 * `mark` is shown beside the label.
 */
export default function Field({label, mark, error, hint, style, children}) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.labelLine}>
          <Text aria-hidden variant="label" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          {mark}
        </View>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelLine: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  label: {flexShrink: 1},
});
