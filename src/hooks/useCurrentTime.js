import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the time in epoch milliseconds, and renders again often enough for "4 min ago". */
export function useCurrentTime() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
