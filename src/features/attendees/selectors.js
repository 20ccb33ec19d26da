import {findAttendee, memoizeByLead} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectAttendeeCatalog, selectEventLeads} from '../../sync';

const selectAttendeeFinder = createSelector(
  [selectAttendeeCatalog],
  catalog => catalog && memoizeByLead(lead => findAttendee(catalog.attendeeIndex, lead)),
);

/** Returns the person on the event's visitor list who is the lead's contact, or null. */
export function selectLeadAttendee(state, lead) {
  return selectAttendeeFinder(state, lead.eventId)?.(lead) ?? null;
}

/** `(state, eventId)`: maps each attendee who has come to their newest lead, latest arrival first. */
export const selectLeadsByAttendee = createSelector(
  [selectAttendeeFinder, selectEventLeads],
  (findLeadAttendee, leads) => {
    const leadsByAttendee = new Map();
    for (const lead of findLeadAttendee ? leads : []) {
      const attendee = findLeadAttendee(lead);
      if (attendee && !leadsByAttendee.has(attendee)) {
        leadsByAttendee.set(attendee, lead);
      }
    }
    return leadsByAttendee;
  },
);
