import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../app/PlatformContext';
import {useToast} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';
import {getCardCrop} from '../cardFrame';

// Keeps 6-point print legible for recognition, at a few hundred kilobytes.
const MAX_IMAGE_DIMENSION = 2000;

/**
 * Turns a photo or a gallery image into a downscaled JPEG, and passes it to `onCard` as the `file`
 * of a change. One capture runs at a time, because a decoded photo takes tens of megabytes.
 */
export function useCardCapture(onCard) {
  const {t} = useTranslation('scan');
  const {files, images, pickers} = usePlatform();
  const {showError} = useToast();
  const getErrorMessage = useErrorMessage();
  const isRunningRef = useRef(false);
  const [isCapturing, setIsCapturing] = useState(false);

  function showFailure(error, messageKey) {
    showError(error.code === 'STORAGE_FAILED' ? getErrorMessage(error) : t(messageKey));
  }

  async function runCapture(failureKey, capture) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsCapturing(true);
    try {
      await capture();
    } catch (error) {
      showFailure(error, failureKey);
    } finally {
      isRunningRef.current = false;
      setIsCapturing(false);
    }
  }

  async function storeCard(sourceUri, crop) {
    const temporaryUris = [sourceUri];
    try {
      const {uri} = await images.resizeImage(sourceUri, {maxDimension: MAX_IMAGE_DIMENSION, crop});
      temporaryUris.push(uri);
      await onCard({uri, mimeType: 'image/jpeg'});
    } finally {
      await Promise.allSettled(temporaryUris.map(uri => files.deleteTemporaryFile(uri)));
    }
  }

  return {
    isCapturing,

    capturePhoto: (cameraView, viewSize) =>
      runCapture('captureFailed', async () => {
        const photo = await cameraView.takePhoto();
        await storeCard(photo.uri, getCardCrop(viewSize, photo));
      }),

    pickImages: limit =>
      runCapture('imageFailed', async () => {
        for (const image of await pickers.pickImages({limit})) {
          // One broken image does not cost the rest of the selection.
          await storeCard(image.uri).catch(error => showFailure(error, 'imageFailed'));
        }
      }),
  };
}
