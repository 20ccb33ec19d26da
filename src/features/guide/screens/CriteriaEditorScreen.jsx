import {assignCriterionIds, listCriteriaErrors, listCriterionRewordings} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {array, object} from 'yup';
import {lineSchema, TeamSettingsForm, withDomainRules} from '../../../forms';
import {selectCriteria} from '../../../sync';
import {createCriteriaRequest} from '../api';
import CriteriaFields from '../components/CriteriaFields';
import {useRewordingSheet} from '../useRewordingSheet';

const schema = withDomainRules(object({criteria: array(object({name: lineSchema}))}), values =>
  listCriteriaErrors(values.criteria),
);

const formatCriterion = ({name, weight}) => `${name} ×${weight}`;

export default function CriteriaEditorScreen() {
  const {t} = useTranslation('guide');
  const [initialCriteria] = useState(useSelector(selectCriteria));
  const {askForNewMeanings, rewordingSheet} = useRewordingSheet();

  async function prepareValues({criteria}, savedValues) {
    // A criterion that another admin has just deleted still has ratings.
    const ratedCriteria = [...savedValues.criteria, ...initialCriteria];
    const newMeaningIds = await askForNewMeanings(listCriterionRewordings(ratedCriteria, criteria));
    return (
      newMeaningIds && {
        criteria: assignCriterionIds(savedValues.criteria, criteria, newMeaningIds, createUuid),
      }
    );
  }

  return (
    <TeamSettingsForm
      title={t('criteria.title')}
      savedMessage={t('criteria.saved')}
      schema={schema}
      selectValues={state => ({criteria: selectCriteria(state)})}
      describeValue={(_, value) => ({
        label: t('criteria.criterion'),
        text: [value].flat().map(formatCriterion).join(', '),
      })}
      prepareValues={prepareValues}
      createRequest={createCriteriaRequest}
      renderFields={form => (
        <>
          <CriteriaFields form={form} />
          {rewordingSheet}
        </>
      )}
    />
  );
}
