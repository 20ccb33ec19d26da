import {useTranslation} from 'react-i18next';
import {useToast} from '../../design-system';
import {useErrorMessage} from '../../i18n';
import {useSession} from '../../sync';

/** Returns a function that marks two leads as different people for the whole team. */
export function useDismissDuplicate() {
  const {t} = useTranslation('duplicates');
  const session = useSession();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();

  return (lead, otherLead) =>
    session
      .saveChanges([
        {op: 'duplicate.dismiss', leadId: lead.id, payload: {otherLeadId: otherLead.id}},
      ])
      .then(
        () => toast.showSuccess(t('dismissed')),
        error => toast.showError(getErrorMessage(error)),
      );
}
