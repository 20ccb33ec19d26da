import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {saveTeamFields} from '../../../api/saveTeamFields';
import {FormTextField} from '../../../design-system';
import {nameSchema, SettingsForm} from '../../../forms';
import {selectTeam, useSession} from '../../../sync';

const schema = object({name: nameSchema});

export default function TeamNameScreen() {
  const {t} = useTranslation('settings');
  const session = useSession();
  const team = useSelector(selectTeam);
  return (
    <SettingsForm
      title={t('teamName.title')}
      savedMessage={t('teamName.saved')}
      schema={schema}
      defaultValues={{name: team.name}}
      onSave={values => saveTeamFields(session, values)}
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
