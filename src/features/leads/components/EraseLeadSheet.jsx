import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {withFreshState} from '../../../components';
import {usePlatform} from '../../../contexts';
import {useToast} from '../../../design-system';
import {RequestConfirmSheet} from '../../../forms';
import {useLeadName} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {selectOperationItems, useSession} from '../../../sync';
import {eraseLead} from '../api';
import SameAddressNotice from './SameAddressNotice';

/** Erases the lead on the server, then leaves the lead's screen. */
function EraseLeadSheet({lead: currentLead, isOpen, onClose}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const session = useSession();
  const platform = usePlatform();
  const {showSuccess} = useToast();
  // A merge that arrives meanwhile must not put its survivor in the chosen lead's place.
  const [lead] = useState(currentLead);
  const name = useLeadName()(lead);

  async function confirmErasure() {
    // The lead's creation, a merge into it or a withdrawal must reach the server first.
    if (selectOperationItems(session.store.getState()).length > 0) {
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

export default withFreshState(EraseLeadSheet);
