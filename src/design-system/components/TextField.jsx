import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Eye, EyeOff} from '../icons';
import {spacing} from '../tokens/layout';
import Badge from './Badge';
import Field from './Field';
import FieldBox from './FieldBox';
import IconButton from './IconButton';
import TextInput from './TextInput';

const VERBATIM_INPUT = {autoCapitalize: 'none', autoCorrect: false};

const INPUT_PROPS_BY_TYPE = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {...VERBATIM_INPUT, inputMode: 'email'},
  url: {...VERBATIM_INPUT, inputMode: 'url'},
  phone: {inputMode: 'tel'},
  number: {inputMode: 'numeric'},
  password: VERBATIM_INPUT,
};

/**
 * `type` (text, name, email, url, phone, number or password) selects the keyboard.
 * `isUncertain` marks a recognized value for review. Other props, `ref` included, go to the input.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  type = 'text',
  isUncertain = false,
  multiline = false,
  trailing,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={isLabelHidden ? null : label}
      mark={
        isUncertain && <Badge tone="warning" icon={Eye} label={t('check')} style={styles.badge} />
      }
      error={error}
      hint={hint}
      style={style}>
      <FieldBox hasError={Boolean(error)} isFocused={isFocused} hasWarning={isUncertain}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          secureTextEntry={type === 'password' && !isRevealed}
          multiline={multiline}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[multiline && styles.multiline, inputStyle]}
          {...INPUT_PROPS_BY_TYPE[type]}
          {...inputProps}
        />
        {type === 'password' && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 120, maxHeight: 240, lineHeight: 22, textAlignVertical: 'top'},
  // The mark is taller than the label, and must not move the field when an edit removes it.
  badge: {marginVertical: -spacing.xxs},
});
