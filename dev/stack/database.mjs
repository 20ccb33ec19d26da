import pg from 'pg';
import {SetupError} from './SetupError.mjs';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/fairjot';
const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl() {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\/[^/]+\/./.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}`);
  }
  return databaseUrl;
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseIdentifier(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function runQuery(connectionString, sql) {
  const client = new pg.Client({connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS});
  await client.connect();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(databaseUrl, sql) {
  return runQuery(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), sql);
}

async function checkDatabaseExists(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error.code === UNKNOWN_DATABASE_CODE) {
      return false;
    }
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    if (!(await checkDatabaseExists(databaseUrl))) {
      const identifier = getDatabaseIdentifier(databaseUrl);
      await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${identifier}`);
    }
  } catch (error) {
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host}: ${error.message || error.code}\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/fairjot ' +
        'with a user who may create databases.',
    );
  }
}

export function dropDatabase(databaseUrl) {
  const identifier = getDatabaseIdentifier(databaseUrl);
  return runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
