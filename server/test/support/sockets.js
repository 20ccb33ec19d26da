import {once} from 'node:events';
import {createServer} from 'node:http';
import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';
import {attachSocketServer} from '../../src/realtime/attachSocketServer.js';

/** Resolves to the origin of a socket server that closes when the test ends. */
export async function startSocketServer() {
  const httpServer = createServer();
  const closeServer = await attachSocketServer(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(closeServer);
  return `http://127.0.0.1:${httpServer.address().port}`;
}

export function createClientSocket(origin, {accessToken}) {
  const socket = io(origin, {transports: ['websocket'], forceNew: true, auth: {accessToken}});
  onTestFinished(() => socket.close());
  return socket;
}
