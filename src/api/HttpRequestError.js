import {FORMAT_MISMATCH_CODES} from '@fairjot/domain';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const UNREACHABLE_CODES = ['NETWORK_UNREACHABLE', 'TIMEOUT', 'SERVER_UNAVAILABLE'];
const PROXY_ERROR_STATUSES = [500, 502, 503, 504];
const RETRYABLE_STATUSES = [408, 429];

/** A failed API request. `code` is stable and has a sentence in the `errors` namespace. */
export class HttpRequestError extends Error {
  constructor(code, message, {status = null, field = null, retryAfterSeconds = null} = {}) {
    super(message);
    this.name = 'HttpRequestError';
    this.code = code;
    this.status = status;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** True when no response from the API arrived. */
  get isUnreachable() {
    return UNREACHABLE_CODES.includes(this.code);
  }

  /** True when the app or the server needs an update. The server has not processed the request. */
  get isFormatMismatch() {
    return FORMAT_MISMATCH_CODES.includes(this.code);
  }

  /** True when the server refused the request, so that an unchanged retry would fail too. */
  get isRefusal() {
    const isClientError = this.status >= 400 && this.status < 500;
    return isClientError && !RETRYABLE_STATUSES.includes(this.status) && !this.isFormatMismatch;
  }
}

/** For a response that is not from the API, such as the login page of a captive portal. */
export function createNonApiResponseError(url) {
  return new HttpRequestError('NETWORK_UNREACHABLE', `The response to ${url} is not from the API`);
}

/** Rejects with `code` when no response arrives, since the server may have made the change. */
export function reportUnknownOutcome(request, code) {
  return request.catch(error => {
    throw error.isUnreachable ? new HttpRequestError(code, error.message) : error;
  });
}

/** Resolves to `fallback` if the server refuses the request's content. A session's end rejects. */
export function catchRefusal(request, fallback) {
  return request.catch(error => {
    if (!error.isRefusal || error.status === 401) {
      throw error;
    }
    return fallback;
  });
}

export function convertAxiosError({code, message, config, response}) {
  if (!response) {
    const isTimeout = TIMEOUT_CODES.includes(code);
    return new HttpRequestError(isTimeout ? 'TIMEOUT' : 'NETWORK_UNREACHABLE', message);
  }
  const {status, data, headers} = response;
  // A server of format version 1 refuses the query parameter as unknown.
  if (data?.error?.field === 'formatVersion') {
    return new HttpRequestError('SERVER_OUTDATED', data.error.message, {status});
  }
  if (data?.error?.code && data.error.requestId) {
    return new HttpRequestError(data.error.code, data.error.message, {
      status,
      field: data.error.field,
      retryAfterSeconds: Number(headers['retry-after']) || null,
    });
  }
  // The operator's reverse proxy can refuse a large body before the API sees it.
  if (status === 413) {
    return new HttpRequestError('PAYLOAD_TOO_LARGE', message, {status});
  }
  // The reverse proxy answers with its own page while the API is down.
  if (PROXY_ERROR_STATUSES.includes(status)) {
    return new HttpRequestError('SERVER_UNAVAILABLE', message, {status});
  }
  return createNonApiResponseError(config.url);
}
