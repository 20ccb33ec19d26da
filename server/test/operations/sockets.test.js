import {expect, test} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {NOTIFICATION_CHANNEL, notifyTeam} from '../../src/services/notifications.js';
import {createSession} from '../../src/services/sessions.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {createMember, createTeam, PASSWORD} from '../support/factories.js';
import {createClientSocket, startSocketServer} from '../support/sockets.js';

// Each socket gets its own server, which learns of changes only through PostgreSQL.
async function openSocket(member) {
  return createClientSocket(await startSocketServer(), member);
}

function waitForEvent(socket, event) {
  return new Promise(resolve => socket.once(event, resolve));
}

async function connectSocket(member) {
  const socket = await openSocket(member);
  await waitForEvent(socket, 'connect');
  return socket;
}

test('notifies members on every server of a configuration change', async () => {
  const {team, admin} = await createTeam();
  const sockets = [await connectSocket(admin), await connectSocket(await createMember(team))];
  const eventPromises = sockets.map(socket => waitForEvent(socket, 'teamChanged'));

  await requestAs(admin).patch('/team').send({name: 'Acme AG'});

  expect(await Promise.all(eventPromises)).toEqual([{}, {}]);
});

test("does not deliver another team's notification", async () => {
  const {team, admin, event} = await createTeam();
  const otherTeam = await createTeam();
  const firstPayloadPromise = waitForEvent(await connectSocket(admin), 'leadsChanged');

  await notifyTeam(otherTeam.team.id, 'leadsChanged', {eventId: otherTeam.event.id});
  await notifyTeam(team.id, 'leadsChanged', {eventId: event.id});

  expect(await firstPayloadPromise).toEqual({eventId: event.id});
});

test('drops the notification of a transaction that rolls back', async () => {
  const {team, admin} = await createTeam();
  const firstPayloadPromise = waitForEvent(await connectSocket(admin), 'leadsChanged');

  const transaction = await sequelize.transaction();
  await notifyTeam(team.id, 'leadsChanged', {eventId: 'rolled back'}, {transaction});
  await transaction.rollback();
  await notifyTeam(team.id, 'leadsChanged', {eventId: 'committed'});

  expect(await firstPayloadPromise).toEqual({eventId: 'committed'});
});

test.each([undefined, 'invalid', {}])('refuses the access token %j', async accessToken => {
  const error = await waitForEvent(await openSocket({accessToken}), 'connect_error');

  expect(error.data).toEqual({code: 'ACCESS_TOKEN_INVALID'});
});

test('refuses a removed member', async () => {
  const {team} = await createTeam();
  const member = await createMember(team, {active: false});

  const error = await waitForEvent(await openSocket(member), 'connect_error');

  expect(error.data).toEqual({code: 'MEMBER_REMOVED'});
});

test.each([
  ['removal', ({admin, member}) => requestAs(admin).delete(`/members/${member.id}`)],
  [
    'sign-out',
    ({member}) =>
      requestAnonymously().post('/auth/logout').send({refreshToken: member.refreshToken}),
  ],
  [
    'account deletion',
    ({member}) =>
      requestAs(member).post('/account/deletion').send({password: PASSWORD, scope: 'account'}),
  ],
])('disconnects a socket on %s', async (_description, endAccess) => {
  const {team, admin} = await createTeam();
  const member = await createMember(team);
  const reasonPromise = waitForEvent(await connectSocket(member), 'disconnect');

  await endAccess({admin, member});

  expect(await reasonPromise).toBe('io server disconnect');
});

test('disconnects only the other sessions on a password change', async () => {
  const {team, admin} = await createTeam();
  const ownEventPromise = waitForEvent(await connectSocket(admin), 'teamChanged');
  const reasonPromise = waitForEvent(
    await connectSocket(await createSession(admin.id)),
    'disconnect',
  );

  await requestAs(admin)
    .post('/account/password')
    .send({currentPassword: PASSWORD, newPassword: 'a different password'});
  await notifyTeam(team.id, 'teamChanged', {});

  expect([await reasonPromise, await ownEventPromise]).toEqual(['io server disconnect', {}]);
});

test('delivers notifications again after the LISTEN connection was dropped', async () => {
  const {team, admin} = await createTeam();
  const socket = await connectSocket(admin);
  const reconnectPromise = waitForEvent(socket, 'connect');
  const eventPromise = waitForEvent(socket, 'teamChanged');

  await sequelize.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    {bind: [NOTIFICATION_CHANNEL]},
  );
  await reconnectPromise;
  await notifyTeam(team.id, 'teamChanged', {});

  expect(await eventPromise).toEqual({});
});
