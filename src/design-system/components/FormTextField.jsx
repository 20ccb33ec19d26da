import {memo} from 'react';
import {useController} from 'react-hook-form';
import {useFieldErrorMessage} from '../../i18n';
import TextField from './TextField';

// A submit renders the controller of every field. The input skips that render unless it changes.
const BoundTextField = memo(function BoundTextField({
  onFieldChange,
  onFieldBlur,
  onChangeText,
  onBlur,
  ...props
}) {
  function handleChangeText(text) {
    onFieldChange(text);
    onChangeText?.(text);
  }

  function handleBlur(event) {
    onFieldBlur();
    onBlur?.(event);
  }

  return <TextField onChangeText={handleChangeText} onBlur={handleBlur} {...props} />;
});

/** A TextField bound to react-hook-form. An error message that is an error code is translated. */
export default function FormTextField({control, name, ...props}) {
  const {field, fieldState} = useController({control, name});
  const getFieldErrorMessage = useFieldErrorMessage();
  return (
    <BoundTextField
      ref={field.ref}
      value={field.value ?? ''}
      error={getFieldErrorMessage(fieldState.error)}
      onFieldChange={field.onChange}
      onFieldBlur={field.onBlur}
      {...props}
    />
  );
}
