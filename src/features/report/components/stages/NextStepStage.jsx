import {useTranslation} from 'react-i18next';
import {useUnsavedChangesGuard} from '../../../../design-system';
import {FollowUpFields, useInlineFollowUpForm} from '../../../followUps';
import StageScreen from './StageScreen';

export default function NextStepStage({lead, stage, flow}) {
  const {t} = useTranslation('report');
  const {control, isDirty, saveInput} = useInlineFollowUpForm(lead);
  const {guardSheet} = useUnsavedChangesGuard(isDirty, {saveChanges: saveInput});

  return (
    <StageScreen
      flow={flow}
      title={t('nextStep.prompt')}
      hasInput={isDirty || stage.isDone}
      saveInput={saveInput}>
      <FollowUpFields control={control} eventId={lead.eventId} />
      {guardSheet}
    </StageScreen>
  );
}
