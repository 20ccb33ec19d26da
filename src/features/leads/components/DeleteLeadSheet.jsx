import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, withLazyMount} from '../../../design-system';
import {useLeadName} from '../../../hooks';
import {useLeadActions} from '../hooks/useLeadActions';

function DeleteLeadSheet({lead, isOpen, onClose, onDeleted}) {
  const {t} = useTranslation('leads');
  const {deleteLead} = useLeadActions();
  const name = useLeadName()(lead);

  async function confirmDeletion() {
    onClose();
    if (await deleteLead(lead)) {
      onDeleted?.();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      title={t('deletion.title', {name})}
      message={t('deletion.message', {days: LIMITS.deletedLeadRetentionDays})}
      confirmLabel={t('delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}

export default withLazyMount(DeleteLeadSheet);
