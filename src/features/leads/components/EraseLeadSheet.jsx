import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../contexts';
import {useToast, withLazyMount} from '../../../design-system';
import {RequestConfirmSheet} from '../../../forms';
import {useLeadName} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {useSession} from '../../../sync';
import {eraseLead} from '../api';
import SameAddressNotice from './SameAddressNotice';

/** Erases the lead on the server, then leaves the lead's screen. */
function EraseLeadSheet({lead, isOpen, onClose}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const session = useSession();
  const platform = usePlatform();
  const {showSuccess} = useToast();
  const name = useLeadName()(lead);

  async function confirmErasure() {
    // The server can erase only a lead that it has received.
    if (lead.version === 0) {
      await session.syncNow();
    }
    await eraseLead({session, platform}, lead.id);
    showSuccess(t('erasure.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function openSearch() {
    onClose();
    navigation.navigate(ROUTES.CONTACT_SEARCH, {email: lead.email});
  }

  return (
    <RequestConfirmSheet
      isDestructive
      isOpen={isOpen}
      title={t('erasure.title', {name})}
      message={t('erasure.message')}
      confirmLabel={t('erasure.confirm')}
      onConfirm={confirmErasure}
      onClose={onClose}>
      {lead.email !== '' && <SameAddressNotice lead={lead} onPress={openSearch} />}
    </RequestConfirmSheet>
  );
}

export default withLazyMount(EraseLeadSheet);
