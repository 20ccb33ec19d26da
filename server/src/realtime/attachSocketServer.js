import {Server} from 'socket.io';
import {logger} from '../config/logger.js';
import {HttpError} from '../errors/HttpError.js';
import {NOTIFICATION_CHANNEL} from '../services/notifications.js';
import {authenticateAccessToken} from '../services/sessions.js';
import {createSocketLimiter} from './createSocketLimiter.js';
import {createThrottledEmitter} from './createThrottledEmitter.js';
import {listenToChannel} from './listenToChannel.js';

// Devices send nothing but their access token.
const MAX_MESSAGE_BYTES = 4096;
// Closes a connection that has sent no token, or that stays open after its refusal.
const CONNECT_TIMEOUT_MS = 10_000;

/** A refused device receives `connect_error` with `code` as `data.code`. */
function createRefusal(code) {
  return Object.assign(new Error(code), {data: {code}});
}

async function authenticateSocket(socket, next) {
  try {
    socket.data.member = await authenticateAccessToken(socket.handshake.auth.accessToken);
    next();
  } catch (error) {
    const isRefusal = error instanceof HttpError;
    if (!isRefusal) {
      logger.error({err: error}, 'Socket authentication failed');
    }
    next(createRefusal(isRefusal ? error.code : 'INTERNAL_ERROR'));
  }
}

/** Resolves to a function that closes the sockets, then `httpServer`. */
export async function attachSocketServer(httpServer) {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: CONNECT_TIMEOUT_MS,
  });
  const reserveSocket = createSocketLimiter();
  io.use(authenticateSocket);
  io.use(({data, conn}, next) =>
    next(reserveSocket(data.member, conn) ? undefined : createRefusal('TOO_MANY_SOCKETS')),
  );
  io.on('connection', socket => {
    const {id, teamId, sessionId} = socket.data.member;
    socket.join([teamId, id, sessionId]);
    // A revocation between the handshake's check and this join has missed the socket.
    authenticateAccessToken(socket.handshake.auth.accessToken).catch(() => socket.conn.close());
  });

  const emitToRoom = createThrottledEmitter(io);

  function handleMessage({type, room, except = [], event, payload}) {
    if (type === 'emit') {
      emitToRoom(room, event, payload);
    } else {
      io.in(room).except(except).disconnectSockets(true);
    }
  }

  // A lost message may have been a revocation. Closing the transport makes each device
  // reconnect by itself and authenticate again.
  function closeTransports() {
    io.sockets.sockets.forEach(socket => socket.conn.close());
  }

  const stopListening = await listenToChannel(NOTIFICATION_CHANNEL, {
    onMessage: handleMessage,
    onReconnect: closeTransports,
  });
  return async function closeSocketServer() {
    await stopListening();
    await io.close();
  };
}
