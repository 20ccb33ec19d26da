// Every device answers a notification with a request. Spacing equal notifications by the size of
// the room bounds that load at 500 requests a second, however often the team saves.
export const INTERVAL_MS_PER_SOCKET = 2;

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
    setTimeout(() => {
      intervalsByKey.delete(key);
      if (interval.hasPendingNotification) {
        emitToRoom(room, event, payload);
      }
    }, socketCount * INTERVAL_MS_PER_SOCKET);
  };
}
