import {getAttendeeName} from '@fairjot/domain';

/** Returns those of `fields` that have a value, as one line. The company can already be the name. */
export function joinAttendeeFields(attendee, fields) {
  const name = getAttendeeName(attendee);
  return fields
    .map(field => attendee[field])
    .filter(value => value && value !== name)
    .join(' · ');
}
