import {getFieldValue} from '@fairjot/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet} from 'react-native';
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
import {useFieldFormatter} from '../../syncStatus';

function ValueOption({text, isSelected, onPress}) {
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
      style={[styles.option, colorStyle]}>
      <Indicator size={18} color={isSelected ? colors.primaryText : colors.iconMuted} />
      <Text variant="bodySmall" style={styles.value}>
        {text}
      </Text>
    </Pressable>
  );
}

/** Shows one field's two values side by side. `onChange` gets true for the source's value. */
export default function FieldChoice({field, survivor, source, isFromSource, onChange}) {
  const {getFieldLabel, formatFieldValue} = useFieldFormatter();
  const [survivorValue, sourceValue] = [survivor, source].map(lead => getFieldValue(lead, field));
  const label = getFieldLabel(field, survivorValue, sourceValue);

  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} align="stretch">
        <ValueOption
          text={formatFieldValue(field, survivorValue)}
          isSelected={!isFromSource}
          onPress={() => onChange(false)}
        />
        <ValueOption
          text={formatFieldValue(field, sourceValue)}
          isSelected={isFromSource}
          onPress={() => onChange(true)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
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
