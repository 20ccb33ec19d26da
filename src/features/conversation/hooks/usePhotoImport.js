import {LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../contexts';
import {useToast} from '../../../design-system';
import {useImageCapture, usePhotoPermission} from '../../../hooks';
import {useConversationChanges} from './useConversationChanges';

// Keeps a photographed document legible, at about half a megabyte.
const MAX_PHOTO_DIMENSION = 2048;

/** Attaches downscaled JPEGs to a lead. The screen has to render `permissionSheet`. */
export function usePhotoImport(leadId) {
  const {t} = useTranslation('conversation');
  const {pickers} = usePlatform();
  const {showSuccess, showError} = useToast();
  const {addAttachment} = useConversationChanges(leadId);
  const {isCapturing, runCapture, storeImage} = useImageCapture();
  const {requestPhotoPermission, permissionSheet} = usePhotoPermission();
  const [addedCount, setAddedCount] = useState(0);

  /** Resolves to false when storing fails, and rejects when the image cannot be decoded. */
  function storePhoto(uri) {
    return storeImage(uri, {maxDimension: MAX_PHOTO_DIMENSION}, async file => {
      const isSaved = await addAttachment({kind: 'photo'}, file);
      setAddedCount(count => count + Number(isSaved));
      return isSaved;
    });
  }

  async function storeSelection() {
    if (!(await requestPhotoPermission())) {
      return;
    }
    const selection = await pickers.pickImages({limit: LIMITS.photosPerSelection});
    let savedCount = 0;
    let unreadableCount = 0;
    for (const {uri} of selection) {
      try {
        savedCount += Number(await storePhoto(uri));
      } catch {
        unreadableCount += 1;
      }
    }
    if (unreadableCount > 0) {
      showError(t('photos.unreadable', {count: unreadableCount}));
    } else if (savedCount > 0 && savedCount === selection.length) {
      showSuccess(t('photos.added', {count: savedCount}));
    }
  }

  return {
    isImporting: isCapturing,
    addedCount,
    importFromGallery: () => runCapture(t('photos.pickFailed'), storeSelection),
    importFromCamera: cameraView =>
      runCapture(t('scan:captureFailed'), async () =>
        storePhoto((await cameraView.takePhoto()).uri),
      ),
    permissionSheet,
  };
}
