import axios, {AxiosError} from 'axios';

/**
 * Replaces the transport of every API client that is created afterwards. A request without a
 * matching `respondTo` fails as it does without a network.
 */
export function mockHttp() {
  const routes = [];
  const requests = [];

  axios.defaults.adapter = async config => {
    const request = {
      method: config.method.toUpperCase(),
      baseUrl: config.baseURL,
      url: config.url,
      params: config.params,
      headers: config.headers,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const route = routes.findLast(
      ({method, url}) => method === request.method && request.url.startsWith(url),
    );
    if (!route) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {status = 200, data, headers = {}, responseURL} = await route.createResponse(request);
    const response = {status, data, headers, config, request: {responseURL}};
    if (!config.validateStatus(status)) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  return {
    requests,
    /**
     * `url` is a prefix. `response` is `{status?, data, headers?, responseURL?}` or a function of
     * the request.
     */
    respondTo(method, url, response) {
      const createResponse = typeof response === 'function' ? response : () => response;
      routes.push({method, url, createResponse});
    },
  };
}

export function buildErrorResponse(status, code, field) {
  return {status, data: {error: {code, message: code, field, requestId: 'test'}}};
}
