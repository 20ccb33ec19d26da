import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useAuth, useInvitation, usePreferences, useServerChoice} from '../../contexts';
import {Banner, ConfirmSheet} from '../../design-system';
import {CloudUpload} from '../../design-system/icons';
import {useErrorMessage} from '../../i18n';
import {ServerBox, useServerCheck} from '../auth';
import {selectUnsentCount} from '../syncStatus';

/** Returns the key of the question's texts. There is none until the stored session has opened. */
function getQuestionKey(status, isCurrentServer) {
  return {
    signedOut: 'join',
    removed: isCurrentServer ? 'join' : 'otherServer',
    signedIn: isCurrentServer ? 'sameServer' : 'otherServer',
  }[status];
}

function UnsentNotice() {
  const {t} = useTranslation('auth');
  const count = useSelector(selectUnsentCount);
  return count > 0 && <Banner icon={CloudUpload} message={t('invitation.unsent', {count})} />;
}

/** Asks before an opened invitation has any effect. Its server is not contacted until then. */
export default function InvitationSheet() {
  const {t} = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const {currentOrigin} = usePreferences().preferences.servers;
  const {status, signOutKeepingDrafts} = useAuth();
  const {invitation, confirmInvitation, closeInvitation} = useInvitation();
  const {chooseOrigin} = useServerChoice();
  const verifyServer = useServerCheck(invitation);
  const [lastCheck, setLastCheck] = useState(null);
  const check = lastCheck?.invitation === invitation ? lastCheck : {};
  const questionKey = getQuestionKey(status, invitation?.serverOrigin === currentOrigin);
  const isOpen = Boolean(invitation && questionKey) && !invitation.isConfirmed;
  const requiresSignOut = questionKey !== 'join';

  async function acceptInvitation() {
    setLastCheck({invitation, isPending: true});
    try {
      await verifyServer(invitation.serverOrigin);
    } catch (error) {
      setLastCheck({invitation, error});
      return;
    }
    chooseOrigin(invitation.serverOrigin);
    confirmInvitation();
    if (requiresSignOut) {
      await signOutKeepingDrafts();
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t(`invitation.${questionKey}.title`)}
      message={t(`invitation.${questionKey}.message`)}
      confirmLabel={t(requiresSignOut ? 'invitation.signOut' : 'invitation.continue')}
      cancelLabel={requiresSignOut ? t('invitation.stay') : undefined}
      isLoading={check.isPending}
      error={check.error && getErrorMessage(check.error)}
      onConfirm={acceptInvitation}
      onClose={closeInvitation}>
      {isOpen && <ServerBox origin={invitation.serverOrigin} />}
      {status === 'signedIn' && <UnsentNotice />}
    </ConfirmSheet>
  );
}
