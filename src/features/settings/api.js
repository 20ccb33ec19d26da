/** @typedef {import('../../api/schema').operations} Operations */

/** @param {Operations['updateTeam']['requestBody']['content']['application/json']} fields */
export function saveTeamFields(session, fields) {
  return session.saveTeamChange(session.api.patch('/team', fields));
}

export function saveDisplayName(session, displayName) {
  return session.saveTeamChange(session.api.patch('/account', {displayName}));
}

/** @param {Operations['changePassword']['requestBody']['content']['application/json']} passwords */
export async function changePassword(session, passwords) {
  await session.api.post('/account/password', passwords);
}
