import {io} from 'socket.io-client';

// Past the server's socket limit the device polls, and asks for a socket only this often.
const SOCKET_LIMIT_RETRY_MS = 5 * 60_000;

/**
 * Listens for the server's change signals. They carry no data and may be missed, so each one only
 * triggers a pull, and the poll is the fallback.
 */
export function createNotificationSocket({apiUrl, tokenStore, handlers}) {
  const origin = apiUrl.match(/^https?:\/\/[^/]+/)[0];
  const socket = io(origin, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: sendAuth => sendAuth({accessToken: tokenStore.getTokens().accessToken}),
  });
  let nextConnectAt = 0;
  socket.on('connect_error', error => {
    if (error.data?.code === 'TOO_MANY_SOCKETS') {
      nextConnectAt = Date.now() + SOCKET_LIMIT_RETRY_MS;
    }
  });
  socket.on('connect', handlers.onConnect);
  socket.on('leadsChanged', ({eventId}) => handlers.onLeadsChanged(eventId));
  socket.on('teamChanged', handlers.onTeamChanged);
  socket.on('disconnect', reason => {
    // The server disconnects a removed member or an ended session. The next request reports which.
    if (reason === 'io server disconnect') {
      handlers.onTeamChanged();
    }
  });

  return {
    /** socket.io reconnects by itself, except after the server has refused or disconnected it. */
    ensureConnected() {
      if (!socket.active && Date.now() >= nextConnectAt) {
        socket.connect();
      }
    },
    disconnect: () => socket.disconnect(),
  };
}
