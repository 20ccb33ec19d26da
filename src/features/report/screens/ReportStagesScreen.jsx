import {OPTIONAL_REPORT_STAGES} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, Header, ListGroup, Screen, SwitchRow, Text} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';
import {selectTeam, useSession} from '../../../sync';

/** An admin chooses the optional stages that the team's reports ask for. Each switch saves at once. */
export default function ReportStagesScreen() {
  const {t} = useTranslation('report');
  const session = useSession();
  const getErrorMessage = useErrorMessage();
  const {disabledStages} = useSelector(selectTeam);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState(null);

  async function saveStage(name, isEnabled) {
    setIsSaving(true);
    setError(null);
    try {
      await session.saveConfiguration(state => {
        const otherNames = selectTeam(state).disabledStages.filter(other => other !== name);
        const body = {disabledStages: isEnabled ? otherNames : [...otherNames, name]};
        return {method: 'patch', url: '/team', body};
      });
    } catch (saveError) {
      setError(saveError);
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Screen header={<Header title={t('setup.title')} />}>
      <Text color="textSecondary">{t('setup.hint')}</Text>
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
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </Screen>
  );
}
