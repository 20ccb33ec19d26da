import {hasMeeting, sortAttendees} from './attendeeCatalog.js';
import {ATTENDEE_CONTACT_FIELDS} from './attendee.js';
import {findAttendeeByBadge} from './matchAttendee.js';

// A longer list is an organizer's, which nobody reads from top to bottom.
export const MAX_BROWSED_ATTENDEE_COUNT = 1000;
// Sorts after every time of day.
const NO_TIME = '99:99';

/** A meeting without a date is on the day of a one-day event. Otherwise its date is null. */
export function getMeetingDate({meetingDate}, {startDate, endDate}) {
  return meetingDate ?? (startDate === endDate ? startDate : null);
}

/** Orders meetings without a date first, then today and the coming days, then the past days. */
function groupMeetings(attendees, event, today) {
  const attendeesByDate = new Map();
  for (const attendee of sortAttendees(attendees, ({meetingTime}) => meetingTime ?? NO_TIME)) {
    const date = getMeetingDate(attendee, event);
    if (!attendeesByDate.has(date)) {
      attendeesByDate.set(date, []);
    }
    attendeesByDate.get(date).push(attendee);
  }
  const getSortKey = date => (date === null ? '' : `${Number(date < today)}${date}`);
  return [...attendeesByDate.keys()]
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .map(date => ({type: 'meetings', date, attendees: attendeesByDate.get(date)}));
}

/**
 * Returns the groups of the Expected view: each day's meetings by time, then the others by whether
 * they have come. `leadsByAttendee` maps each attendee who has come to their lead.
 * @returns {{type: 'meetings' | 'arrived' | 'awaited', date?: string | null, attendees: object[]}[]}
 */
export function groupExpectedAttendees(catalog, {leadsByAttendee, event, today}) {
  const isBrowsable = catalog.attendees.length <= MAX_BROWSED_ATTENDEE_COUNT;
  const awaitedAttendees = isBrowsable
    ? catalog.attendees.filter(attendee => !hasMeeting(attendee) && !leadsByAttendee.has(attendee))
    : [];
  const arrivedAttendees = [...leadsByAttendee.keys()].filter(attendee => !hasMeeting(attendee));
  return [
    ...groupMeetings(catalog.meetingAttendees, event, today),
    {type: 'awaited', attendees: sortAttendees(awaitedAttendees)},
    {type: 'arrived', attendees: arrivedAttendees},
  ].filter(({attendees}) => attendees.length > 0);
}

/** Returns the `fields` of a `lead.create`. A code that several attendees share is left out. */
export function getAttendeeLeadFields({attendeeIndex}, attendee) {
  const fields = ATTENDEE_CONTACT_FIELDS.filter(field => attendee[field]);
  const badgeCode = [attendee.badgeCode, attendee.secondBadgeCode].find(
    code => code && findAttendeeByBadge(attendeeIndex, code)?.id === attendee.id,
  );
  return {
    ...Object.fromEntries(fields.map(field => [field, attendee[field]])),
    ...(badgeCode && {badgeCode}),
  };
}
