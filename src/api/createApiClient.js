import {FORMAT_VERSION} from '@fairjot/domain';
import axios from 'axios';
import {convertAxiosError, createNonApiResponseError} from './HttpRequestError';

const REQUEST_TIMEOUT_MS = 30_000;
const BODYLESS_STATUSES = [204, 304];
export const SESSION_END_CODES = ['SESSION_EXPIRED', 'MEMBER_REMOVED', 'ACCOUNT_DELETED'];

function checkResponse(response) {
  const hasJsonBody = typeof response.data === 'object' && response.data !== null;
  if (!hasJsonBody && !BODYLESS_STATUSES.includes(response.status)) {
    throw createNonApiResponseError(response.config.url);
  }
  return response;
}

/** Returns an axios instance without credentials. It rejects with `HttpRequestError` only. */
export function createPublicApiClient(apiUrl, signal) {
  const client = axios.create({
    baseURL: apiUrl,
    // A server of format version 1 would ignore a header, but refuses an unknown query parameter.
    params: {formatVersion: FORMAT_VERSION},
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
  client.interceptors.response.use(checkResponse, error => {
    throw convertAxiosError(error);
  });
  return client;
}

/**
 * Returns `{get, post, put, patch, delete}` with axios's signatures. Each call carries the access
 * token, and is repeated once after a token refresh that concurrent calls share.
 *
 * @param {object} options
 * @param {{getTokens: Function, saveTokens: Function}} options.tokenStore
 * @param {(code: 'SESSION_EXPIRED' | 'MEMBER_REMOVED' | 'ACCOUNT_DELETED') => void} options.onSessionEnd
 * @param {AbortSignal} options.signal aborts every request when the session closes
 */
export function createApiClient({apiUrl, tokenStore, onSessionEnd, signal}) {
  const client = createPublicApiClient(apiUrl, signal);
  let pendingRefresh = null;
  let onServerTime = null;

  async function refreshTokens() {
    const {refreshToken} = tokenStore.getTokens();
    const {data} = await client.post('/auth/refresh', {refreshToken});
    if (!data.accessToken) {
      throw createNonApiResponseError('/auth/refresh');
    }
    await tokenStore.saveTokens(data);
  }

  async function sendWithToken(config, {accessToken}) {
    const headers = {...config.headers, Authorization: `Bearer ${accessToken}`};
    const sentAt = Date.now();
    const response = await client.request({...config, headers});
    const serverTime = Date.parse(response.headers.date);
    if (!Number.isNaN(serverTime)) {
      onServerTime?.({serverTime, sentAt, receivedAt: Date.now()});
    }
    return response;
  }

  async function sendWithRefresh(config) {
    const tokens = tokenStore.getTokens();
    try {
      return await sendWithToken(config, tokens);
    } catch (error) {
      if (error.code !== 'ACCESS_TOKEN_INVALID') {
        throw error;
      }
    }
    // Another request may have refreshed the tokens while this one was in flight.
    if (tokenStore.getTokens() === tokens) {
      pendingRefresh ??= refreshTokens().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return sendWithToken(config, tokenStore.getTokens());
  }

  async function sendRequest(config) {
    try {
      return await sendWithRefresh(config);
    } catch (error) {
      if (SESSION_END_CODES.includes(error.code)) {
        onSessionEnd(error.code);
      }
      throw error;
    }
  }

  return {
    /** @param {(timing: {serverTime: number, sentAt: number, receivedAt: number}) => void} listener */
    setServerTimeListener(listener) {
      onServerTime = listener;
    },
    get: (url, config) => sendRequest({...config, method: 'get', url}),
    delete: (url, config) => sendRequest({...config, method: 'delete', url}),
    post: (url, data, config) => sendRequest({...config, method: 'post', url, data}),
    put: (url, data, config) => sendRequest({...config, method: 'put', url, data}),
    patch: (url, data, config) => sendRequest({...config, method: 'patch', url, data}),
  };
}
