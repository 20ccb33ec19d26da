// Every device answers a notification with a request. Spacing equal notifications by the size of
// the room bounds that load at 500 requests a second, however often the team saves.
export const INTERVAL_MS_PER_SOCKET = 2;
// A process that cannot keep up even with that extends the interval. Otherwise every statement of
// a write waits behind a round of pulls, and saves queue up at the event lock.
const MAX_EVENT_LOOP_UTILIZATION = 0.7;
export const MAX_EXTENSION_COUNT = 4;

function startInterval(durationMs, onEnd, extensionCount = 0) {
  const startUtilization = performance.eventLoopUtilization();
  setTimeout(() => {
    const {utilization} = performance.eventLoopUtilization(startUtilization);
    if (utilization > MAX_EVENT_LOOP_UTILIZATION && extensionCount < MAX_EXTENSION_COUNT) {
      startInterval(durationMs, onEnd, extensionCount + 1);
    } else {
      onEnd();
    }
  }, durationMs);
}

/** The first notification goes out at once. Equal ones within the interval share one more. */
export function createThrottledEmitter(io) {
  const intervalsByKey = new Map();

  return function emitToRoom(room, event, payload) {
    const key = JSON.stringify([room, event, payload]);
    if (intervalsByKey.has(key)) {
      intervalsByKey.get(key).hasPendingNotification = true;
      return;
    }
    io.to(room).emit(event, payload);

    const interval = {hasPendingNotification: false};
    intervalsByKey.set(key, interval);
    const socketCount = io.sockets.adapter.rooms.get(room)?.size ?? 0;
    startInterval(socketCount * INTERVAL_MS_PER_SOCKET, () => {
      intervalsByKey.delete(key);
      if (interval.hasPendingNotification) {
        emitToRoom(room, event, payload);
      }
    });
  };
}
