// Each change makes every device of the team authenticate and pull. Planning those two queries
// costs more than running them, and Sequelize cannot prepare a statement. The separate pool also
// keeps a burst of pulls from taking the connections that writes need.
import pg from 'pg';
import {config} from '../config/index.js';
import {logger} from '../config/logger.js';

const pool = new pg.Pool({
  connectionString: config.databaseUrl,
  max: config.databasePoolSize,
  keepAlive: true,
  connectionTimeoutMillis: 20_000,
  idleTimeoutMillis: 60_000,
  allowExitOnIdle: true,
});
pool.on('error', error => logger.warn({err: error}, 'Idle database connection failed'));

/** Returns a function that runs `text` with its arguments, outside any transaction. */
export function prepareQuery(name, text) {
  return async function queryRows(...values) {
    const {rows} = await pool.query({name, text, values});
    return rows;
  };
}
