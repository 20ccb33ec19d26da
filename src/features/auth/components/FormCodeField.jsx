import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {
  Field,
  FieldBox,
  MAX_COMPACT_FONT_SCALE,
  Row,
  Text,
  TextInput,
} from '../../../design-system';
import {useFieldErrorMessage} from '../../../i18n';

/**
 * Shows a code as one box per character. A single transparent input covers the boxes, so pasting,
 * autofill and screen readers work as in any field. `normalizeCode` drops separators.
 */
export default function FormCodeField({
  control,
  name,
  label,
  hint,
  length,
  normalizeCode,
  ...inputProps
}) {
  const {field, fieldState} = useController({control, name});
  const error = useFieldErrorMessage()(fieldState.error);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(field.value.length, length - 1) : -1;

  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <Row aria-hidden>
          {Array.from({length}, (_, index) => (
            <FieldBox
              key={index}
              hasError={Boolean(error)}
              isFocused={index === activeIndex}
              style={styles.box}>
              <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {field.value[index]}
              </Text>
            </FieldBox>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={field.value}
          onChangeText={text => field.onChange(normalizeCode(text).slice(0, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCorrect={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {flex: 1, justifyContent: 'center'},
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: {opacity: 0.02, color: 'transparent'},
});
