/** @typedef {import('../../api/schema').operations} Operations */

export function regenerateInviteCode(session) {
  return session.saveTeamChange(session.api.post('/team/invite-code'));
}

/** @param {'admin' | 'member'} role */
export function changeMemberRole(session, memberId, role) {
  return session.saveTeamChange(session.api.patch(`/members/${memberId}`, {role}));
}

export function removeMember(session, memberId) {
  return session.saveTeamChange(session.api.delete(`/members/${memberId}`));
}

export function anonymizeMember(session, memberId) {
  return session.saveTeamChange(session.api.post(`/members/${memberId}/anonymization`));
}

/** @param {Operations['saveTargets']['requestBody']['content']['application/json']['targets']} targets */
export function createTargetsRequest(eventId, targets) {
  return {method: 'put', url: `/events/${eventId}/targets`, body: {targets}};
}
