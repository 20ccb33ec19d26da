/** @typedef {import('../../api/schema').operations['saveEvent']} SaveEvent */

/** @param {SaveEvent['requestBody']['content']['application/json']} body */
export function createEventRequest(id, body) {
  return {method: 'put', url: `/events/${id}`, body};
}
