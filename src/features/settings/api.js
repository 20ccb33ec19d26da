/** @typedef {import('../../api/schema').operations} Operations */

export function saveDisplayName(session, displayName) {
  return session.saveTeamChange(session.api.patch('/account', {displayName}));
}

/** @param {Operations['changePassword']['requestBody']['content']['application/json']} passwords */
export async function changePassword(session, passwords) {
  await session.api.post('/account/password', passwords);
}
