import {FORMAT_VERSION} from '@fairjot/domain';
import axios from 'axios';
import {HttpRequestError} from './HttpRequestError';
import {getApiUrl, parseServerOrigin} from './serverAddress';

const CHECK_TIMEOUT_MS = 15_000;

const isHttps = url => url.startsWith('https:');

function getErrorCode({status, data, request}, origin) {
  // A redirect passes a GET, but loses a POST's body or takes the password to a host not shown.
  if (request.responseURL && parseServerOrigin(request.responseURL) !== origin) {
    return 'NOT_A_FAIRJOT_SERVER';
  }
  if (data?.product === 'fairjot') {
    return data.formatVersion === FORMAT_VERSION ? null : 'APP_OUTDATED';
  }
  // The only older format is version 1, whose server lacks the route and asks for a session.
  if (data?.error?.code === 'ACCESS_TOKEN_INVALID') {
    return 'SERVER_OUTDATED';
  }
  return status >= 500 ? 'SERVER_UNAVAILABLE' : 'NOT_A_FAIRJOT_SERVER';
}

/**
 * Rejects with an `HttpRequestError` unless a Fairjot server of this app's format answers at
 * `origin`. Plain HTTP needs a `builtInApiUrl` with plain HTTP, which no release build has.
 */
export async function checkServer(origin, {builtInApiUrl, signal}) {
  if (!isHttps(origin) && isHttps(builtInApiUrl)) {
    throw new HttpRequestError('HTTPS_REQUIRED', `origin ${origin} does not use HTTPS`);
  }
  const url = `${getApiUrl(origin)}/server`;
  const response = await axios
    .get(url, {timeout: CHECK_TIMEOUT_MS, validateStatus: () => true, signal})
    .catch(error => {
      throw new HttpRequestError('SERVER_NOT_REACHED', error.message);
    });
  const code = getErrorCode(response, origin);
  if (code) {
    throw new HttpRequestError(code, `GET ${url} answered with status ${response.status}`);
  }
}
