import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {array, object} from 'yup';
import {nameSchema, SettingsForm} from '../../../forms';
import {selectCriteria, useSession} from '../../../sync';
import {saveCriteria} from '../api';
import CriteriaFields from '../components/CriteriaFields';

const schema = object({criteria: array(object({name: nameSchema})).max(LIMITS.criteriaPerTeam)});

export default function CriteriaEditorScreen() {
  const {t} = useTranslation('guide');
  const session = useSession();
  const criteria = useSelector(selectCriteria);
  return (
    <SettingsForm
      title={t('criteria.title')}
      savedMessage={t('criteria.saved')}
      schema={schema}
      defaultValues={{criteria}}
      onSave={values => saveCriteria(session, values.criteria)}
      renderFields={form => <CriteriaFields control={form.control} />}
    />
  );
}
