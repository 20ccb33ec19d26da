import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, ErrorState, PermissionDeniedState, Row, Screen} from '../../../design-system';
import {CameraOff, ImageIcon, Keyboard} from '../../../design-system/icons';

/** Explains why `camera` does not run, and offers the other ways to capture a card. */
export default function CameraUnavailable({
  header,
  camera,
  notice,
  status,
  isCapturing,
  onGallery,
  onManualEntry,
}) {
  const {t} = useTranslation('scan');
  const buttonProps = {variant: 'secondary', size: 'small', style: styles.button};
  const footer = (
    <>
      {status}
      <Row isWrapping>
        <Button
          {...buttonProps}
          icon={ImageIcon}
          label={t('gallery')}
          isLoading={isCapturing}
          onPress={onGallery}
        />
        {onManualEntry && (
          <Button
            {...buttonProps}
            icon={Keyboard}
            label={t('leads:enterManually')}
            onPress={onManualEntry}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {notice}
      {camera.status === 'denied' ? (
        <PermissionDeniedState permission="camera" style={styles.state} />
      ) : (
        <ErrorState
          icon={CameraOff}
          title={t('cameraErrorTitle')}
          message={t('cameraErrorMessage')}
          onRetry={camera.restartCamera}
          style={styles.state}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: {padding: 0},
  button: {flexGrow: 1},
});
