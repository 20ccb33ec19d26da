import {useSelector} from 'react-redux';
import {selectIsOnline, useMediaUri} from '../../../sync';

/**
 * Loads an attachment's file. `status` is 'ready', 'loading', 'notUploaded' (it is still on a
 * teammate's device), 'offline' or 'failed'.
 */
export function useAttachmentFile(lead, {id, kind}, variant = 'original') {
  const isOnline = useSelector(selectIsOnline);
  const isUploaded = lead.uploadedMediaIds.includes(id);
  const {uri, error, retry} = useMediaUri({id, kind, variant, isUploaded});

  function getStatus() {
    if (!error) {
      return uri ? 'ready' : 'loading';
    }
    if (!isUploaded) {
      return 'notUploaded';
    }
    return isOnline ? 'failed' : 'offline';
  }

  return {uri, status: getStatus(), retry};
}
