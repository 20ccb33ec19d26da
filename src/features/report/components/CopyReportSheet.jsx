import {createReportCopyChanges} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ConfirmSheet} from '../../../design-system';
import {useLeadName, useSaveChange} from '../../../hooks';
import {selectEventQuestions} from '../../../sync';

/** Offers to copy the report of `lead` to `targetLeads`. `onClose` follows either answer. */
export default function CopyReportSheet({lead, targetLeads, onClose}) {
  const {t} = useTranslation('report');
  const saveChange = useSaveChange();
  const getLeadName = useLeadName();
  const questions = useSelector(state => selectEventQuestions(state, lead.eventId));
  const [isSaving, setIsSaving] = useState(false);

  async function copyReport() {
    // With the version that had no report, one that has arrived since becomes a conflict.
    const changes = targetLeads.flatMap(({id, version}) =>
      createReportCopyChanges(lead, id, questions).map(change => ({...change, version})),
    );
    setIsSaving(true);
    if (await saveChange(changes, t('copy.done'))) {
      onClose();
    }
    setIsSaving(false);
  }

  return (
    <ConfirmSheet
      isOpen={targetLeads.length > 0}
      title={t('copy.title', {count: targetLeads.length})}
      message={t('copy.message', {names: targetLeads.map(getLeadName).join(', ')})}
      confirmLabel={t('copy.confirm')}
      cancelLabel={t('copy.decline')}
      isLoading={isSaving}
      onConfirm={copyReport}
      onClose={onClose}
    />
  );
}
