import {createDayFormatter} from './dates.js';

/** @returns {'archived' | 'upcoming' | 'running' | 'past'} by the day in the event's time zone */
export function getEventPhase(event, now) {
  if (event.archived) {
    return 'archived';
  }
  const today = createDayFormatter(event.timeZone)(now);
  if (today < event.startDate) {
    return 'upcoming';
  }
  return today > event.endDate ? 'past' : 'running';
}
