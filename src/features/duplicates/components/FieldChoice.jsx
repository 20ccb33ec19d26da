import {getFieldValue} from '@fairjot/domain';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  Field,
  Pressable,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  useTheme,
} from '../../../design-system';
import {Circle, CircleCheck} from '../../../design-system/icons';
import {useFieldFormatter} from '../../../hooks';

// A longer word, such as an email address, would break inside a half-width option.
const MAX_WORD_LENGTH_PER_POINT = 1 / 26;

function ValueOption({text, isSelected, onPress, style}) {
  const {colors} = useTheme();
  const Indicator = isSelected ? CircleCheck : Circle;
  const colorStyle = {
    backgroundColor: isSelected ? colors.primaryTintSubtle : colors.surface,
    borderColor: isSelected ? colors.primaryText : colors.border,
  };
  return (
    <Pressable
      role="radio"
      aria-label={text}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.option, colorStyle, style]}>
      <Indicator size={18} color={isSelected ? colors.primaryText : colors.iconMuted} />
      <Text variant="bodySmall" style={styles.value}>
        {text}
      </Text>
    </Pressable>
  );
}

/** Shows one field's two values, side by side if they fit. `onChange` gets true for the source's value. */
export default function FieldChoice({field, survivor, source, isFromSource, onChange}) {
  const {getFieldLabel, formatFieldValue} = useFieldFormatter();
  const [survivorValue, sourceValue] = [survivor, source].map(lead => getFieldValue(lead, field));
  const label = getFieldLabel(field, survivorValue, sourceValue);
  const [survivorText, sourceText] = [survivorValue, sourceValue].map(value =>
    formatFieldValue(field, value),
  );
  const {width, fontScale} = useWindowDimensions();
  const maxWordLength = (width / fontScale) * MAX_WORD_LENGTH_PER_POINT;
  const isStacked = `${survivorText} ${sourceText}`
    .split(/\s/)
    .some(word => word.length > maxWordLength);
  const optionStyle = isStacked ? styles.stacked : styles.column;

  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} align="stretch" isWrapping={isStacked}>
        <ValueOption
          text={survivorText}
          style={optionStyle}
          isSelected={!isFromSource}
          onPress={() => onChange(false)}
        />
        <ValueOption
          text={sourceText}
          style={optionStyle}
          isSelected={isFromSource}
          onPress={() => onChange(true)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1},
  stacked: {width: '100%'},
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  value: {flex: 1, minWidth: 0},
});
