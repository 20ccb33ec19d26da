import {once} from 'node:events';
import {createServer} from 'node:net';
import {SetupError} from './SetupError.mjs';

export const LOOPBACK_HOST = '127.0.0.1';

export function getLoopbackUrl(port) {
  return `http://${LOOPBACK_HOST}:${port}`;
}

async function probePort(port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort() {
  return probePort(0);
}

/** Returns the port that the environment variable sets, or `defaultPort`, if it is available. */
export async function getAvailablePort(variableName, defaultPort) {
  const port = process.env[variableName] || defaultPort;
  try {
    return await probePort(Number(port));
  } catch (error) {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`
        : `Cannot listen on port ${port} (${error.code}). Set ${variableName} to another port.`,
    );
  }
}
