import {createDayFormatter} from '@fairjot/domain';
import {useMemo} from 'react';
import {useCurrentTime} from '../../hooks';

/** Returns today in the event's time zone, as `YYYY-MM-DD`. */
export function useEventToday({timeZone}) {
  const now = useCurrentTime();
  return useMemo(() => createDayFormatter(timeZone)(now), [timeZone, now]);
}
