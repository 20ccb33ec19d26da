const {parse} = require('pg-connection-string');

module.exports = {
  use_env_variable: 'DATABASE_URL',
  dialect: 'postgres',
  // sequelize-cli drops the URL's query, and with it sslmode and sslrootcert.
  dialectOptions: {ssl: parse(process.env.DATABASE_URL).ssl},
};
