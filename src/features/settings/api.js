import {reportUnknownOutcome} from '../../api/HttpRequestError';

/** @typedef {import('../../api/schema').operations} Operations */

/** @param {Operations['updateAccount']['requestBody']['content']['application/json']} profile */
export function saveProfile(session, profile) {
  return session.saveTeamChange(session.api.patch('/account', profile));
}

/** @param {Operations['changePassword']['requestBody']['content']['application/json']} passwords */
export async function changePassword(session, passwords) {
  const request = session.api.post('/account/password', passwords);
  await reportUnknownOutcome(request, 'PASSWORD_CHANGE_UNCONFIRMED');
}

/** @param {Operations['requestEmailConfirmation']['requestBody']['content']['application/json']} body */
export async function requestEmailConfirmation(session, body) {
  await session.api.post('/account/email', body);
}

export function confirmEmail(session, code) {
  return session.saveTeamChange(session.api.post('/account/email/confirm', {code}));
}

/** @param {Operations['updateNotifications']['requestBody']['content']['application/json']} settings */
export function saveNotifications(session, settings) {
  return session.saveTeamChange(session.api.patch('/account/notifications', settings));
}
