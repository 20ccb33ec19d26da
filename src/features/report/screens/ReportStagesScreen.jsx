import {OPTIONAL_REPORT_STAGES} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, Field, Header, ListGroup, Screen, SwitchRow} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';
import {selectTeam, useSession} from '../../../sync';

/** An admin turns the checklist and its optional stages on or off. Each switch saves at once. */
export default function ReportStagesScreen() {
  const {t} = useTranslation('report');
  const session = useSession();
  const getErrorMessage = useErrorMessage();
  const {hasChecklist, disabledStages} = useSelector(selectTeam);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState(null);

  /** `createBody` takes the latest team, since a stale save is repeated. */
  async function saveTeam(createBody) {
    setIsSaving(true);
    setError(null);
    try {
      await session.saveConfiguration(state => ({
        method: 'patch',
        url: '/team',
        body: createBody(selectTeam(state)),
      }));
    } catch (saveError) {
      setError(saveError);
    } finally {
      setIsSaving(false);
    }
  }

  function saveStage(name, isEnabled) {
    return saveTeam(team => {
      const otherNames = team.disabledStages.filter(other => other !== name);
      return {disabledStages: isEnabled ? otherNames : [...otherNames, name]};
    });
  }

  return (
    <Screen header={<Header title={t('setup.title')} />}>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <ListGroup>
        <SwitchRow
          label={t('setup.checklist')}
          description={t('setup.checklistHint')}
          value={hasChecklist}
          isDisabled={isSaving}
          onChange={isEnabled => saveTeam(() => ({hasChecklist: isEnabled}))}
        />
      </ListGroup>
      {hasChecklist && (
        <Field label={t('setup.stages')} hint={t('setup.stagesHint')}>
          <ListGroup>
            {OPTIONAL_REPORT_STAGES.map(name => (
              <SwitchRow
                key={name}
                label={t(`stages.${name}`)}
                description={name === 'material' ? t('setup.materialHint') : undefined}
                value={!disabledStages.includes(name)}
                isDisabled={isSaving}
                onChange={isEnabled => saveStage(name, isEnabled)}
              />
            ))}
          </ListGroup>
        </Field>
      )}
    </Screen>
  );
}
