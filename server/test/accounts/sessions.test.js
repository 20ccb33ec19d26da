import {describe, expect, test} from 'vitest';
import {requestAnonymously, requestAs} from '../support/api.js';
import {advanceClock, MINUTE_MS} from '../support/clock.js';
import {createEmail, createMember, createTeam, PASSWORD} from '../support/factories.js';
import {findRowsContaining} from '../support/tables.js';

function logIn(email, password = PASSWORD, ipAddress = '192.0.2.1') {
  return requestAnonymously()
    .post('/auth/login')
    .set('X-Forwarded-For', ipAddress)
    .send({email, password});
}

function postRefresh({refreshToken}) {
  return requestAnonymously().post('/auth/refresh').send({refreshToken});
}

function failLogins(email, attemptCount) {
  return Promise.all(Array.from({length: attemptCount}, () => logIn(email, 'incorrect')));
}

describe('login', () => {
  test('accepts the address in another letter case', async () => {
    const {admin} = await createTeam();

    const {body} = await logIn(` ${admin.email.toUpperCase()} `);

    expect(body.memberId).toBe(admin.id);
  });

  test('answers an incorrect password like an unknown address', async () => {
    const {admin} = await createTeam();

    const responses = [await logIn(admin.email, 'incorrect'), await logIn(createEmail())];

    expect(responses).toMatchObject(
      Array(2).fill({status: 401, body: {error: {code: 'INVALID_CREDENTIALS'}}}),
    );
  });

  test('checks only ten of many simultaneous incorrect passwords', async () => {
    const {admin} = await createTeam();

    const responses = await failLogins(admin.email, 15);

    expect(responses.filter(response => response.status === 401)).toHaveLength(10);
  });

  test('says when to retry after ten failures', async () => {
    const {admin} = await createTeam();
    await failLogins(admin.email, 10);

    const response = await logIn(admin.email).expect(429);

    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('lifts the limit after 15 minutes', async () => {
    const {admin} = await createTeam();
    await failLogins(admin.email, 11);

    advanceClock(15 * MINUTE_MS);

    expect((await logIn(admin.email)).status).toBe(200);
  });

  test("does not count a colleague's failures from the same IP address", async () => {
    const {team, admin} = await createTeam();

    await failLogins((await createMember(team)).email, 11);

    expect((await logIn(admin.email)).status).toBe(200);
  });

  test('accepts 25 simultaneous correct logins', async () => {
    const {admin} = await createTeam();

    const responses = await Promise.all(Array.from({length: 25}, () => logIn(admin.email)));

    expect(responses.map(response => response.status)).toEqual(Array(25).fill(200));
  });

  test('does not let one locked IP address lock the account for others', async () => {
    const {admin} = await createTeam();

    await failLogins(admin.email, 105);

    expect((await logIn(admin.email, PASSWORD, '192.0.2.2')).status).toBe(200);
  });
});

describe('tokens', () => {
  test('expires an access token after 15 minutes', async () => {
    const {admin} = await createTeam();

    advanceClock(15 * MINUTE_MS);

    expect((await requestAs(admin).get('/team')).body.error.code).toBe('ACCESS_TOKEN_INVALID');
  });

  test('issues a working access token on refresh', async () => {
    const {admin} = await createTeam();
    advanceClock(60 * MINUTE_MS);

    const {body: tokens} = await postRefresh(admin);

    expect((await requestAs(tokens).get('/team')).status).toBe(200);
  });

  test('repeats the refresh token when a response was lost', async () => {
    const {admin} = await createTeam();
    const {body: lostTokens} = await postRefresh(admin).expect(200);

    const {body: tokens} = await postRefresh(admin);

    expect(tokens.refreshToken).toBe(lostTokens.refreshToken);
  });

  test('keeps the session through four simultaneous refreshes', async () => {
    const {admin} = await createTeam();

    const responses = await Promise.all(
      Array.from({length: 4}, () => postRefresh(admin).expect(200)),
    );

    expect((await postRefresh(responses[0].body)).status).toBe(200);
  });

  test('rejects a refresh token once its successor was used', async () => {
    const {admin} = await createTeam();
    await postRefresh((await postRefresh(admin)).body);

    expect((await postRefresh(admin)).body.error.code).toBe('SESSION_EXPIRED');
  });

  test('expires a session after 90 days without use', async () => {
    const {admin} = await createTeam();

    advanceClock(91 * 24 * 60 * MINUTE_MS);

    expect((await postRefresh(admin)).body.error.code).toBe('SESSION_EXPIRED');
  });

  test('stores no refresh token in plain text', async () => {
    const {admin} = await createTeam();

    const {body: tokens} = await postRefresh(admin);

    expect(await findRowsContaining([admin.refreshToken, tokens.refreshToken])).toEqual([]);
  });

  test('rejects the access token at once after sign-out', async () => {
    const {admin} = await createTeam();

    await requestAnonymously()
      .post('/auth/logout')
      .send({refreshToken: admin.refreshToken})
      .expect(204);

    expect((await requestAs(admin).get('/team')).body.error.code).toBe('SESSION_EXPIRED');
  });
});
