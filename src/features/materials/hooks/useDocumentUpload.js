import {LIMITS, normalizeLine} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {usePlatform} from '../../../contexts';
import {useToast} from '../../../design-system';
import {useSession} from '../../../sync';
import {uploadDocument} from '../api';

function createTitle(fileName) {
  return Array.from(normalizeLine(fileName)).slice(0, LIMITS.nameLength).join('');
}

/** `upload` is null, or the picked PDF as `{title, sizeBytes, fraction, error}`. */
export function useDocumentUpload() {
  const {t} = useTranslation('materials');
  const {files, pickers} = usePlatform();
  const session = useSession();
  const toast = useToast();
  const [upload, setUpload] = useState(null);

  function removeUpload({uri}) {
    setUpload(null);
    return files.deleteTemporaryFile(uri);
  }

  async function startUpload(file) {
    if (file.sizeBytes > LIMITS.documentBytes) {
      setUpload({...file, error: {code: 'FILE_TOO_LARGE'}});
      return;
    }
    setUpload({...file, fraction: 0, error: null});
    try {
      await uploadDocument(session, file, fraction =>
        setUpload(current => current && {...current, fraction}),
      );
    } catch (error) {
      setUpload({...file, error});
      return;
    }
    toast.showSuccess(t('upload.done'));
    await removeUpload(file);
  }

  async function pickDocument() {
    const pickedFile = await pickers.pickPdf().catch(() => {
      toast.showError(t('upload.pickFailed'));
      return null;
    });
    if (!pickedFile) {
      return;
    }
    if (upload) {
      await removeUpload(upload);
    }
    const {uri, name, sizeBytes} = pickedFile;
    const ids = {id: createUuid(), mediaId: createUuid()};
    await startUpload({...ids, title: createTitle(name), uri, sizeBytes});
  }

  return {
    upload,
    isUploading: upload !== null && !upload.error,
    pickDocument,
    retryUpload: () => startUpload(upload),
    discardUpload: () => removeUpload(upload),
  };
}
