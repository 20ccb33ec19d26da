import {FORMAT_VERSION} from '@fairjot/domain';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {listOperations} from '../access/operations.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';

// An app of format version 1 sends no formatVersion.
const VERSION_1_QUERY = {};
const SIGN_IN_PATHS = [
  '/auth/register',
  '/auth/login',
  '/auth/password-reset',
  '/auth/password-reset/confirm',
];

// Integrations call the feed with an API token and without a formatVersion.
const APP_OPERATIONS = listOperations().filter(({access}) => !['public', 'token'].includes(access));

test.each(APP_OPERATIONS)(
  '$route refuses an app of version 1 with status 401',
  async ({method, pathTemplate}) => {
    const {admin} = await createTeam();
    const path = pathTemplate.replace(/\{\w+\}/g, randomUUID());

    const {body} = await requestAs(admin, VERSION_1_QUERY)[method](path).expect(401);

    expect(body.error.code).toBe('APP_OUTDATED');
  },
);

test.each(SIGN_IN_PATHS)('%s refuses an app of version 1', async path => {
  const {body} = await requestAnonymously(VERSION_1_QUERY).post(path).send({});

  expect(body.error.code).toBe('APP_OUTDATED');
});

test('tells a newer app that the server is outdated', async () => {
  const {admin} = await createTeam();

  const {body} = await requestAs(admin, {formatVersion: FORMAT_VERSION + 1}).get('/team');

  expect(body.error.code).toBe('SERVER_OUTDATED');
});

test('lets an app of version 1 keep its session', async () => {
  const {refreshToken} = (await createTeam()).admin;

  const {status} = await requestAnonymously(VERSION_1_QUERY)
    .post('/auth/refresh')
    .send({refreshToken});

  expect(status).toBe(200);
});

test('tells an app of version 1 that its member was removed', async () => {
  const {team, admin} = await createTeam();
  const member = await createMember(team);
  await requestAs(admin).delete(`/members/${member.id}`).expect(200);

  const {body} = await requestAs(member, VERSION_1_QUERY).get('/team');

  expect(body.error.code).toBe('MEMBER_REMOVED');
});
