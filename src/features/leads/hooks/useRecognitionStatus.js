import {getPrimaryCardPhoto, listPendingCardPhotos} from '@fairjot/domain';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectIsOnline, selectIsStorageFull, selectUploadItem, useSession} from '../../../sync';
import {useLeadActions} from './useLeadActions';

export const RECOGNITION_TIMEOUT_MS = 15_000;

/**
 * Follows the recognition of the lead's card photos. After the timeout the status is `delayed`; a result
 * that arrives later still counts.
 *
 * @returns {{status: 'reading' | 'delayed' | 'offline' | 'failed' | 'done',
 *   errorCode: string | null, retry: () => void}}
 */
export function useRecognitionStatus(lead) {
  const session = useSession();
  const {retryRecognition} = useLeadActions();
  const isOnline = useSelector(selectIsOnline);
  const photo = listPendingCardPhotos(lead)[0] ?? getPrimaryCardPhoto(lead);
  const isStorageFull = useSelector(selectIsStorageFull);
  const uploadItem = useSelector(state => selectUploadItem(state, photo.id));
  const [attemptCount, setAttemptCount] = useState(0);
  const [isTimedOut, setIsTimedOut] = useState(false);

  const isUploadFailed = uploadItem?.status === 'failed';
  const isWaiting = photo.ocrStatus === 'pending' && isOnline && !isUploadFailed;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setTimeout(() => setIsTimedOut(true), RECOGNITION_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsTimedOut(false);
    };
  }, [isWaiting, photo.id, attemptCount]);

  function retry() {
    setAttemptCount(count => count + 1);
    if (isUploadFailed) {
      session.retryItems([uploadItem.id]);
    } else if (photo.ocrStatus === 'failed') {
      retryRecognition(lead);
    } else {
      session.syncNow();
    }
  }

  if (isUploadFailed) {
    return {status: 'failed', errorCode: uploadItem.errorCode, retry};
  }
  if (photo.ocrStatus !== 'pending') {
    return {status: lead.ocrStatus, errorCode: lead.ocrError, retry};
  }
  if (uploadItem && isStorageFull) {
    return {status: 'delayed', errorCode: 'STORAGE_FULL', retry};
  }
  const waitingStatus = isTimedOut ? 'delayed' : 'reading';
  return {status: isOnline ? waitingStatus : 'offline', errorCode: null, retry};
}
