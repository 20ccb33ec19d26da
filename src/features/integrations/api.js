import {reportUnknownOutcome} from '../../api/HttpRequestError';

/** @typedef {import('../../api/schema').components['schemas']['ApiToken']} ApiToken */

/** @returns {Promise<ApiToken[]>} */
export async function loadApiTokens(api) {
  return (await api.get('/api-tokens')).data.tokens;
}

/** @returns {Promise<{token: ApiToken, secret: string}>} */
export async function createApiToken(api, name) {
  const request = api.post('/api-tokens', {name});
  return (await reportUnknownOutcome(request, 'API_TOKEN_UNCONFIRMED')).data;
}

export async function revokeApiToken(api, tokenId) {
  await api.delete(`/api-tokens/${tokenId}`);
}
