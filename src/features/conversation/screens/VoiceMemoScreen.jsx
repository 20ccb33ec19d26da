import {LIMITS} from '@fairjot/domain';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {withLead} from '../../../components';
import {
  Banner,
  Button,
  ConfirmSheet,
  Header,
  IconButton,
  PermissionDeniedState,
  Screen,
  useToast,
  useUnsavedChangesGuard,
} from '../../../design-system';
import {Check, Mic, Trash2} from '../../../design-system/icons';
import {usePermission} from '../../../hooks';
import {selectLeadById, useSession} from '../../../sync';
import RecordingMeter from '../components/voice/RecordingMeter';
import {useConversationChanges} from '../hooks/useConversationChanges';
import {useRecordingMarker} from '../hooks/useRecordingMarker';
import {useVoiceRecorder} from '../hooks/useVoiceRecorder';

function VoiceMemoScreen({lead, navigation}) {
  const {t} = useTranslation('conversation');
  const {showSuccess, showError} = useToast();
  const session = useSession();
  const permission = usePermission('microphone');
  const {addAttachment} = useConversationChanges(lead.id);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const [attachmentId] = useState(createUuid);
  const recorder = useVoiceRecorder({
    saveMemo: (details, file) => addAttachment({attachmentId, ...details}, file),
    isLeadStored: () =>
      !session.isDataDeleted() && selectLeadById(session.store.getState(), lead.id) !== null,
    onSaved: reason =>
      showSuccess(t(`voice.saved.${reason}`, {minutes: LIMITS.voiceMemoSeconds / 60})),
    onError: () => showError(t('voice.recordingFailed')),
  });
  const {status} = recorder;
  const isDiscardable = status === 'recording' || status === 'unsaved';
  const hasUnsavedRecording = isDiscardable || status === 'saving';
  useRecordingMarker({leadId: lead.id, attachmentId, hasUnsavedRecording});
  const {guardSheet} = useUnsavedChangesGuard(hasUnsavedRecording, {
    saveChanges: recorder.saveRecording,
  });

  useEffect(() => {
    if (status === 'saved' && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [status, navigation]);

  async function startRecording() {
    if (await permission.requestPermission()) {
      await recorder.startRecording();
    }
  }

  function confirmDiscard() {
    setIsDiscardOpen(false);
    recorder.discardRecording();
  }

  const discardButton = isDiscardable && (
    <IconButton
      variant="danger"
      icon={Trash2}
      label={t('voice.discard')}
      onPress={() => setIsDiscardOpen(true)}
    />
  );
  const header = <Header leading="close" title={t('voice.memo')} actions={discardButton} />;

  if (permission.status === 'denied' && status === 'idle') {
    return (
      <Screen header={header}>
        <PermissionDeniedState permission="microphone" />
      </Screen>
    );
  }

  const footer =
    status === 'idle' ? (
      <Button icon={Mic} label={t('voice.start')} haptic="impact" onPress={startRecording} />
    ) : (
      <Button
        icon={Check}
        label={t(status === 'unsaved' ? 'voice.saveAgain' : 'voice.stop')}
        isLoading={!isDiscardable}
        onPress={() => recorder.saveRecording()}
      />
    );

  return (
    <Screen header={header} footer={footer}>
      <RecordingMeter
        isRecording={status === 'recording'}
        durationMs={recorder.durationMs}
        levels={recorder.recentLevels}
      />
      {status === 'unsaved' ? (
        <Banner tone="danger" message={t('voice.unsaved')} />
      ) : (
        <Banner tone="neutral" message={t('voice.dictationNotice')} />
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isDiscardOpen && isDiscardable}
        title={t('voice.discardTitle')}
        confirmLabel={t('discard')}
        onConfirm={confirmDiscard}
        onClose={() => setIsDiscardOpen(false)}
      />
      {guardSheet}
    </Screen>
  );
}

export default withLead(VoiceMemoScreen);
