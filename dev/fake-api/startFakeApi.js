import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {bundle, createConfig} from '@redocly/openapi-core';
import express from 'express';
import {middleware as createValidator} from 'express-openapi-validator';
import {createFakeState} from './createFakeState.js';
import {createRouter, sendError} from './createRouter.js';

const BASE_PATH = '/api/v1';
const OPENAPI_PATH = 'server/openapi.yaml';

const DEFAULT_SWITCHES = {
  /** Waits this long before each answer. */
  delayMs: 0,
  /** Drops each connection before handling its request. */
  isOffline: false,
  /** Handles each request, and then drops the connection instead of answering. */
  isLosingResponses: false,
  /** Answers each request with 200 and a login page. */
  isCaptivePortal: false,
  /** Answers each request with this status, such as 401 or 500. */
  errorStatus: null,
  /** Answers as a reverse proxy whose API is down. */
  isBadGateway: false,
  /** Answers each request with this error object and status 400, as a server of another version. */
  formatError: null,
  /** Limits the switches to the requests whose path starts with this. */
  path: '/',
};

function createSwitchMiddleware(fake) {
  return async (request, response, next) => {
    fake.requests.push(`${request.method} ${request.path}`);
    const switches = request.path.startsWith(fake.switches.path) ? fake.switches : DEFAULT_SWITCHES;
    if (switches.delayMs > 0) {
      await sleep(switches.delayMs);
    }
    if (switches.isOffline) {
      return request.socket.destroy();
    }
    if (switches.isCaptivePortal) {
      return response.type('html').send('<h1>Sign in to the hall Wi-Fi</h1>');
    }
    if (switches.isBadGateway) {
      return response.status(502).type('html').send('<h1>Bad Gateway</h1>');
    }
    if (switches.formatError) {
      return response.status(400).json({error: {...switches.formatError, requestId: randomUUID()}});
    }
    if (switches.errorStatus) {
      const code = switches.errorStatus === 401 ? 'SESSION_EXPIRED' : 'INTERNAL_ERROR';
      return sendError(response, switches.errorStatus, code);
    }
    if (switches.isLosingResponses) {
      response.end = () => request.socket.destroy();
    }
    return next();
  };
}

/**
 * Starts an in-memory fake of the API on a free loopback port. Requests and responses are
 * checked against the OpenAPI file, and each mismatch is added to `contractErrors`.
 * Run it from the repository's root.
 */
export async function startFakeApi() {
  const fake = {
    reset() {
      fake.state = createFakeState();
      fake.switches = {...DEFAULT_SWITCHES};
      fake.memberIdsByAccessToken = new Map();
      fake.requests = [];
      fake.contractErrors = [];
    },
    /** Replaces the current switches. Without an argument it turns all of them off. */
    setSwitches(switches) {
      fake.switches = {...DEFAULT_SWITCHES, ...switches};
    },
    issueTokens(memberId) {
      const accessToken = randomUUID();
      fake.memberIdsByAccessToken.set(accessToken, memberId);
      return {accessToken, refreshToken: memberId};
    },
    expireAccessTokens: () => fake.memberIdsByAccessToken.clear(),
  };
  fake.reset();

  // The validator's own loader uses a dynamic import, which Jest does not support.
  const {bundle: contract} = await bundle({ref: OPENAPI_PATH, config: await createConfig({})});

  const app = express();
  app.use(BASE_PATH, createSwitchMiddleware(fake), express.json({limit: '4mb'}));
  app.use(
    createValidator({
      apiSpec: contract.parsed,
      validateRequests: {allowUnknownQueryParameters: true},
      validateResponses: true,
    }),
  );
  app.use(BASE_PATH, createRouter(fake));
  app.use((error, request, response, _next) => {
    fake.contractErrors.push(`${request.method} ${request.path}: ${error.message}`);
    sendError(response, error.status ?? 500, 'VALIDATION_FAILED');
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(fake, {
    apiUrl: `http://127.0.0.1:${server.address().port}${BASE_PATH}`,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  });
}
