import {yupResolver} from '@hookform/resolvers/yup';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useErrorMessage} from '../i18n';

/**
 * A react-hook-form form that sends one request. `onSubmit` receives the values as `schema` casts
 * them. If it rejects, the input stays and the error appears at the field that
 * `fieldsByErrorCode` or the server names, or otherwise as `submitError`.
 */
export function useRequestForm({schema, defaultValues, fieldsByErrorCode = {}, onSubmit}) {
  const getErrorMessage = useErrorMessage();
  const form = useForm({defaultValues, resolver: yupResolver(schema)});
  const {errors, isDirty, isSubmitting} = form.formState;
  const isPendingRef = useRef(false);

  async function sendValues(values) {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      const field = fieldsByErrorCode[error.code] ?? error.field;
      const isFormField = field in schema.fields;
      form.setError(
        isFormField ? field : 'root.request',
        {message: getErrorMessage(error)},
        {shouldFocus: isFormField},
      );
    }
  }

  // The keyboard's return key can submit while the disabled button cannot.
  async function submitForm() {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await form.handleSubmit(sendValues)();
    } finally {
      isPendingRef.current = false;
    }
  }

  return {
    ...form,
    isDirty,
    isSubmitting,
    submitError: errors.root?.request?.message ?? null,
    submitForm,
    /** Returns the input props that move the focus to `name` on the return key. */
    getNextProps: name => ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }),
    /** The input props of the last field, whose return key submits. */
    submitProps: {enterKeyHint: 'go', onSubmitEditing: submitForm},
  };
}
