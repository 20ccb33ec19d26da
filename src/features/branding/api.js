/** @typedef {import('../../api/schema').operations} Operations */

/** @param {Operations['updateTeam']['requestBody']['content']['application/json']} changes */
export function saveBranding(session, changes) {
  return session.saveTeamChange(session.api.patch('/team', changes));
}
