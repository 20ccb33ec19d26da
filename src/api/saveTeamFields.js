/** @typedef {import('./schema').operations} Operations */

/** @param {Operations['updateTeam']['requestBody']['content']['application/json']} fields */
export function saveTeamFields(session, fields) {
  return session.saveTeamChange(session.api.patch('/team', fields));
}
