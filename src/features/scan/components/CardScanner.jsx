import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CameraAction, EventNotice, ShutterButton, TorchButton} from '../../../components';
import {usePlatform} from '../../../contexts';
import {
  IconButton,
  LargeHeader,
  MAX_COMPACT_FONT_SCALE,
  mediaColors,
  Row,
  Screen,
  spacing,
  Text,
  useBottomInset,
} from '../../../design-system';
import {ImageIcon, Keyboard, X} from '../../../design-system/icons';
import {useCamera} from '../../../hooks';
import {useCardCapture} from '../hooks/useCardCapture';
import CameraUnavailable from './CameraUnavailable';
import CardFrame from './CardFrame';

/**
 * A full-screen camera for cards, with the gallery as its alternative.
 *
 * @param {(file: {uri: string, mimeType: string}) => Promise<void>} props.onCard stores one card
 * @param {(variant?: 'media') => import('react').ReactNode} [props.renderAction] a header button
 * @param [props.modeControl] shown under the title
 * @param {boolean} [props.hasEventNotice] lets an EventNotice replace `hint`
 * @param [props.status] shown under the frame, in place of `hint`
 */
export default function CardScanner({
  title,
  subtitle,
  hint,
  renderAction,
  modeControl,
  hasEventNotice = false,
  status,
  galleryLimit = 1,
  onCard,
  onManualEntry,
  onClose,
}) {
  const {t} = useTranslation('scan');
  const {CameraView} = usePlatform();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const windowSize = useWindowDimensions();
  const [viewSize, setViewSize] = useState(windowSize);
  const cameraViewRef = useRef(null);
  const camera = useCamera();
  const {isCapturing, capturePhoto, pickImages} = useCardCapture(onCard);
  const openGallery = () => pickImages(galleryLimit);

  const renderActions = variant => (
    <>
      {renderAction?.(variant)}
      {onClose && <IconButton variant={variant} icon={X} label={t('close')} onPress={onClose} />}
    </>
  );

  if (camera.status === 'denied' || camera.status === 'failed') {
    return (
      <CameraUnavailable
        header={<LargeHeader title={title} subtitle={subtitle} actions={renderActions()} />}
        camera={camera}
        notice={hasEventNotice && <EventNotice />}
        status={status}
        isCapturing={isCapturing}
        onGallery={openGallery}
        onManualEntry={onManualEntry}
      />
    );
  }

  const hintText = (
    <Text
      variant="label"
      color={mediaColors.foreground}
      align="center"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {hint}
    </Text>
  );

  return (
    <Screen
      isScrollable={false}
      isFullWidth
      hasTopInset={false}
      isStatusBarLight
      backgroundColor={mediaColors.background}
      contentStyle={styles.screen}>
      <View style={styles.viewfinder} onLayout={event => setViewSize(event.nativeEvent.layout)}>
        {camera.status === 'available' && (
          <CameraView
            ref={cameraViewRef}
            purpose="card"
            style={StyleSheet.absoluteFill}
            {...camera.viewProps}
          />
        )}
        <CardFrame viewSize={viewSize}>
          {status ||
            (hasEventNotice ? <EventNotice fallback={hintText} style={styles.notice} /> : hintText)}
        </CardFrame>
        <View style={{paddingTop: topInset}}>
          <LargeHeader
            title={title}
            subtitle={subtitle}
            color={mediaColors.foreground}
            actions={
              <>
                <TorchButton camera={camera} />
                {renderActions('media')}
              </>
            }
          />
          {modeControl}
        </View>
        <Row style={[styles.controls, {paddingBottom: bottomInset + spacing.xl}]}>
          <View style={styles.side}>
            <CameraAction icon={ImageIcon} label={t('gallery')} onPress={openGallery} />
          </View>
          <ShutterButton
            isCapturing={isCapturing}
            isDisabled={!camera.isReady}
            onPress={() => capturePhoto(cameraViewRef.current, viewSize)}
          />
          <View style={styles.side}>
            {onManualEntry && (
              <CameraAction
                icon={Keyboard}
                label={t('leads:enterManually')}
                onPress={onManualEntry}
              />
            )}
          </View>
        </Row>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: {paddingBottom: 0},
  viewfinder: {flex: 1, justifyContent: 'space-between'},
  notice: {alignSelf: 'stretch'},
  controls: {paddingHorizontal: spacing.xs},
  side: {flex: 1},
});
