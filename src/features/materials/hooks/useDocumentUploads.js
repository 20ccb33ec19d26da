import {LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {usePlatform} from '../../../contexts';
import {useToast} from '../../../design-system';
import {createSerialQueue, useSession} from '../../../sync';
import {uploadDocument} from '../api';
import {createDocumentTitle} from '../documentTitle';

function createUpload({uri, name, sizeBytes}) {
  const error = sizeBytes > LIMITS.documentBytes ? {code: 'FILE_TOO_LARGE'} : null;
  const title = createDocumentTitle(name);
  return {id: createUuid(), mediaId: createUuid(), title, uri, sizeBytes, fraction: 0, error};
}

/**
 * `uploads` holds the picked PDFs that are not materials yet, as `{id, title, sizeBytes, fraction,
 * error}`. They are sent one at a time, and one that fails does not hold up the others.
 */
export function useDocumentUploads() {
  const {t} = useTranslation('materials');
  const {files, pickers} = usePlatform();
  const session = useSession();
  const toast = useToast();
  const [uploads, setUploads] = useState([]);
  const [enqueueTask] = useState(createSerialQueue);

  function updateUpload({id}, changes) {
    setUploads(current => current.map(other => (other.id === id ? {...other, ...changes} : other)));
  }

  function discardUpload({id, uri}) {
    setUploads(current => current.filter(other => other.id !== id));
    return files.deleteTemporaryFile(uri);
  }

  async function startUpload(upload) {
    updateUpload(upload, {fraction: 0, error: null});
    try {
      await enqueueTask(() =>
        uploadDocument(session, upload, fraction => updateUpload(upload, {fraction})),
      );
    } catch (error) {
      updateUpload(upload, {error});
      return;
    }
    toast.showSuccess(t('upload.done'));
    await discardUpload(upload);
  }

  /** A new selection takes the place of `replacedUpload`, if there is one. */
  async function pickDocuments(replacedUpload) {
    const pickedFiles = await pickers.pickPdfs().catch(() => {
      toast.showError(t('upload.pickFailed'));
      return [];
    });
    if (replacedUpload && pickedFiles.length > 0) {
      await discardUpload(replacedUpload);
    }
    const newUploads = pickedFiles.map(createUpload);
    setUploads(current => [...current, ...newUploads]);
    await Promise.all(newUploads.filter(upload => !upload.error).map(startUpload));
  }

  return {uploads, pickDocuments, retryUpload: startUpload, discardUpload};
}
