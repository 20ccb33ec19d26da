import {useImperativeHandle, useRef, useState} from 'react';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {convertPathToUri} from './fileUris';

// Main cameras with large sensors cannot focus closer than 20 cm, and the library does not expose
// that distance. With a 26 mm equivalent lens, this zoom fills the frame from about 23 cm.
const CARD_ZOOM = 1.6;

// Android rejects a zoom or torch change that a newer change or a stop of the camera supersedes.
const isCanceledOperation = error => error.message.includes('OperationCanceledException');

/**
 * Runs while it is mounted. Only one may be mounted at a time: on Android each one that mounts or
 * unmounts unbinds every other, for good. `onStop` reports that no photo can be taken until the
 * next `onReady`.
 */
export default function CameraView({
  ref,
  isTorchOn = false,
  purpose = 'photo',
  onReady,
  onStop,
  onError,
  style,
}) {
  const cameraRef = useRef(null);
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  // Null unless the session runs: Android rejects zoom and torch changes on a stopped camera.
  const [capabilities, setCapabilities] = useState(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile({enableShutterSound: false}, {});
        return {uri: convertPathToUri(filePath)};
      },
    }),
    [photoOutput],
  );

  function handleStarted() {
    const {hasTorch, maxZoom} = cameraRef.current.controller.device;
    setCapabilities({hasTorch, maxZoom});
    onReady?.({hasTorch});
  }

  function handleStopped() {
    setCapabilities(null);
    onStop?.();
  }

  function handleInterruptionEnded() {
    if (capabilities) {
      onReady?.({hasTorch: capabilities.hasTorch});
    }
  }

  function handleError(error) {
    if (!isCanceledOperation(error)) {
      onError?.(error);
    }
  }

  const isCard = purpose === 'card';
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[photoOutput]}
      isActive
      resizeMode="cover"
      // A phone held flat over a card has no reliable physical orientation, and the crop to the
      // card frame needs the photo to match the preview.
      orientationSource={isCard ? 'interface' : 'device'}
      zoom={isCard && capabilities ? Math.min(CARD_ZOOM, capabilities.maxZoom) : undefined}
      torchMode={capabilities?.hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={handleStopped}
      onInterruptionStarted={() => onStop?.()}
      onInterruptionEnded={handleInterruptionEnded}
      onError={handleError}
    />
  );
}
