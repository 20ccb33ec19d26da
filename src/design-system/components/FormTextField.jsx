import {useController} from 'react-hook-form';
import {useFieldErrorMessage} from '../../i18n';
import TextField from './TextField';

/** A TextField bound to react-hook-form. An error message that is an error code is translated. */
export default function FormTextField({control, name, onChangeText, onBlur, ...props}) {
  const {field, fieldState} = useController({control, name});
  const getFieldErrorMessage = useFieldErrorMessage();

  function handleChangeText(text) {
    field.onChange(text);
    onChangeText?.(text);
  }

  function handleBlur(event) {
    field.onBlur();
    onBlur?.(event);
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={getFieldErrorMessage(fieldState.error)}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...props}
    />
  );
}
