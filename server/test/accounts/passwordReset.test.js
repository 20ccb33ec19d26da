import {expect, test} from 'vitest';
import {taskList} from '../../src/jobs/accounts.js';
import {PasswordReset} from '../../src/models/index.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {createEmail, createMember, createTeam} from '../support/factories.js';
import {listQueuedJobs, runQueuedJobs} from '../support/jobs.js';
import {smtpListener} from '../support/smtp.js';

const NEW_PASSWORD = 'a different password';

function requestReset(email, language = 'en') {
  return requestAnonymously().post('/auth/password-reset').send({email, language});
}

async function receiveCode(email, language) {
  await requestReset(email, language).expect(204);
  await runQueuedJobs(taskList);
  return smtpListener.messages.at(-1).text.match(/\d{6}/)[0];
}

function confirmReset(email, code) {
  return requestAnonymously()
    .post('/auth/password-reset/confirm')
    .send({email, code, password: NEW_PASSWORD});
}

test('sets a new password with the mailed code', async () => {
  const {admin} = await createTeam();

  await confirmReset(admin.email, await receiveCode(admin.email)).expect(200);

  const {body} = await requestAnonymously()
    .post('/auth/login')
    .send({email: admin.email, password: NEW_PASSWORD});
  expect(body.memberId).toBe(admin.id);
});

test.each([
  ['en', 'Your Fairjot code'],
  ['de', 'Ihr Fairjot-Code'],
])('writes the mail in language %s', async (language, subject) => {
  const {admin} = await createTeam();

  await receiveCode(admin.email, language);

  expect(smtpListener.messages).toMatchObject([{subject, to: {text: admin.email}}]);
});

test('accepts a code that is pasted with spaces', async () => {
  const {admin} = await createTeam();
  const code = await receiveCode(admin.email);

  const response = await confirmReset(admin.email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(response.status).toBe(200);
});

test('accepts a request for an unknown address without sending a mail', async () => {
  await requestReset(createEmail()).expect(204);
  await runQueuedJobs(taskList);

  expect(smtpListener.messages).toEqual([]);
});

test('ends the existing sessions', async () => {
  const {admin} = await createTeam();

  await confirmReset(admin.email, await receiveCode(admin.email));

  const {body} = await requestAnonymously()
    .post('/auth/refresh')
    .send({refreshToken: admin.refreshToken});
  expect(body.error.code).toBe('SESSION_EXPIRED');
});

test('rejects a code that was already used', async () => {
  const {admin} = await createTeam();
  const code = await receiveCode(admin.email);
  await confirmReset(admin.email, code);

  const {body} = await confirmReset(admin.email, code);

  expect(body.error).toMatchObject({code: 'RESET_CODE_INVALID', field: 'code'});
});

test('rejects an expired code', async () => {
  const {admin} = await createTeam();
  const code = await receiveCode(admin.email);
  await PasswordReset.update({expiresAt: new Date(0)}, {where: {memberId: admin.id}});

  const {body} = await confirmReset(admin.email, code);

  expect(body.error.code).toBe('RESET_CODE_INVALID');
});

test('rejects a code that was mailed to another account', async () => {
  const {admin} = await createTeam();
  const code = await receiveCode(admin.email);

  const {body} = await confirmReset(createEmail(), code);

  expect(body.error.code).toBe('RESET_CODE_INVALID');
});

test('rejects the correct code after ten incorrect ones', async () => {
  const {admin} = await createTeam();
  const code = await receiveCode(admin.email);
  await Promise.all(Array.from({length: 10}, () => confirmReset(admin.email, '1').expect(400)));

  const {body} = await confirmReset(admin.email, code);

  expect(body.error.code).toBe('RATE_LIMITED');
});

test('says that the lock after ten incorrect codes lasts 24 hours', async () => {
  const email = createEmail();
  await Promise.all(Array.from({length: 10}, () => confirmReset(email, '1').expect(400)));

  const response = await confirmReset(email, '1');

  expect(Math.ceil(response.get('Retry-After') / 3600)).toBe(24);
});

test('lifts the sign-in lock', async () => {
  const {admin} = await createTeam();
  const logIn = password =>
    requestAnonymously().post('/auth/login').send({email: admin.email, password});
  await Promise.all(Array.from({length: 10}, () => logIn('incorrect')));
  await logIn('incorrect').expect(429);

  await confirmReset(admin.email, await receiveCode(admin.email)).expect(200);

  expect((await logIn(NEW_PASSWORD)).status).toBe(200);
});

test('confirms the address', async () => {
  const member = await createMember((await createTeam()).team, {isEmailConfirmed: false});

  const {body: tokens} = await confirmReset(member.email, await receiveCode(member.email));

  expect((await requestAs(tokens).get('/team')).body.members[1].isEmailConfirmed).toBe(true);
});

test('limits the requests for one address to five an hour', async () => {
  const email = createEmail();
  await Promise.all(Array.from({length: 5}, () => requestReset(email).expect(204)));

  const response = await requestReset(email);

  expect(response.status).toBe(429);
});

test('limits the requests from one IP address to 100 a day', async () => {
  const requestForNewAddress = () =>
    requestReset(createEmail()).set('X-Forwarded-For', '192.0.2.1');
  await Promise.all(Array.from({length: 100}, () => requestForNewAddress().expect(204)));

  expect((await requestForNewAddress()).status).toBe(429);
});

test('keeps the address out of the job error when SMTP refuses the mail', async () => {
  const {admin} = await createTeam();
  smtpListener.onRecipient = address => {
    throw Object.assign(new Error(`${address} is greylisted`), {responseCode: 451});
  };

  await requestReset(admin.email);
  await runQueuedJobs(taskList);

  expect(await listQueuedJobs()).toMatchObject([{last_error: 'SMTP failed with code 451'}]);
});
