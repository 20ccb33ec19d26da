import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

// The native pickers work in the device's time zone, whereas `new Date('2027-03-01')` is UTC.

export function parseCalendarDate(calendarDate) {
  return calendarDate ? parseISO(calendarDate) : undefined;
}

export function formatCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}
