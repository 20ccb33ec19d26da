import {buildErrorResponse, mockHttp} from '../app/testing/mockHttp';
import {checkServer} from './checkServer';

const ORIGIN = 'https://leads.acme.example';
const RELEASE_OPTIONS = {builtInApiUrl: 'https://fairjot.example/api/v1'};
const SERVER_IDENTITY = {product: 'fairjot', formatVersion: 2};

function checkWithResponse(response) {
  mockHttp().respondTo('GET', `${ORIGIN}/api/v1/server`, response);
  return checkServer(ORIGIN, RELEASE_OPTIONS);
}

test('accepts a Fairjot server of the same format', async () => {
  const check = checkWithResponse({data: SERVER_IDENTITY, responseURL: `${ORIGIN}/api/v1/server`});

  await expect(check).resolves.toBeUndefined();
});

test.each([
  ['a website', 'NOT_A_FAIRJOT_SERVER', {data: '<h1>Acme</h1>'}],
  ['another API', 'NOT_A_FAIRJOT_SERVER', {data: {status: 'ok'}}],
  ['a missing page', 'NOT_A_FAIRJOT_SERVER', {status: 404, data: 'Not found'}],
  [
    'a redirect to another host',
    'NOT_A_FAIRJOT_SERVER',
    {data: SERVER_IDENTITY, responseURL: 'https://other.example/api/v1/server'},
  ],
  ['a proxy without its API', 'SERVER_UNAVAILABLE', {status: 502, data: 'Bad Gateway'}],
  ['format version 1', 'SERVER_OUTDATED', buildErrorResponse(401, 'ACCESS_TOKEN_INVALID')],
  ['a later format', 'APP_OUTDATED', {data: {product: 'fairjot', formatVersion: 3}}],
])('refuses %s with %s', async (_description, code, response) => {
  await expect(checkWithResponse(response)).rejects.toMatchObject({code});
});

test('reports a server that does not answer', async () => {
  mockHttp();

  await expect(checkServer(ORIGIN, RELEASE_OPTIONS)).rejects.toMatchObject({
    code: 'SERVER_NOT_REACHED',
  });
});

test('refuses plain HTTP in a release build without a request', async () => {
  const http = mockHttp();

  const check = checkServer('http://leads.acme.example', RELEASE_OPTIONS);

  await expect(check).rejects.toMatchObject({code: 'HTTPS_REQUIRED'});
  expect(http.requests).toEqual([]);
});
