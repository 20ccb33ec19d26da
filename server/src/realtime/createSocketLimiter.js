/** Open sockets per API process. A device that is refused polls instead. */
export const SOCKET_LIMITS = {member: 50, team: 1000, process: 10_000};

/**
 * Returns `reserveSocket(member, connection)`, which tells whether the socket is within the limits,
 * and counts it until the engine.io `connection` closes.
 */
export function createSocketLimiter(limits = SOCKET_LIMITS) {
  const countsByKey = new Map();
  const getCount = key => countsByKey.get(key) ?? 0;

  function changeCounts(keys, difference) {
    for (const key of keys) {
      countsByKey.set(key, getCount(key) + difference);
      if (getCount(key) === 0) {
        countsByKey.delete(key);
      }
    }
  }

  return function reserveSocket({id, teamId}, connection) {
    const limitsByKey = {[id]: limits.member, [teamId]: limits.team, process: limits.process};
    const keys = Object.keys(limitsByKey);
    // A connection that closed during authentication would never release its reservation.
    if (connection.readyState !== 'open' || keys.some(key => getCount(key) >= limitsByKey[key])) {
      return false;
    }
    changeCounts(keys, 1);
    connection.once('close', () => changeCounts(keys, -1));
    return true;
  };
}
