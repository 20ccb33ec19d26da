import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {Pencil} from '../../../design-system/icons';
import {useLeadName} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {selectLeadById, selectRestoredDraft} from '../../../sync';
import {LostMemoNotice, NoteSheet} from '../../conversation';
import {FollowUpSheet} from '../../followUps';
import {ForwardDraftSheet} from '../../forwarding';

const SHEET_FORMS = ['note', 'followUp', 'forward'];

/** Leads back to input that a restart or an expired session interrupted, one draft at a time. */
export default function DraftNotice({style}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getLeadName = useLeadName();
  const draft = useSelector(selectRestoredDraft);
  const lead = useSelector(state => draft && selectLeadById(state, draft.targetId));
  // The sheet outlives its draft, for the exit animation.
  const [sheet, setSheet] = useState(null);
  const sheetLead = useSelector(state => sheet && selectLeadById(state, sheet.targetId));
  const sheetProps = {isOpen: sheet?.isOpen, onClose: () => setSheet({...sheet, isOpen: false})};

  function openForm() {
    if (SHEET_FORMS.includes(draft.form)) {
      setSheet({...draft, isOpen: true});
    } else if (draft.form === 'colleague') {
      navigation.navigate(ROUTES.LEAD_EDIT, {colleagueId: lead.id});
    } else if (draft.form === 'mail') {
      navigation.navigate(ROUTES.SEND_MATERIAL, {leadId: lead.id});
    } else {
      navigation.navigate(ROUTES.LEAD_EDIT, {leadId: lead?.id});
    }
  }

  return (
    <>
      {draft?.form === 'voiceMemo' && <LostMemoNotice key={draft.key} lead={lead} style={style} />}
      {draft && draft.form !== 'voiceMemo' && (
        <Banner
          tone="neutral"
          icon={Pencil}
          message={t(`drafts.${draft.form}`, {name: lead && getLeadName(lead)})}
          onPress={openForm}
          style={style}
        />
      )}
      {sheetLead && sheet.form === 'note' && (
        <NoteSheet key={sheet.key} leadId={sheetLead.id} {...sheetProps} />
      )}
      {sheetLead && sheet.form === 'followUp' && (
        <FollowUpSheet key={sheet.key} lead={sheetLead} {...sheetProps} />
      )}
      {sheetLead && sheet.form === 'forward' && (
        <ForwardDraftSheet key={sheet.key} leadId={sheetLead.id} {...sheetProps} />
      )}
    </>
  );
}
