import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormTextField} from '../../../design-system';
import {nameSchema, TeamFieldsForm} from '../../../forms';

const schema = object({name: nameSchema});

export default function TeamNameScreen() {
  const {t} = useTranslation('settings');
  return (
    <TeamFieldsForm
      title={t('teamName.title')}
      savedMessage={t('teamName.saved')}
      schema={schema}
      fieldLabels={{name: t('teamName.title')}}
      renderFields={form => (
        <FormTextField
          control={form.control}
          name="name"
          type="name"
          label={t('teamName.title')}
          hint={t('teamName.hint')}
          {...form.submitProps}
        />
      )}
    />
  );
}
