import {reportUnknownOutcome} from '../../api/HttpRequestError';

/** @typedef {import('../../api/schema').operations} Operations */
/** @typedef {import('../../api/schema').components['schemas']['SessionTokens']} SessionTokens */

/**
 * @param {Operations['register']['requestBody']['content']['application/json']} body
 * @returns {Promise<SessionTokens>}
 */
export async function registerAccount(publicApi, body) {
  return (await publicApi.post('/auth/register', body)).data;
}

/** @returns {Promise<SessionTokens>} */
export async function logIn(publicApi, {email, password}) {
  return (await publicApi.post('/auth/login', {email, password})).data;
}

export async function requestPasswordReset(publicApi, {email, language}) {
  await publicApi.post('/auth/password-reset', {email, language});
}

/** @returns {Promise<SessionTokens>} */
export async function confirmPasswordReset(publicApi, {email, code, password}) {
  const request = publicApi.post('/auth/password-reset/confirm', {email, code, password});
  return (await reportUnknownOutcome(request, 'PASSWORD_RESET_UNCONFIRMED')).data;
}
