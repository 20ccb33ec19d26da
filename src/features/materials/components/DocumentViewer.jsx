import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {usePlatform} from '../../../contexts';
import {EmptyState, ErrorState, Header, IconButton, Screen, useToast} from '../../../design-system';
import {CloudOff, Share} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {selectIsOnline, useMediaUri} from '../../../sync';
import ViewerSpinner from './ViewerSpinner';

export default function DocumentViewer({material}) {
  const {t} = useTranslation('materials');
  const {PdfViewer, share} = usePlatform();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);
  const {uri, error, retry} = useMediaUri({id: material.mediaId, kind: 'document'});
  const [renderStatus, setRenderStatus] = useState('loading');

  function shareDocument() {
    const fileName = `${material.title.replace(/\.pdf$/i, '')}.pdf`;
    share
      .shareFile({uri, fileName, mimeType: 'application/pdf'})
      .catch(shareError => toast.showError(getErrorMessage(shareError)));
  }

  function renderContent() {
    if (error && !isOnline) {
      return <EmptyState icon={CloudOff} title={t('notCached')} message={t('viewer.notCached')} />;
    }
    if (error) {
      return <ErrorState message={getErrorMessage(error)} onRetry={retry} />;
    }
    if (renderStatus === 'failed') {
      return <ErrorState title={t('viewer.unreadableTitle')} message={t('viewer.unreadable')} />;
    }
    return (
      <>
        {uri && (
          <PdfViewer
            uri={uri}
            onLoad={() => setRenderStatus('loaded')}
            onError={() => setRenderStatus('failed')}
            style={styles.viewer}
          />
        )}
        {renderStatus === 'loading' && <ViewerSpinner />}
      </>
    );
  }

  const shareButton = uri && <IconButton icon={Share} label={t('share')} onPress={shareDocument} />;
  return (
    <Screen
      isScrollable={Boolean(error) || renderStatus === 'failed'}
      isFullWidth
      header={<Header title={material.title} actions={shareButton} />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1},
});
