import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {createTemporaryDatabase, dropDatabase} from './databases.js';

const MIGRATE_SCRIPT_PATH = fileURLToPath(new URL('../../src/cli/migrate.js', import.meta.url));

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const {name, url} = await createTemporaryDatabase();
  try {
    await promisify(execFile)(process.execPath, [MIGRATE_SCRIPT_PATH], {
      env: {...process.env, DATABASE_URL: url},
    });
  } catch (error) {
    await dropDatabase(name);
    throw error;
  }
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
