import {CONTACT_FIELDS, getDisplayName, GREETING_FIELDS} from '../contact.js';

/** The fields that an attendee passes on to a lead. `phone` includes its extension. */
export const ATTENDEE_CONTACT_FIELDS = Object.freeze([...CONTACT_FIELDS, ...GREETING_FIELDS]);

/**
 * An attendee is a person on an event's visitor list: an `id`, and those of these text fields that
 * have a value. It has a `lastName` or a `company`. Some organizers issue two codes for one badge.
 * `meetingDate` (YYYY-MM-DD) and `meetingTime` (HH:mm) are in the event's time zone.
 */
export const ATTENDEE_FIELDS = Object.freeze([
  ...ATTENDEE_CONTACT_FIELDS,
  'badgeCode',
  'secondBadgeCode',
  'note',
  'customerNumber',
  'accountOwner',
  'meetingDate',
  'meetingTime',
]);

export const EMPTY_ATTENDEE = Object.freeze(
  Object.fromEntries(ATTENDEE_FIELDS.map(field => [field, ''])),
);

export const getAttendeeName = attendee => getDisplayName({...EMPTY_ATTENDEE, ...attendee});

export const ATTENDEE_LIMITS = Object.freeze({
  rowCount: 60_000,
  columnCount: 250,
  fileBytes: 24 * 1024 * 1024,
  noteLength: 1000,
  pageSize: 1000,
});

/** What a column of an imported file can hold. `status` marks those who have cancelled. */
export const ATTENDEE_COLUMN_FIELDS = Object.freeze([
  'fullName',
  ...ATTENDEE_FIELDS.flatMap(field => (field === 'street' ? [field, 'houseNumber'] : field)),
  'status',
]);

/** @param {Record<string, number>} mapping column indexes by field */
export function hasNameColumn(mapping) {
  return ['fullName', 'lastName', 'company'].some(field => field in mapping);
}
