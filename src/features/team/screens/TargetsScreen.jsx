import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Text} from '../../../design-system';
import {TeamSettingsForm} from '../../../forms';
import {selectCurrentEvent, selectTargets} from '../../../sync';
import {createTargetsRequest} from '../api';
import MetricSwitch from '../components/MetricSwitch';
import TargetFields from '../components/TargetFields';
import {selectMembersByName} from '../selectors';
import {
  createTargetSchema,
  createTargetValues,
  listChangedTargets,
  listGoalFields,
} from '../targetForm';

export default function TargetsScreen({route}) {
  const {t} = useTranslation('team');
  const event = useSelector(selectCurrentEvent);
  const members = useSelector(selectMembersByName);
  const [metric, setMetric] = useState(route.params?.metric ?? 'leads');
  const schema = useMemo(() => createTargetSchema(members), [members]);

  function describeValue(fieldName, text) {
    const field = listGoalFields(members).find(({name}) => name === fieldName);
    const owner = members.find(({id}) => id === field?.memberId)?.displayName ?? t('teamTarget');
    return {label: field ? `${t(`${field.metric}.name`)} · ${owner}` : t('formerMember'), text};
  }

  return (
    <TeamSettingsForm
      title={t('targets.title')}
      savedMessage={t('targets.saved')}
      schema={schema}
      areFieldsIndependent
      selectValues={state =>
        createTargetValues(selectTargets(state), event.id, selectMembersByName(state))
      }
      describeValue={describeValue}
      createRequest={(values, savedValues, state) =>
        createTargetsRequest(
          event.id,
          listChangedTargets(savedValues, values, selectMembersByName(state)),
        )
      }
      renderFields={form => (
        <>
          <Text variant="bodySmall" color="textSecondary">
            {t('targets.introduction', {event: event.name})}
          </Text>
          {/* Validates first: a hidden invalid goal would block Save without a visible error. */}
          <MetricSwitch
            value={metric}
            onChange={nextMetric => form.handleSubmit(() => setMetric(nextMetric))()}
          />
          <TargetFields key={metric} form={form} metric={metric} members={members} />
        </>
      )}
    />
  );
}
