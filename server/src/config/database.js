import {QueryTypes, Sequelize} from 'sequelize';
import {config} from './index.js';

export const sequelize = new Sequelize(config.databaseUrl, {
  logging: false,
  pool: {max: config.databasePoolSize, acquire: 20_000},
  dialectOptions: {
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // Releases the locks of a process that freezes or loses its network inside a transaction.
    idle_in_transaction_session_timeout: 20_000,
  },
  define: {underscored: true, timestamps: false},
});

export function selectRows(sql, bind, transaction) {
  return sequelize.query(sql, {bind, type: QueryTypes.SELECT, transaction});
}
