import {beforeEach, expect, test} from 'vitest';
import {requestAnonymously, requestAs} from '../support/api.js';
import {createMember, createTeam, PASSWORD} from '../support/factories.js';
import {createToken, requestFeed} from '../support/feed.js';
import {markRestored} from '../support/restores.js';
import {findRowsContaining} from '../support/tables.js';

let team, admin, otherAdmin, token, secret;

const listTokens = async () => (await requestAs(otherAdmin).get('/api-tokens')).body.tokens;
const setRole = role =>
  requestAs(otherAdmin).patch(`/members/${admin.id}`).send({role}).expect(200);

async function expectRefusal(request) {
  expect((await request.expect(401)).body.error.code).toBe('API_TOKEN_INVALID');
}

beforeEach(async () => {
  ({team, admin} = await createTeam());
  otherAdmin = await createMember(team, {role: 'admin'});
  ({token, secret} = await createToken(admin));
});

test('lists a token without its secret', async () => {
  expect(await listTokens()).toEqual([
    {id: token.id, name: 'CRM', memberId: admin.id, createdAt: token.createdAt, lastUsedAt: null},
  ]);
});

test('stores no secret', async () => {
  await requestFeed(secret).expect(200);

  expect(await findRowsContaining([secret.slice(4)])).toEqual([]);
});

test('records the last use', async () => {
  await requestFeed(secret).expect(200);

  expect((await listTokens())[0].lastUsedAt).toEqual(expect.any(String));
});

test('refuses a blank name', async () => {
  const {body} = await requestAs(admin).post('/api-tokens').send({name: ' '}).expect(400);

  expect(body.error.field).toBe('name');
});

test('refuses an eleventh token', async () => {
  for (let count = 1; count < 10; count++) {
    await createToken(admin);
  }

  const {body} = await requestAs(admin).post('/api-tokens').send({name: 'CRM'}).expect(409);

  expect(body.error.code).toBe('LIMIT_EXCEEDED');
});

test('the feed refuses a request without a token', async () => {
  await expectRefusal(requestAnonymously().get('/feed'));
});

test("the feed refuses an admin's session", async () => {
  await expectRefusal(requestAs(admin).get('/feed'));
});

test('a token opens no other route', async () => {
  const {body} = await requestAs({accessToken: secret}).get('/team').expect(401);

  expect(body.error.code).toBe('ACCESS_TOKEN_INVALID');
});

test.each([
  ['any admin revokes it', () => requestAs(otherAdmin).delete(`/api-tokens/${token.id}`)],
  ['its admin is demoted', () => setRole('member')],
  ['its admin is demoted and promoted again', () => setRole('member').then(() => setRole('admin'))],
  ['its admin is removed', () => requestAs(otherAdmin).delete(`/members/${admin.id}`)],
  [
    "its admin's account is deleted",
    () => requestAs(admin).post('/account/deletion').send({password: PASSWORD, scope: 'account'}),
  ],
  ['a backup is restored', () => markRestored(team, [])],
])('a token ends when %s', async (_name, endToken) => {
  await endToken();

  await expectRefusal(requestFeed(secret));
});

test("a demotion leaves another admin's token", async () => {
  const other = await createToken(otherAdmin);

  await setRole('member');

  expect((await requestFeed(other.secret)).status).toBe(200);
});

test("a token's 61st request of a minute is told when to retry", async () => {
  await Promise.all(Array.from({length: 60}, () => requestFeed(secret).expect(200)));

  const {body, headers} = await requestFeed(secret).expect(429);

  expect(body.error.code).toBe('RATE_LIMITED');
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
});
