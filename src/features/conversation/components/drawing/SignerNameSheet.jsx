import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button, FormTextField, Sheet} from '../../../../design-system';
import {nameSchema, useRequestForm} from '../../../../forms';

const schema = object({name: nameSchema});

function SignerNameForm({name, onSubmit}) {
  const {t} = useTranslation('conversation');
  const form = useRequestForm({schema, defaultValues: {name}, onSubmit});
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        type="name"
        label={t('signature.signerName')}
        autoFocus
        {...form.submitProps}
      />
      <Button label={t('done')} onPress={form.submitForm} />
    </>
  );
}

export default function SignerNameSheet({isOpen, name, onChange, onClose}) {
  const {t} = useTranslation('conversation');

  function submitName(values) {
    onChange(values.name);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('signature.signerTitle')} onClose={onClose}>
      <SignerNameForm name={name} onSubmit={submitName} />
    </Sheet>
  );
}
