import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button, FormTextField, Sheet} from '../../../../design-system';
import {nameSchema, useRequestForm} from '../../../../forms';

const schema = object({name: nameSchema});

export default function SignerNameSheet({isOpen, initialName, onChange, onClose}) {
  const {t} = useTranslation('conversation');
  const form = useRequestForm({schema, defaultValues: {name: initialName}, onSubmit: submitName});

  function submitName({name}) {
    onChange(name);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('signature.signerTitle')}
      onOpened={() => form.setFocus('name')}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        type="name"
        label={t('signature.signerName')}
        {...form.submitProps}
      />
      <Button label={t('done')} onPress={form.submitForm} />
    </Sheet>
  );
}
