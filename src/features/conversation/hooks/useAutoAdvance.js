import {useEffect, useEffectEvent, useState} from 'react';
import {usePlatform} from '../../../contexts';

/**
 * Calls the latest `onAdvance` `delayMs` after `scheduleAdvance()`, so that the user sees the
 * choice first. It never does with a screen reader, whose user would lose the focus unannounced.
 */
export function useAutoAdvance(onAdvance, delayMs) {
  const {accessibility} = usePlatform();
  const [request, setRequest] = useState(null);
  const handleAdvance = useEffectEvent(onAdvance);

  useEffect(() => {
    if (request === null) {
      return undefined;
    }
    let isCancelled = false;
    const timer = setTimeout(async () => {
      if (!(await accessibility.isScreenReaderEnabled()) && !isCancelled) {
        handleAdvance();
      }
    }, delayMs);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [accessibility, request, delayMs]);

  return {scheduleAdvance: () => setRequest({}), cancelAdvance: () => setRequest(null)};
}
