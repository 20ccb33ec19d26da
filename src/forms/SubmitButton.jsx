import {Banner, Button} from '../design-system';

/** Submits a `useRequestForm` form, below its request error. Other props go to the Button. */
export default function SubmitButton({form, ...buttonProps}) {
  return (
    <>
      {form.submitError ? <Banner tone="danger" message={form.submitError} /> : null}
      <Button isLoading={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
