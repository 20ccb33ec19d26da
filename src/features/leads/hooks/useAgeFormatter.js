import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../i18n';

const MINUTE_MS = 60_000;
const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

/** Returns `formatAge(timestamp)`: "now", "4 min" or "2 h", and the date after a day. */
export function useAgeFormatter(now) {
  const {t} = useTranslation('leads');
  const {formatDayMonth} = useFormatters();
  return useCallback(
    timestamp => {
      const time = Date.parse(timestamp);
      const minuteCount = Math.floor((now - time) / MINUTE_MS);
      if (minuteCount < 1) {
        return t('age.now');
      }
      if (minuteCount < HOUR_MINUTES) {
        return t('age.minutes', {value: minuteCount});
      }
      return minuteCount < DAY_MINUTES
        ? t('age.hours', {value: Math.floor(minuteCount / HOUR_MINUTES)})
        : formatDayMonth(time);
    },
    [now, t, formatDayMonth],
  );
}
