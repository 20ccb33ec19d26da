const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const RETRYABLE_STATUSES = [408, 429];

/** A failed API request. `code` is stable and has a sentence in the `errors` namespace. */
export class HttpRequestError extends Error {
  constructor(code, message, {status = null, field = null} = {}) {
    super(message);
    this.name = 'HttpRequestError';
    this.code = code;
    this.status = status;
    this.field = field;
  }

  /** True when no response from the API arrived. */
  get isUnreachable() {
    return this.code === 'NETWORK_UNREACHABLE' || this.code === 'TIMEOUT';
  }

  /** True when the server refused the request, so that an unchanged retry would fail too. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && !RETRYABLE_STATUSES.includes(this.status);
  }
}

/** For a response that is not from the API, such as the login page of a captive portal. */
export function createNonApiResponseError(url) {
  return new HttpRequestError('NETWORK_UNREACHABLE', `The response to ${url} is not from the API`);
}

export function convertAxiosError({code, message, config, response}) {
  if (!response) {
    const isTimeout = TIMEOUT_CODES.includes(code);
    return new HttpRequestError(isTimeout ? 'TIMEOUT' : 'NETWORK_UNREACHABLE', message);
  }
  const {status, data} = response;
  if (data?.error?.code && data.error.requestId) {
    return new HttpRequestError(data.error.code, data.error.message, {
      status,
      field: data.error.field,
    });
  }
  // The operator's reverse proxy can refuse a large body before the API sees it.
  if (status === 413) {
    return new HttpRequestError('PAYLOAD_TOO_LARGE', message, {status});
  }
  return createNonApiResponseError(config.url);
}
