// Applies the pending migrations of graphile-worker and of migrations/, then upgrades the encrypted
// lead documents. Only that last step needs more of the configuration than DATABASE_URL.
import {spawnSync} from 'node:child_process';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {runMigrations} from 'graphile-worker';
import pg from 'pg';
import {OUTDATED_LEAD_SQL} from '../upgrade/outdatedLeads.js';

const connectionString = process.env.DATABASE_URL;

function runSqlMigrations() {
  const sequelizeCliPath = createRequire(import.meta.url).resolve('sequelize-cli/lib/sequelize');
  const {status} = spawnSync(
    process.execPath,
    [sequelizeCliPath, 'db:migrate', '--config', 'src/config/sequelizeCli.cjs'],
    {cwd: fileURLToPath(new URL('../..', import.meta.url)), stdio: 'inherit'},
  );
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

async function hasOutdatedLeads() {
  const client = new pg.Client({connectionString});
  await client.connect();
  const {rowCount} = await client.query(OUTDATED_LEAD_SQL);
  await client.end();
  return rowCount > 0;
}

if (!connectionString) {
  throw new Error('DATABASE_URL is required');
}

await runMigrations({connectionString});
runSqlMigrations();

if (await hasOutdatedLeads()) {
  // These modules validate the whole configuration when they are imported.
  const {sequelize} = await import('../config/database.js');
  const {upgradeLeads} = await import('../upgrade/upgradeLeads.js');
  console.log('Upgrading the leads to format version 2.');
  console.log(`Upgraded ${await upgradeLeads()} leads.`);
  await sequelize.close();
}
