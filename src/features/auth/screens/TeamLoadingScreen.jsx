import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useAuth} from '../../../contexts';
import {Banner, Button} from '../../../design-system';
import {CloudOff} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {selectIsOnline, selectSyncErrorCode, useSession} from '../../../sync';
import LoadingNotice from '../components/LoadingNotice';
import StartLayout from '../components/StartLayout';

/** Shown between signing in and the arrival of the first team snapshot. */
export default function TeamLoadingScreen() {
  const {t} = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const {signOut} = useAuth();
  const session = useSession();
  const isOnline = useSelector(selectIsOnline);
  const errorCode = useSelector(selectSyncErrorCode);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryLoading() {
    setIsRetrying(true);
    await session.syncNow();
    setIsRetrying(false);
  }

  if (isOnline && !errorCode) {
    return (
      <StartLayout>
        <LoadingNotice message={t('teamLoading')} />
      </StartLayout>
    );
  }
  return (
    <StartLayout>
      {isOnline ? (
        <Banner tone="danger" message={getErrorMessage(errorCode)} />
      ) : (
        <Banner icon={CloudOff} message={t('teamOffline')} />
      )}
      <Button label={t('retry')} isLoading={isRetrying} onPress={retryLoading} />
      <Button variant="text" label={t('signOut')} onPress={signOut} />
    </StartLayout>
  );
}
