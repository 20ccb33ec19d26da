import {useRef, useState} from 'react';
import {usePlatform} from '../contexts';
import {useToast} from '../design-system';
import {useErrorMessage} from '../i18n';
import {useTemporaryFileCleanup} from './useTemporaryFileCleanup';

/** The steps that capturing a card and capturing a photo share. */
export function useImageCapture() {
  const {images} = usePlatform();
  const {showError} = useToast();
  const getErrorMessage = useErrorMessage();
  const deleteTemporaryFiles = useTemporaryFileCleanup();
  const isRunningRef = useRef(false);
  const [isCapturing, setIsCapturing] = useState(false);

  function showFailure(error, failureMessage) {
    showError(error.code === 'STORAGE_FAILED' ? getErrorMessage(error) : failureMessage);
  }

  /** Ignores a call while another runs, because a decoded photo takes tens of megabytes. */
  async function runCapture(failureMessage, capture) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsCapturing(true);
    try {
      await capture();
    } catch (error) {
      showFailure(error, failureMessage);
    } finally {
      isRunningRef.current = false;
      setIsCapturing(false);
    }
  }

  /** Resolves to the result of `saveFile` for the downscaled JPEG, then deletes both files. */
  async function storeImage(sourceUri, resizeOptions, saveFile) {
    const temporaryUris = [sourceUri];
    try {
      const {uri} = await images.resizeImage(sourceUri, resizeOptions);
      temporaryUris.push(uri);
      return await saveFile({uri, mimeType: 'image/jpeg'});
    } finally {
      await deleteTemporaryFiles(temporaryUris);
    }
  }

  return {isCapturing, runCapture, storeImage, showFailure};
}
