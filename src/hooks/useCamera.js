import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {usePlatform} from '../contexts';
import {usePermission} from './usePermission';

/**
 * Asks for the camera when the screen first shows, and runs it only while the screen is visible.
 * `status` is 'pending' until the user has answered, then 'denied', 'failed', 'paused' or
 * 'available'. Mount the `CameraView` only while it is 'available'.
 */
export function useCamera() {
  const {lifecycle} = usePlatform();
  const {status: permissionStatus, requestPermission} = usePermission('camera');
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [capabilities, setCapabilities] = useState(null);
  const [isFailed, setIsFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isActive = isFocused && isForeground;

  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);

  useEffect(() => {
    if (isFocused && permissionStatus === 'undetermined') {
      requestPermission();
    }
  }, [isFocused, permissionStatus, requestPermission]);

  // Returning to the screen starts with the torch off, and gives a failed camera another start.
  useEffect(() => {
    if (isActive) {
      setIsTorchOn(false);
      setIsFailed(false);
    } else {
      setCapabilities(null);
    }
  }, [isActive]);

  function getStatus() {
    if (permissionStatus !== 'granted') {
      return permissionStatus === 'denied' ? 'denied' : 'pending';
    }
    if (isFailed) {
      return 'failed';
    }
    return isActive ? 'available' : 'paused';
  }

  function handleError() {
    setCapabilities(null);
    setIsFailed(true);
  }

  return {
    status: getStatus(),
    isReady: isActive && capabilities !== null,
    hasTorch: capabilities?.hasTorch ?? false,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setIsFailed(false),
    viewProps: {
      isTorchOn,
      onReady: setCapabilities,
      onStop: () => setCapabilities(null),
      onError: handleError,
    },
  };
}
