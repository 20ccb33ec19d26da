import {FORMAT_VERSION} from '@fairjot/domain';
import supertest from 'supertest';
import {createApp} from '../../src/app.js';
import {config} from '../../src/config/index.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const DEFAULT_QUERY = {formatVersion: FORMAT_VERSION};

// A response that does not match openapi.yaml becomes a 500.
export const app = createApp({validateResponses: true});

/** Returns supertest's request methods, with paths relative to /api/v1. */
function createClient(headers, query) {
  return Object.fromEntries(
    METHODS.map(method => [
      method,
      path => supertest(app)[method](`/api/v1${path}`).set(headers).query(query),
    ]),
  );
}

export function requestAnonymously(query = DEFAULT_QUERY) {
  return createClient({}, query);
}

export function requestAs({accessToken}, query = DEFAULT_QUERY) {
  return createClient({Authorization: `Bearer ${accessToken}`, 'Team-Revision': '*'}, query);
}

/** Requests an absolute URL that the server issued, such as a signed media URL. */
export function requestPublicUrl(url, method = 'get') {
  return supertest(app)[method](url.replace(config.publicUrl, ''));
}
