import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Banner, Button, FormTextField, Sheet} from '../../../design-system';
import {nameSchema, useRequestForm} from '../../../forms';

const schema = object({name: nameSchema});

export default function TokenNameSheet({isOpen, onSubmit, onClose}) {
  const {t} = useTranslation('integrations');
  const form = useRequestForm({
    schema,
    defaultValues: {name: ''},
    onSubmit: ({name}) => onSubmit(name),
  });
  return (
    <Sheet
      isOpen={isOpen}
      title={t('create.title')}
      onOpened={() => form.setFocus('name')}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('create.name')}
        hint={t('create.hint')}
        {...form.submitProps}
      />
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <Button label={t('create.confirm')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Sheet>
  );
}
