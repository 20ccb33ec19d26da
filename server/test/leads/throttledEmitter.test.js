import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {
  createThrottledEmitter,
  INTERVAL_MS_PER_SOCKET,
} from '../../src/realtime/createThrottledEmitter.js';

const SOCKET_COUNT = 50;
const INTERVAL_MS = SOCKET_COUNT * INTERVAL_MS_PER_SOCKET;

let emit, notify;

beforeEach(() => {
  vi.useFakeTimers();
  emit = vi.fn();
  const rooms = new Map([['team', {size: SOCKET_COUNT}]]);
  const emitToRoom = createThrottledEmitter({to: () => ({emit}), sockets: {adapter: {rooms}}});
  notify = eventId => emitToRoom('team', 'leadsChanged', {eventId});
});

afterEach(() => {
  vi.useRealTimers();
});

test('emits a single notification at once, and only once', () => {
  notify('a');

  expect(emit).toHaveBeenCalledWith('leadsChanged', {eventId: 'a'});
  vi.runAllTimers();
  expect(emit).toHaveBeenCalledTimes(1);
});

test('combines the notifications within an interval into one at its end', () => {
  ['a', 'a', 'a'].forEach(notify);

  vi.advanceTimersByTime(INTERVAL_MS - 1);
  expect(emit).toHaveBeenCalledTimes(1);
  vi.runAllTimers();
  expect(emit).toHaveBeenCalledTimes(2);
});

test("does not hold back another event's notification", () => {
  ['a', 'b'].forEach(notify);

  expect(emit).toHaveBeenLastCalledWith('leadsChanged', {eventId: 'b'});
});
