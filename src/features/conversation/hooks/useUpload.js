import {useSelector} from 'react-redux';
import {useToast} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';
import {selectUploadItem, selectUploadProgress, useSession} from '../../../sync';

/** `status` is 'queued', 'uploading' or 'failed', or null when this device has nothing to upload. */
export function useUpload(mediaId) {
  const session = useSession();
  const {showError} = useToast();
  const getErrorMessage = useErrorMessage();
  const item = useSelector(state => selectUploadItem(state, mediaId));
  const fraction = useSelector(state => selectUploadProgress(state, mediaId));

  function getStatus() {
    if (!item) {
      return null;
    }
    if (item.status === 'failed') {
      return 'failed';
    }
    return fraction === null ? 'queued' : 'uploading';
  }

  const status = getStatus();
  return {
    status,
    fraction,
    errorMessage: status === 'failed' ? getErrorMessage(item.errorCode) : null,
    retryUpload: () =>
      session.retryItems([mediaId]).catch(error => showError(getErrorMessage(error))),
  };
}
