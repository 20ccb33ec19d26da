import {recording, restoreVersion1Server} from './support.js';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {beforeEach, describe, expect, test} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {Lead} from '../../src/models/index.js';
import {generateKey} from '../../src/services/encryption.js';
import {upgradeLeads} from '../../src/upgrade/upgradeLeads.js';
import {countBlockedStatements} from '../support/locks.js';
import {runScript} from '../support/processes.js';
import {dumpRows} from '../support/tables.js';

const MIGRATE_SCRIPT_PATH = fileURLToPath(new URL('../../src/cli/migrate.js', import.meta.url));
const OTHER_MASTER_KEY = generateKey().toString('base64');
// Not the first lead of its event, so that earlier batches commit.
const DAMAGED_LEAD_ID = recording.leadIds.awaitingRecognition;
const UPGRADED_ROWS = Object.fromEntries(
  [...recording.leads, ...recording.otherTeamLeads].map(({id, version}) => [
    id,
    {schemaVersion: 2, version: version + 1},
  ]),
);

const migrateDatabase = environment => runScript('cli/migrate.js', environment);

/** With a wrong key, the command stops between the SQL migrations and the first lead. */
function applyOnlySqlMigrations() {
  return expect(migrateDatabase({MASTER_KEY: OTHER_MASTER_KEY})).rejects.toThrow(
    'MASTER_KEY does not decrypt',
  );
}

async function readRowVersions() {
  const rows = await Lead.findAll({attributes: ['id', 'schemaVersion', 'version'], raw: true});
  return Object.fromEntries(rows.map(({id, ...versions}) => [id, versions]));
}

/** Resolves to a function that repairs the document. */
async function damageDocument(id) {
  const {document} = await Lead.findByPk(id, {attributes: ['document']});
  await Lead.update({document: Buffer.alloc(64)}, {where: {id}});
  return () => Lead.update({document}, {where: {id}});
}

/** Acts like Ctrl-C while the first statement that changes the table `leads` is running. */
function interruptSqlMigration() {
  return sequelize.transaction(async transaction => {
    await sequelize.query('LOCK leads IN ACCESS SHARE MODE', {transaction});
    const command = spawn(process.execPath, [MIGRATE_SCRIPT_PATH], {detached: true});
    await expect.poll(countBlockedStatements, {timeout: 50_000}).toBe(1);
    process.kill(-command.pid, 'SIGINT');
    await once(command, 'close');
  });
}

beforeEach(restoreVersion1Server);

test('changes no row in a second run', async () => {
  await migrateDatabase();
  const expectedRows = await dumpRows();

  await migrateDatabase();

  expect(await dumpRows()).toEqual(expectedRows);
});

test('names a lead whose document is damaged', async () => {
  await damageDocument(DAMAGED_LEAD_ID);

  await expect(migrateDatabase()).rejects.toThrow(`lead ${DAMAGED_LEAD_ID} cannot be upgraded`);
});

test('upgrades each lead once when it continues after an interruption', async () => {
  await applyOnlySqlMigrations();
  const repairDocument = await damageDocument(DAMAGED_LEAD_ID);
  await expect(upgradeLeads(3)).rejects.toThrow(DAMAGED_LEAD_ID);
  await repairDocument();

  await migrateDatabase();

  expect(await readRowVersions()).toEqual(UPGRADED_ROWS);
});

test('repeats an SQL migration that was interrupted', async () => {
  await interruptSqlMigration();

  await migrateDatabase();

  expect(await readRowVersions()).toEqual(UPGRADED_ROWS);
});

test('upgrades each lead once in two concurrent runs', async () => {
  await applyOnlySqlMigrations();

  await Promise.all([upgradeLeads(3), upgradeLeads(3)]);

  expect(await readRowVersions()).toEqual(UPGRADED_ROWS);
});

test('upgrades a database whose master key was rotated first', async () => {
  await runScript('cli/rotateMasterKey.js', {NEW_MASTER_KEY: OTHER_MASTER_KEY});

  await migrateDatabase({MASTER_KEY: OTHER_MASTER_KEY});

  expect(await readRowVersions()).toEqual(UPGRADED_ROWS);
});

describe('a process that does not match the database', () => {
  test.each(['server.js', 'cli/markRestored.js'])('%s refuses version 1', async scriptPath => {
    await expect(runScript(scriptPath)).rejects.toThrow(/lacks the migration .* npm run migrate/);
  });

  test('the API refuses leads that are not upgraded yet', async () => {
    await applyOnlySqlMigrations();

    await expect(runScript('server.js')).rejects.toThrow('format version 1. Run: npm run migrate');
  });

  test('the API refuses the database of a newer version', async () => {
    await sequelize.query(`INSERT INTO "SequelizeMeta" VALUES ('99990101000000-future.cjs')`);

    await expect(runScript('server.js')).rejects.toThrow('of a newer server version');
  });
});
