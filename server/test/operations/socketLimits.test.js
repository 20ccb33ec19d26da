import {EventEmitter} from 'node:events';
import {expect, test} from 'vitest';
import {createSocketLimiter, SOCKET_LIMITS} from '../../src/realtime/createSocketLimiter.js';
import {createMember, createTeam} from '../support/factories.js';
import {createClientSocket, startSocketServer} from '../support/sockets.js';

/** Resolves to `connected`, or to the code of the refusal. */
function getOutcome(socket) {
  return new Promise(resolve => {
    socket.once('connect', () => resolve('connected'));
    socket.once('connect_error', error => resolve(error.data.code));
  });
}

async function openSockets(origin, member, socketCount) {
  const sockets = Array.from({length: socketCount}, () => createClientSocket(origin, member));
  return {sockets, outcomes: await Promise.all(sockets.map(getOutcome))};
}

test("refuses a member's concurrent sockets past the limit", async () => {
  const {admin} = await createTeam();

  const {outcomes} = await openSockets(await startSocketServer(), admin, SOCKET_LIMITS.member + 2);

  const refusals = outcomes.filter(outcome => outcome !== 'connected');
  expect(refusals).toEqual(['TOO_MANY_SOCKETS', 'TOO_MANY_SOCKETS']);
});

test("accepts a teammate's socket meanwhile", async () => {
  const {team, admin} = await createTeam();
  const origin = await startSocketServer();
  await openSockets(origin, admin, SOCKET_LIMITS.member);

  expect(await getOutcome(createClientSocket(origin, await createMember(team)))).toBe('connected');
});

test('accepts a socket again after another one has closed', async () => {
  const {admin} = await createTeam();
  const origin = await startSocketServer();
  const {sockets} = await openSockets(origin, admin, SOCKET_LIMITS.member);

  sockets[0].close();

  await expect.poll(() => getOutcome(createClientSocket(origin, admin))).toBe('connected');
});

test.each([
  ['team', {id: 'second', teamId: 'acme'}],
  ['process', {id: 'second', teamId: 'globex'}],
])("counts another member's socket against the limit per %s", (scope, secondMember) => {
  const reserveSocket = createSocketLimiter({...SOCKET_LIMITS, [scope]: 1});
  const connection = Object.assign(new EventEmitter(), {readyState: 'open'});
  reserveSocket({id: 'first', teamId: 'acme'}, connection);

  expect(reserveSocket(secondMember, connection)).toBe(false);
});
