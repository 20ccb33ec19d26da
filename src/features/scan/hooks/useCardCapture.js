import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../contexts';
import {useImageCapture} from '../../../hooks';
import {getCardCrop} from '../cardFrame';

// Keeps 6-point print legible for recognition, at a few hundred kilobytes.
const MAX_IMAGE_DIMENSION = 2000;

/** Passes a photo or a gallery image to `onCard`, downscaled, as the `file` of a change. */
export function useCardCapture(onCard) {
  const {t} = useTranslation('scan');
  const {pickers} = usePlatform();
  const {isCapturing, runCapture, storeImage, showFailure} = useImageCapture();

  const storeCard = (uri, getCrop) =>
    storeImage(uri, {maxDimension: MAX_IMAGE_DIMENSION, getCrop}, onCard);

  return {
    isCapturing,

    capturePhoto: (cameraView, viewSize) =>
      runCapture(t('captureFailed'), async () => {
        const photo = await cameraView.takePhoto();
        await storeCard(photo.uri, photoSize => getCardCrop(viewSize, photoSize));
      }),

    pickImages: limit =>
      runCapture(t('imageFailed'), async () => {
        for (const image of await pickers.pickImages({limit})) {
          // One broken image does not cost the rest of the selection.
          await storeCard(image.uri).catch(error => showFailure(error, t('imageFailed')));
        }
      }),
  };
}
