import pg from 'pg';
import {config} from '../config/index.js';
import {logger} from '../config/logger.js';

const RECONNECT_DELAY_MS = 1000;

/**
 * Keeps a LISTEN connection open and resolves to a function that closes it. Messages that are
 * published while it is down are lost, so `onReconnect` reports the end of each such interval.
 */
export async function listenToChannel(channel, {onMessage, onReconnect}) {
  let client;
  let reconnectTimer;
  let isClosed = false;

  async function connectClient() {
    client = new pg.Client({
      connectionString: config.databaseUrl,
      application_name: channel,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      connectionTimeoutMillis: 10_000,
    });
    client.on('error', error => logger.warn({err: error}, 'LISTEN connection failed'));
    client.on('end', scheduleReconnect);
    client.on('notification', notification => onMessage(JSON.parse(notification.payload)));
    await client.connect();
    await client.query(`LISTEN ${client.escapeIdentifier(channel)}`);
  }

  async function reconnect() {
    try {
      await connectClient();
      onReconnect();
    } catch (error) {
      logger.warn({err: error}, 'LISTEN reconnection failed');
      await client.end();
      scheduleReconnect();
    }
  }

  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    if (!isClosed) {
      reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
    }
  }

  await connectClient();
  return async function stopListening() {
    isClosed = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
