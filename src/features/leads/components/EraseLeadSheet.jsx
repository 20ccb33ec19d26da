import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, useToast} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';
import {useSession} from '../../../sync';
import {eraseLead} from '../api';
import {useLeadName} from '../hooks/useLeadName';

/** Erases the lead on the server, then leaves the lead's screen. */
export default function EraseLeadSheet({lead, isOpen, onClose}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const session = useSession();
  const {showSuccess} = useToast();
  const getErrorMessage = useErrorMessage();
  const name = useLeadName()(lead);
  const [isErasing, setIsErasing] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function confirmErasure() {
    setIsErasing(true);
    setErrorMessage(null);
    try {
      // The server can erase only a lead that it has received.
      if (lead.version === 0) {
        await session.syncNow();
      }
      await session.storeLeads(await eraseLead(session.api, lead.id));
      showSuccess(t('erasure.done'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setErrorMessage(error.isUnreachable ? t('erasure.offline') : getErrorMessage(error));
    } finally {
      setIsErasing(false);
    }
  }

  function closeSheet() {
    setErrorMessage(null);
    onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      title={t('erasure.title', {name})}
      message={t('erasure.message')}
      confirmLabel={t('erasure.confirm')}
      isLoading={isErasing}
      error={errorMessage}
      onConfirm={confirmErasure}
      onClose={closeSheet}
    />
  );
}
