import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {convertPathToUri} from './fileUris';
import {readUprightSize} from './images';
import {lifecycle} from './lifecycle';

// Main cameras with large sensors cannot focus closer than 20 cm, and the library does not expose
// that distance. With a 26 mm equivalent lens, this zoom fills the frame from about 23 cm.
const CARD_ZOOM = 1.6;

// Android rejects a zoom or torch change that a newer change or a stop of the camera supersedes.
const isCanceledOperation = error => error.message.includes('OperationCanceledException');

export default function CameraView({
  ref,
  isActive,
  isTorchOn = false,
  purpose = 'photo',
  onReady,
  onError,
  style,
}) {
  const cameraRef = useRef(null);
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const [isForeground, setIsForeground] = useState(true);
  // Null unless the session runs: Android rejects zoom and torch changes on a stopped camera.
  const [capabilities, setCapabilities] = useState(null);

  useEffect(() => lifecycle.subscribe(setIsForeground), []);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile({enableShutterSound: false}, {});
        const uri = convertPathToUri(filePath);
        return {uri, ...(await readUprightSize(uri))};
      },
    }),
    [photoOutput],
  );

  function handleStarted() {
    const {hasTorch, maxZoom} = cameraRef.current.controller.device;
    setCapabilities({hasTorch, maxZoom});
    onReady?.({hasTorch});
  }

  function handleError(error) {
    if (!isCanceledOperation(error)) {
      onError?.(error);
    }
  }

  const isCard = purpose === 'card';
  const shouldRun = isActive && isForeground;
  const controls = shouldRun ? capabilities : null;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[photoOutput]}
      isActive={shouldRun}
      resizeMode="cover"
      // A phone held flat over a card has no reliable physical orientation, and the crop to the
      // card frame needs the photo to match the preview.
      orientationSource={isCard ? 'interface' : 'device'}
      zoom={isCard && controls ? Math.min(CARD_ZOOM, controls.maxZoom) : undefined}
      torchMode={controls?.hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setCapabilities(null)}
      onError={handleError}
    />
  );
}
