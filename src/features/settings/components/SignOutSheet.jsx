import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useAuth} from '../../../contexts';
import {Banner, ConfirmSheet} from '../../../design-system';
import {CloudUpload, Pencil} from '../../../design-system/icons';
import {useSession} from '../../../sync';
import {selectUnsentCount} from '../../syncStatus';

export default function SignOutSheet({isOpen, onClose}) {
  const {t} = useTranslation('settings');
  const {signOut} = useAuth();
  const unsentCount = useSelector(selectUnsentCount);
  const {drafts} = useSession();
  // A voice memo's draft holds no input: it only records that the memo is already lost.
  const draftCount = drafts.listDrafts().filter(({form}) => form !== 'voiceMemo').length;
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut() {
    setIsSigningOut(true);
    signOut();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      isLoading={isSigningOut}
      onConfirm={confirmSignOut}
      onClose={onClose}>
      {unsentCount > 0 && (
        <Banner icon={CloudUpload} message={t('signOut.unsent', {count: unsentCount})} />
      )}
      {draftCount > 0 && (
        <Banner icon={Pencil} message={t('signOut.drafts', {count: draftCount})} />
      )}
    </ConfirmSheet>
  );
}
