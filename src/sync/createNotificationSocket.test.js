import {EventEmitter} from 'node:events';
import {io} from 'socket.io-client';
import {createNotificationSocket} from './createNotificationSocket';

jest.mock('socket.io-client');

beforeAll(() => jest.useFakeTimers());

test.each([
  ['waits after the socket limit', 'TOO_MANY_SOCKETS', 10_000, 0],
  ['asks again 5 minutes after the socket limit', 'TOO_MANY_SOCKETS', 300_000, 1],
  ['asks again at once after an expired token', 'ACCESS_TOKEN_INVALID', 0, 1],
])('%s', (_behavior, code, elapsedMs, expectedConnectCount) => {
  const socket = Object.assign(new EventEmitter(), {active: false, connect: jest.fn()});
  io.mockReturnValue(socket);
  const {ensureConnected} = createNotificationSocket({
    apiUrl: 'https://api.fairjot.example/api/v1',
    handlers: {onConnect: jest.fn(), onTeamChanged: jest.fn()},
  });
  socket.emit('connect_error', {data: {code}});

  jest.advanceTimersByTime(elapsedMs);
  ensureConnected();

  expect(socket.connect).toHaveBeenCalledTimes(expectedConnectCount);
});
