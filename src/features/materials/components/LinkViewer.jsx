import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {usePlatform} from '../../../contexts';
import {EmptyState, ErrorState, Header, IconButton, Screen} from '../../../design-system';
import {CloudOff, ExternalLink} from '../../../design-system/icons';
import {selectIsOnline} from '../../../sync';
import {useOpenMaterial} from '../hooks/useOpenMaterial';
import ViewerSpinner from './ViewerSpinner';

export default function LinkViewer({material: {title, url}}) {
  const {t} = useTranslation('materials');
  const {WebViewer} = usePlatform();
  const {openInBrowser} = useOpenMaterial();
  const isOnline = useSelector(selectIsOnline);
  const [status, setStatus] = useState('loading');
  // A page that has loaded stays on screen when the connection drops.
  const isUnavailable = !isOnline && status !== 'loaded';
  const browserAction = {label: t('viewer.openInBrowser'), onPress: () => openInBrowser(url)};

  function renderContent() {
    if (isUnavailable) {
      return <EmptyState icon={CloudOff} title={t('offline')} message={t('viewer.linkOffline')} />;
    }
    if (status === 'failed') {
      return (
        <ErrorState
          message={t('viewer.linkFailed')}
          secondaryAction={browserAction}
          onRetry={() => setStatus('loading')}
        />
      );
    }
    return (
      <>
        <WebViewer
          url={url}
          onLoad={() => setStatus(current => (current === 'failed' ? current : 'loaded'))}
          onError={() => setStatus('failed')}
          style={styles.viewer}
        />
        {status === 'loading' && <ViewerSpinner />}
      </>
    );
  }

  return (
    <Screen
      isScrollable={isUnavailable || status === 'failed'}
      isFullWidth
      header={
        <Header title={title} actions={<IconButton icon={ExternalLink} {...browserAction} />} />
      }>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1},
});
