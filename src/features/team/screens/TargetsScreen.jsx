import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Text} from '../../../design-system';
import {SettingsForm} from '../../../forms';
import {selectCurrentEvent, selectTargets, useSession} from '../../../sync';
import {saveTargets} from '../api';
import MetricSwitch from '../components/MetricSwitch';
import TargetFields from '../components/TargetFields';
import {selectMembersByName} from '../selectors';
import {createTargetSchema, createTargetValues, listChangedTargets} from '../targetForm';

export default function TargetsScreen({route}) {
  const {t} = useTranslation('team');
  const session = useSession();
  const event = useSelector(selectCurrentEvent);
  const targets = useSelector(selectTargets);
  const members = useSelector(selectMembersByName);
  const [metric, setMetric] = useState(route.params?.metric ?? 'leads');
  const [initialValues] = useState(() => createTargetValues(targets, event.id, members));
  const schema = useMemo(() => createTargetSchema(members), [members]);

  return (
    <SettingsForm
      title={t('targets.title')}
      savedMessage={t('targets.saved')}
      schema={schema}
      defaultValues={initialValues}
      onSave={values =>
        saveTargets(session, event.id, listChangedTargets(initialValues, values, members))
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
