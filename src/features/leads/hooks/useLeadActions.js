import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveChange, useUndoableChange} from '../../../hooks';

/** One-tap changes to a lead. Each resolves to true when saved, and shows a toast when not. */
export function useLeadActions() {
  const {t} = useTranslation('leads');
  const saveChange = useSaveChange();
  const saveUndoableChange = useUndoableChange();

  return useMemo(() => {
    const createChange = (op, lead, payload = {}) => ({op, leadId: lead.id, payload});
    const restoreLead = lead => saveChange(createChange('lead.restore', lead), t('leadRestored'));
    const removeLead = (op, lead, message) =>
      saveUndoableChange(createChange(op, lead), message, () => restoreLead(lead));

    return {
      restoreLead,
      deleteLead: lead => removeLead('lead.delete', lead, t('leadDeleted')),
      discardScan: lead => removeLead('lead.discard', lead, t('leave.discarded')),
      retryRecognition: lead => saveChange(createChange('recognition.retry', lead)),
      toggleFavorite: lead =>
        saveChange(createChange('lead.update', lead, {fields: {favorite: !lead.favorite}})),
    };
  }, [saveChange, saveUndoableChange, t]);
}
