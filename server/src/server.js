import {once} from 'node:events';
import {createServer} from 'node:http';
import {createApp} from './app.js';
import {sequelize} from './config/database.js';
import {config} from './config/index.js';
import {logger} from './config/logger.js';
import {attachSocketServer} from './realtime/attachSocketServer.js';
import {registerShutdown} from './registerShutdown.js';
import {assertMasterKeyMatchesDatabase} from './services/teamKeys.js';
import {assertDatabaseMigrated} from './upgrade/assertDatabaseMigrated.js';

// Longer than the 10 s poll interval and than a reverse proxy's usual 60 s idle timeout.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// A 20 MB upload over a congested network exceeds Node's default of 5 minutes.
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

await assertDatabaseMigrated();
await assertMasterKeyMatchesDatabase();

const httpServer = createServer(
  {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS},
  createApp(),
);
const closeServer = await attachSocketServer(httpServer);
httpServer.listen(config.port, config.host);
await once(httpServer, 'listening');

registerShutdown(async () => {
  // A connection whose request finishes during shutdown would stay open until its keep-alive ends.
  setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await closeServer();
  await sequelize.close();
});
logger.info({host: config.host, port: httpServer.address().port}, 'API listening');
