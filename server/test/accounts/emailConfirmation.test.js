import {beforeEach, describe, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/accounts.js';
import {countAttempt, limiters} from '../../src/services/rateLimits.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {advanceClock, MINUTE_MS} from '../support/clock.js';
import {createEmail, createMember, createTeam, PASSWORD} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {smtpListener} from '../support/smtp.js';
import {findRowsContaining} from '../support/tables.js';

let team, admin, member;

beforeEach(async () => {
  ({team, admin} = await createTeam({name: 'Marker Team'}));
  member = await createMember(team, {isEmailConfirmed: false, displayName: 'Marker Name'});
});

function requestCode(values, caller = member) {
  return requestAs(caller)
    .post('/account/email')
    .send({email: caller.email, language: 'en', ...values});
}

async function receiveCode(values) {
  await requestCode(values).expect(204);
  await runQueuedJobs(taskList);
  return smtpListener.messages.at(-1).text.match(/\d{6}/)[0];
}

function confirmCode(code) {
  return requestAs(member).post('/account/email/confirm').send({code});
}

function logIn(email) {
  return requestAnonymously().post('/auth/login').send({email, password: PASSWORD});
}

test('confirms the address with the mailed code', async () => {
  const {body} = await confirmCode(await receiveCode());

  expect(body.members[1]).toMatchObject({email: member.email, isEmailConfirmed: true});
});

test.each([
  ['en', 'confirm your email address'],
  ['de', 'E-Mail-Adresse zu bestätigen'],
])('writes the mail in language %s', async (language, text) => {
  await receiveCode({language});

  expect(smtpListener.messages.at(-1).text).toContain(text);
});

test('puts no name that a user typed into the mail', async () => {
  await receiveCode();

  expect(JSON.stringify(smtpListener.messages)).not.toContain('Marker');
});

test('accepts a repeated confirmation after a lost response', async () => {
  const code = await receiveCode({email: createEmail(), password: PASSWORD});
  await confirmCode(code).expect(200);

  expect((await confirmCode(code)).status).toBe(200);
});

test('rejects a code after 30 minutes', async () => {
  const code = await receiveCode();

  advanceClock(31 * MINUTE_MS);
  Object.assign(member, (await logIn(member.email)).body);

  expect((await confirmCode(code)).body.error.code).toBe('CONFIRMATION_CODE_INVALID');
});

test('rejects the correct code after ten incorrect ones', async () => {
  const code = await receiveCode();
  await Promise.all(Array.from({length: 10}, () => confirmCode('1').expect(400)));

  expect((await confirmCode(code)).body.error.code).toBe('RATE_LIMITED');
});

describe('correcting the address', () => {
  test('signs in with the new address once it is confirmed', async () => {
    const email = createEmail();

    await confirmCode(await receiveCode({email, password: PASSWORD})).expect(200);

    expect((await logIn(email)).body.memberId).toBe(member.id);
  });

  test('keeps the old address until then', async () => {
    await receiveCode({email: createEmail(), password: PASSWORD});

    expect((await logIn(member.email)).status).toBe(200);
  });

  test('leaves the old address in no team that removed the member', async () => {
    await createMember((await createTeam()).team, {email: member.email, active: false});

    await confirmCode(await receiveCode({email: createEmail(), password: PASSWORD})).expect(200);

    expect(await findRowsContaining([member.email])).toEqual([]);
  });

  test('needs the password', async () => {
    const {body} = await requestCode({email: createEmail()});

    expect(body.error.code).toBe('WRONG_PASSWORD');
  });

  test('rejects the code that was mailed to an earlier address', async () => {
    const code = await receiveCode();

    await requestCode({email: createEmail(), password: PASSWORD}).expect(204);

    expect((await confirmCode(code)).body.error.code).toBe('CONFIRMATION_CODE_INVALID');
  });

  test("rejects another account's address", async () => {
    const {body} = await requestCode({email: admin.email, password: PASSWORD});

    expect(body.error).toMatchObject({code: 'EMAIL_TAKEN', field: 'email'});
  });

  test('rejects an address that was registered after the code was sent', async () => {
    const email = createEmail();
    const code = await receiveCode({email, password: PASSWORD});
    await createMember(team, {email});

    expect((await confirmCode(code)).body.error.code).toBe('EMAIL_TAKEN');
  });
});

describe('the limit on these mails', () => {
  test('is five an hour per member', async () => {
    const requestForNewAddress = () => requestCode({email: createEmail(), password: PASSWORD});
    await Promise.all(Array.from({length: 5}, () => requestForNewAddress().expect(204)));

    expect((await requestForNewAddress()).status).toBe(429);
  });

  test('is five an hour per recipient', async () => {
    const values = {email: createEmail(), password: PASSWORD};
    await Promise.all(Array.from({length: 5}, () => requestCode(values).expect(204)));

    expect((await requestCode(values, admin)).status).toBe(429);
  });

  test('is 100 a day per team', async () => {
    await Promise.all(
      Array.from({length: 99}, () => countAttempt(limiters.confirmationMailsByTeam, team.id)),
    );
    await requestCode({}, admin).expect(204);

    expect((await requestCode()).status).toBe(429);
  });
});
