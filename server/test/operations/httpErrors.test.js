import {LIMITS} from '@fairjot/domain';
import {expect, test} from 'vitest';
import {requestAnonymously, requestAs} from '../support/api.js';
import {createTeam} from '../support/factories.js';

test('reports a body that is not JSON', async () => {
  const response = await requestAnonymously().post('/auth/login').type('json').send('{"email":');

  expect(response.body.error).toEqual({
    code: 'VALIDATION_FAILED',
    message: 'Request body is not valid JSON',
    requestId: response.get('X-Request-Id'),
  });
});

test.each([
  ['no body', undefined],
  ['an array', []],
  ['a form', 'email=alex'],
])('reports %s where an object is required', async (_description, requestBody) => {
  const {admin} = await createTeam();

  const {body} = await requestAs(admin).patch('/account').send(requestBody);

  expect(body.error.code).toBe('VALIDATION_FAILED');
});

test('rejects a body above the size limit', async () => {
  const {admin} = await createTeam();

  const {body} = await requestAs(admin)
    .patch('/team')
    .send({name: 'x'.repeat(LIMITS.syncBodyBytes)});

  expect(body.error.code).toBe('PAYLOAD_TOO_LARGE');
});

test('names a path parameter that is not a UUID', async () => {
  const {admin} = await createTeam();

  const {body} = await requestAs(admin).delete('/members/42');

  expect(body.error).toMatchObject({code: 'VALIDATION_FAILED', field: 'id'});
});

test('reports an unknown route', async () => {
  const {admin} = await createTeam();

  const {body} = await requestAs(admin).get('/unknown');

  expect(body.error.code).toBe('NOT_FOUND');
});
