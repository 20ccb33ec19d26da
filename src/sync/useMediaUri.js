import {useCallback, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useSession} from './SessionContext';
import {selectIsOnline} from './state/outboxSelectors';

/**
 * Loads a file into the device's cache. A failed load is repeated when the device comes back
 * online and when `isUploaded` changes.
 *
 * @param {object} media
 * @param {string | null} media.id null loads nothing
 * @param {boolean} [media.isUploaded] whether a lead's file has arrived on the server
 * @returns {{uri: string | null, error: Error | null, retry: () => void}}
 */
export function useMediaUri({id, kind, variant = 'original', isUploaded = true}) {
  const {loadMedia} = useSession();
  const isOnline = useSelector(selectIsOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  const mediaKey = `${id}/${variant}`;

  useEffect(() => {
    if (!id) {
      return undefined;
    }
    let isCurrent = true;
    loadMedia({id, kind, variant}).then(
      uri => isCurrent && setResult({mediaKey, uri}),
      error => isCurrent && setResult({mediaKey, error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadMedia, id, kind, variant, mediaKey, isOnline, isUploaded, attemptCount]);

  const retry = useCallback(() => {
    setResult(null);
    setAttemptCount(count => count + 1);
  }, []);

  // A recycled list row must not show the previous row's file.
  const {uri = null, error = null} = result?.mediaKey === mediaKey ? result : {};
  return {uri, error, retry};
}
