import {useEffect, useEffectEvent} from 'react';
import {usePlatform} from '../../../contexts';

/** Calls the latest `callback` whenever the app moves to the background. */
export function useBackgroundEffect(callback) {
  const {lifecycle} = usePlatform();
  const handleBackground = useEffectEvent(callback);
  useEffect(
    () => lifecycle.subscribe(isForeground => !isForeground && handleBackground()),
    [lifecycle],
  );
}

/** Calls the latest `callback` when the component unmounts. */
export function useUnmountEffect(callback) {
  const handleUnmount = useEffectEvent(callback);
  useEffect(
    () => () => {
      handleUnmount();
    },
    [],
  );
}
