/** @typedef {import('../../api/schema').operations['saveEvent']} SaveEvent */

/** @param {{id: string} & SaveEvent['requestBody']['content']['application/json']} event */
export function saveEvent(session, {id, ...body}) {
  return session.saveTeamChange(session.api.put(`/events/${id}`, body));
}
