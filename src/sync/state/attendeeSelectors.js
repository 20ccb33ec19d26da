export const selectAttendeeLists = state => state.team.snapshot?.attendeeLists;

/** Returns the snapshot's entry for the event's visitor list, or null if it has none. */
export function selectAttendeeList(state, eventId) {
  return selectAttendeeLists(state)?.find(list => list.eventId === eventId) ?? null;
}

/** Returns what was erased from the event's list, or null if nobody was. */
export function selectAttendeeErasure(state, eventId) {
  const erasures = state.team.snapshot?.attendeeErasures;
  return erasures?.find(erasure => erasure.eventId === eventId) ?? null;
}

/** Returns null without a list, for another than the current event, and until the list is loaded. */
export function selectAttendeeCatalog(state, eventId) {
  const {catalog} = state.attendees;
  return catalog?.eventId === eventId && selectAttendeeList(state, eventId) ? catalog : null;
}

/** True until the device has looked for its stored copy of the event's list. */
export const selectIsAttendeeListLoading = (state, eventId) =>
  state.attendees.loadedEventId !== eventId;

/** Counts the attendees of the latest revision that an unfinished download has stored. */
export function selectDownloadedAttendeeCount(state, eventId) {
  const {download} = state.attendees;
  const list = selectAttendeeList(state, eventId);
  return download && download.revision === list?.revision ? download.attendeeCount : 0;
}
