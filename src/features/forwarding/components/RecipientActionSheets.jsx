import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionSheet, useToast} from '../../../design-system';
import {Pencil, Send, Trash2} from '../../../design-system/icons';
import {RequestConfirmSheet} from '../../../forms';
import {useErrorMessage} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {useSession} from '../../../sync';
import {deleteRecipient, reinviteRecipient} from '../api';
import {selectConfirmedRecipients} from '../selectors';

/** `sheetName` is 'actions', 'removal' or null. */
export default function RecipientActionSheets({recipient, sheetName, onSheetChange}) {
  const {t} = useTranslation('forwarding');
  const navigation = useNavigation();
  const session = useSession();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const {id, name, email, status} = recipient;
  const closeSheet = () => onSheetChange(null);

  async function sendInvitation() {
    try {
      await reinviteRecipient(session, id);
    } catch (error) {
      toast.showError(getErrorMessage(error));
      return;
    }
    // The server sends no invitation to a recipient who has confirmed meanwhile.
    const confirmedRecipients = selectConfirmedRecipients(session.store.getState());
    const isConfirmed = confirmedRecipients.some(confirmed => confirmed.id === id);
    toast.showSuccess(t(isConfirmed ? 'recipients.alreadyConfirmed' : 'recipients.invited'));
  }

  async function removeRecipient() {
    await deleteRecipient(session, id);
    toast.showSuccess(t('recipients.removed'));
  }

  const actions = [
    status !== 'confirmed' && {
      label: t('recipients.reinvite'),
      icon: Send,
      onPress: sendInvitation,
    },
    {
      label: t('recipients.rename'),
      icon: Pencil,
      onPress: () => navigation.navigate(ROUTES.RECIPIENT_EDIT, {recipientId: id}),
    },
    {
      label: t('recipients.remove'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => onSheetChange('removal'),
    },
  ];

  return (
    <>
      <ActionSheet
        isOpen={sheetName === 'actions'}
        title={name}
        message={t(`recipients.statuses.${status}.description`, {email})}
        actions={actions}
        onClose={closeSheet}
      />
      <RequestConfirmSheet
        isOpen={sheetName === 'removal'}
        isDestructive
        title={t('recipients.removalTitle', {name})}
        message={t('recipients.removalMessage')}
        confirmLabel={t('recipients.remove')}
        onConfirm={removeRecipient}
        onClose={closeSheet}
      />
    </>
  );
}
