import {useEffect, useRef} from 'react';
import {checkServer} from '../../api/checkServer';
import {usePlatform} from '../../contexts';

/**
 * Returns `verifyServer(origin)`, which runs `checkServer`. It rejects when `abortKey` changes or
 * the component unmounts, so that a late answer acts on no question that the user has dismissed.
 */
export function useServerCheck(abortKey) {
  const {apiUrl: builtInApiUrl} = usePlatform();
  const controllerRef = useRef(null);
  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, [abortKey]);
  return origin => checkServer(origin, {builtInApiUrl, signal: controllerRef.current.signal});
}
