import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast, withLazyMount} from '../../../design-system';
import {RequestConfirmSheet} from '../../../forms';
import {useLeadName} from '../../../hooks';
import {useSession} from '../../../sync';
import {eraseLead} from '../api';

/** Erases the lead on the server, then leaves the lead's screen. */
function EraseLeadSheet({lead, isOpen, onClose}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const session = useSession();
  const {showSuccess} = useToast();
  const name = useLeadName()(lead);

  async function confirmErasure() {
    // The server can erase only a lead that it has received.
    if (lead.version === 0) {
      await session.syncNow();
    }
    await session.storeLeads(await eraseLead(session.api, lead.id));
    showSuccess(t('erasure.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <RequestConfirmSheet
      isDestructive
      isOpen={isOpen}
      title={t('erasure.title', {name})}
      message={t('erasure.message')}
      confirmLabel={t('erasure.confirm')}
      onConfirm={confirmErasure}
      onClose={onClose}
    />
  );
}

export default withLazyMount(EraseLeadSheet);
