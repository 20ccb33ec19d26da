import {useCallback, useEffect, useState} from 'react';
import {usePlatform} from '../contexts';

/**
 * Tracks one permission without asking for it, and checks again when the user returns from the
 * system settings. `status` is null until the first check has finished.
 *
 * @param {'camera' | 'microphone' | 'photos'} name
 */
export function usePermission(name) {
  const {permissions, lifecycle} = usePlatform();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const checkStatus = () => permissions.checkPermission(name).then(setStatus);
    checkStatus();
    return lifecycle.subscribe(isForeground => isForeground && checkStatus());
  }, [permissions, lifecycle, name]);

  /** Shows the system prompt if the user has not decided yet. Resolves to true when granted. */
  const requestPermission = useCallback(async () => {
    const newStatus = await permissions.requestPermission(name);
    setStatus(newStatus);
    return newStatus === 'granted';
  }, [permissions, name]);

  return {status, requestPermission, openSettings: permissions.openSettings};
}
