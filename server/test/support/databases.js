import {randomBytes} from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

// Read at import, before the test set-up points DATABASE_URL at a temporary database.
const administrationUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

async function runAdministrationQuery(sql) {
  const client = new pg.Client(administrationUrl);
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `fairjot_test_${randomBytes(8).toString('hex')}`;
  await runAdministrationQuery(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  const url = new URL(administrationUrl);
  url.pathname = name;
  return {name, url: url.href};
}

export function dropDatabase(name) {
  return runAdministrationQuery(`DROP DATABASE ${name} WITH (FORCE)`);
}
