import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, ErrorState, Header, Screen, SkeletonList} from '../design-system';
import {CloudOff} from '../design-system/icons';
import {useErrorMessage} from '../i18n';
import {selectIsOnline} from '../sync';

function LoadingState({error, reload}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);
  if (!error) {
    return <SkeletonList rowCount={3} />;
  }
  return isOnline ? (
    <ErrorState message={getErrorMessage(error)} onRetry={reload} />
  ) : (
    <EmptyState
      icon={CloudOff}
      title={t('offline')}
      message={getErrorMessage(error)}
      action={{label: t('retry'), onPress: reload}}
    />
  );
}

/** The screen to show while `request`, a result of `useServerData`, has no data. */
export default function LoadingScreen({title, request}) {
  return (
    <Screen header={<Header title={title} />}>
      <LoadingState {...request} />
    </Screen>
  );
}
