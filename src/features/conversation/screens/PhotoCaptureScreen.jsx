import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CameraAction, ShutterButton, TorchButton, withLead} from '../../../components';
import {usePlatform} from '../../../contexts';
import {
  ErrorState,
  Header,
  PermissionDeniedState,
  Row,
  Screen,
  spacing,
} from '../../../design-system';
import {CameraOff, Check, Images} from '../../../design-system/icons';
import {useCamera} from '../../../hooks';
import MediaScreen from '../components/images/MediaScreen';
import {usePhotoImport} from '../hooks/usePhotoImport';

/** Stays open for any number of photos. Each one is attached when it is taken. */
function PhotoCaptureScreen({lead, navigation}) {
  const {t} = useTranslation('conversation');
  const {CameraView} = usePlatform();
  const cameraViewRef = useRef(null);
  const camera = useCamera();
  const photoImport = usePhotoImport(lead.id);
  const {addedCount, isImporting, importFromGallery} = photoImport;

  if (camera.status === 'denied' || camera.status === 'failed') {
    const galleryAction = {
      icon: Images,
      label: t('photos.pick'),
      isLoading: isImporting,
      onPress: importFromGallery,
    };
    return (
      <Screen header={<Header leading="close" title={t('photos.add')} />}>
        {camera.status === 'denied' ? (
          <PermissionDeniedState permission="camera" secondaryAction={galleryAction} />
        ) : (
          <ErrorState
            icon={CameraOff}
            title={t('scan:cameraErrorTitle')}
            message={t('scan:cameraErrorMessage')}
            secondaryAction={galleryAction}
            onRetry={camera.restartCamera}
          />
        )}
        {photoImport.permissionSheet}
      </Screen>
    );
  }

  return (
    <MediaScreen
      title={addedCount > 0 ? t('photos.added', {count: addedCount}) : t('photos.add')}
      action={<TorchButton camera={camera} />}>
      <View style={styles.fill}>
        {camera.status === 'available' && (
          <CameraView
            ref={cameraViewRef}
            purpose="photo"
            style={StyleSheet.absoluteFill}
            {...camera.viewProps}
          />
        )}
      </View>
      <Row style={styles.controls}>
        <View style={styles.fill}>
          <CameraAction icon={Images} label={t('scan:gallery')} onPress={importFromGallery} />
        </View>
        <ShutterButton
          isCapturing={isImporting}
          isDisabled={!camera.isReady}
          onPress={() => photoImport.importFromCamera(cameraViewRef.current)}
        />
        <View style={styles.fill}>
          <CameraAction icon={Check} label={t('done')} onPress={navigation.goBack} />
        </View>
      </Row>
      {photoImport.permissionSheet}
    </MediaScreen>
  );
}

export default withLead(PhotoCaptureScreen);

const styles = StyleSheet.create({
  fill: {flex: 1},
  controls: {paddingVertical: spacing.xl},
});
