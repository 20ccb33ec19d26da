import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isSameYear} from 'date-fns/isSameYear';
import {de} from 'date-fns/locale/de';
import {enGB} from 'date-fns/locale/en-GB';
import {parseISO} from 'date-fns/parseISO';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MAX_RELATIVE_DAYS = 6;
const MIN_WHOLE_AMOUNT = 10;

const FORMATS_BY_LANGUAGE = {
  en: {locale: enGB, day: 'd', dayMonth: 'd MMM', date: 'd MMM yyyy', weekday: 'EEE d'},
  de: {locale: de, day: 'd.', dayMonth: 'd. MMM', date: 'd. MMM yyyy', weekday: 'EEEEEE d.'},
};

// parseISO reads 'YYYY-MM-DD' as a local day, whereas the Date constructor reads it as UTC.
function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Date arguments are ISO strings, 'YYYY-MM-DD' days, epoch milliseconds or Date objects. */
export function createFormatters(language, t) {
  const {locale, ...patterns} = FORMATS_BY_LANGUAGE[language];
  const numberFormat = new Intl.NumberFormat(language, {maximumFractionDigits: 1});
  const formatPattern = (value, pattern) => format(parseDate(value), pattern, {locale});

  const formatDate = value => formatPattern(value, patterns.date);
  const formatTime = value => formatPattern(value, 'HH:mm');
  const formatNumber = value => numberFormat.format(value);

  function formatDateRange(startValue, endValue) {
    const [start, end] = [parseDate(startValue), parseDate(endValue)];
    if (isSameDay(start, end)) {
      return formatDate(end);
    }
    if (isSameMonth(start, end)) {
      return `${formatPattern(start, patterns.day)}–${formatDate(end)}`;
    }
    const startPattern = isSameYear(start, end) ? patterns.dayMonth : patterns.date;
    return `${formatPattern(start, startPattern)} – ${formatDate(end)}`;
  }

  function formatRelativeTime(value, now = Date.now()) {
    const date = parseDate(value);
    const minuteCount = differenceInMinutes(now, date);
    if (minuteCount < 1) {
      return t('relativeTime.now');
    }
    if (minuteCount < 60) {
      return t('relativeTime.minutes', {count: minuteCount});
    }
    const dayCount = differenceInCalendarDays(now, date);
    if (dayCount === 0 || minuteCount < 24 * 60) {
      return t('relativeTime.hours', {count: Math.floor(minuteCount / 60)});
    }
    return dayCount <= MAX_RELATIVE_DAYS
      ? t('relativeTime.days', {count: dayCount})
      : formatDate(date);
  }

  function formatDuration(seconds) {
    const wholeSeconds = Math.floor(seconds);
    return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
  }

  function formatFileSize(byteCount) {
    const kilobytes = Math.ceil(byteCount / KILOBYTE);
    return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(byteCount / MEGABYTE)} MB`;
  }

  /** Shows decimals only for a small amount. */
  function formatMoney(amount, currency) {
    const digitCount = amount < MIN_WHOLE_AMOUNT ? 2 : 0;
    return new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }).format(amount);
  }

  return {
    formatDate,
    formatDateRange,
    formatDateTime: value => `${formatDate(value)}, ${formatTime(value)}`,
    formatDayMonth: value => formatPattern(value, patterns.dayMonth),
    formatDuration,
    formatFileSize,
    formatMoney,
    formatNumber,
    formatRelativeTime,
    formatTime,
    formatWeekday: value => formatPattern(value, patterns.weekday),
  };
}
