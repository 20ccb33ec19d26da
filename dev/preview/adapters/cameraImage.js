import {useSyncExternalStore} from 'react';

const sampleUrisByFile = import.meta.glob('./*.jpg', {
  base: '../cards',
  eager: true,
  import: 'default',
});

const SAMPLE_URIS = Object.fromEntries(
  Object.entries(sampleUrisByFile).map(([file, uri]) => [file.match(/(\w+)\.jpg$/)[1], uri]),
);

export const SAMPLE_NAMES = Object.keys(SAMPLE_URIS);

const listeners = new Set();
let cameraImage = 'voltahorn';

/** Chooses what lies in front of the camera: the name of a sample card, or an image URI. */
export function setCameraImage(nameOrUri) {
  cameraImage = nameOrUri;
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getCameraImageUri() {
  return SAMPLE_URIS[cameraImage] ?? cameraImage;
}

export function useCameraImage() {
  return useSyncExternalStore(subscribe, () => cameraImage);
}
