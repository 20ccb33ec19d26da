import {StyleSheet, View} from 'react-native';
import FieldError from './FieldError';
import Text from './Text';

/** Adds a label, and an error or a hint, to a control. The control carries its own `aria-label`. */
export default function Field({label, error, hint, style, children}) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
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
});
