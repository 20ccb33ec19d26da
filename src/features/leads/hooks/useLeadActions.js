import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';
import {useSession} from '../../../sync';

/** One-tap changes to a lead. Each resolves to true when saved, and shows a toast when not. */
export function useLeadActions() {
  const {t} = useTranslation('leads');
  const session = useSession();
  const {showSuccess, showError} = useToast();
  const getErrorMessage = useErrorMessage();

  return useMemo(() => {
    async function saveChange(lead, op, payload, onSaved) {
      try {
        await session.saveChanges([{op, leadId: lead.id, payload}]);
      } catch (error) {
        showError(getErrorMessage(error));
        return false;
      }
      onSaved?.();
      return true;
    }

    const restoreLead = lead =>
      saveChange(lead, 'lead.restore', {}, () => showSuccess(t('leadRestored')));

    return {
      restoreLead,
      deleteLead: lead =>
        saveChange(lead, 'lead.delete', {}, () =>
          showSuccess(t('leadDeleted'), {
            actionLabel: t('undo'),
            onAction: () => restoreLead(lead),
          }),
        ),
      discardScan: lead => saveChange(lead, 'lead.discard', {}),
      retryRecognition: lead => saveChange(lead, 'recognition.retry', {}),
      toggleFavorite: lead => saveChange(lead, 'lead.update', {fields: {favorite: !lead.favorite}}),
    };
  }, [session, showSuccess, showError, getErrorMessage, t]);
}
