import {LIMITS} from '@fairjot/domain';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../app/PlatformContext';
import {PermissionDeniedState, Sheet, useToast} from '../../../design-system';
import {useConversationChanges} from './useConversationChanges';
import {useTemporaryFileCleanup} from './useTemporaryFileCleanup';

// Keeps a photographed document legible, at about half a megabyte.
const MAX_PHOTO_DIMENSION = 2048;

/**
 * Attaches downscaled JPEGs to a lead, one at a time, because a decoded photo takes tens of
 * megabytes. Render `permissionSheet`, which explains a denied gallery permission.
 */
export function usePhotoImport(leadId) {
  const {t} = useTranslation('conversation');
  const {images, permissions, pickers} = usePlatform();
  const {showSuccess, showError} = useToast();
  const {addAttachment} = useConversationChanges(leadId);
  const deleteTemporaryFiles = useTemporaryFileCleanup();
  const isRunningRef = useRef(false);
  const [isImporting, setIsImporting] = useState(false);
  const [addedCount, setAddedCount] = useState(0);
  const [isDeniedSheetOpen, setIsDeniedSheetOpen] = useState(false);

  /** Resolves to false when storing fails, and rejects when the image cannot be decoded. */
  async function storePhoto(sourceUri) {
    const temporaryUris = [sourceUri];
    try {
      const {uri} = await images.resizeImage(sourceUri, {maxDimension: MAX_PHOTO_DIMENSION});
      temporaryUris.push(uri);
      const isSaved = await addAttachment({kind: 'photo'}, {uri, mimeType: 'image/jpeg'});
      setAddedCount(count => count + Number(isSaved));
      return isSaved;
    } finally {
      await deleteTemporaryFiles(temporaryUris);
    }
  }

  async function runImport(failureKey, importPhotos) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsImporting(true);
    try {
      await importPhotos();
    } catch {
      showError(t(failureKey));
    } finally {
      isRunningRef.current = false;
      setIsImporting(false);
    }
  }

  async function storeSelection() {
    if ((await permissions.requestPermission('photos')) !== 'granted') {
      setIsDeniedSheetOpen(true);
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
    isImporting,
    addedCount,
    importFromGallery: () => runImport('photos.pickFailed', storeSelection),
    importFromCamera: cameraView =>
      runImport('scan:captureFailed', async () => storePhoto((await cameraView.takePhoto()).uri)),
    permissionSheet: (
      <Sheet isOpen={isDeniedSheetOpen} onClose={() => setIsDeniedSheetOpen(false)}>
        <PermissionDeniedState permission="photos" />
      </Sheet>
    ),
  };
}
