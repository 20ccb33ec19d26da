import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../../design-system';
import {Mic} from '../../../../design-system/icons';
import {useDraft, useLeadName} from '../../../../hooks';
import {ROUTES} from '../../../../navigation/routes';

/** Reports the draft that `useRecordingMarker` left for `lead`. A press opens the recorder. */
export default function LostMemoNotice({lead, style}) {
  const {t} = useTranslation('conversation');
  const navigation = useNavigation();
  const name = useLeadName()(lead);
  const {restoredDraft, deleteDraft} = useDraft('voiceMemo', lead.id);
  // An expiring session still saves the memo, but can no longer delete its draft.
  const isSaved = lead.attachments.some(({id}) => id === restoredDraft.values.attachmentId);

  useEffect(() => {
    if (isSaved) {
      deleteDraft();
    }
  }, [isSaved, deleteDraft]);

  function openRecorder() {
    deleteDraft();
    navigation.navigate(ROUTES.VOICE_MEMO, {leadId: lead.id});
  }

  return (
    !isSaved && (
      <Banner icon={Mic} message={t('voice.lost', {name})} onPress={openRecorder} style={style} />
    )
  );
}
