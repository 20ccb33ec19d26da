import {useEffect, useImperativeHandle, useRef} from 'react';

let boundCamera = null;

/**
 * Gives `ref` a `takePhoto` that fails as vision-camera's does on Android: each camera view that
 * mounts or unmounts unbinds all others, and none binds again.
 */
export function useFakeCameraSession(ref, takePhoto) {
  const cameraRef = useRef(null);

  useEffect(() => {
    boundCamera = cameraRef;
    return () => {
      boundCamera = null;
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (boundCamera !== cameraRef) {
        throw new Error('Another camera view has unbound this one');
      }
      return takePhoto();
    },
  }));
}
