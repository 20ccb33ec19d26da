import {format} from 'date-fns/format';

/** A follow-up is due where the user is now, which after the fair is not the event's time zone. */
export function getToday() {
  return format(new Date(), 'yyyy-MM-dd');
}
