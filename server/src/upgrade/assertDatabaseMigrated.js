import {readdir} from 'node:fs/promises';
import {selectRows, sequelize} from '../config/database.js';
import {OUTDATED_LEAD_SQL} from './outdatedLeads.js';

const MIGRATION_DIRECTORY_URL = new URL('../../migrations/', import.meta.url);

async function listAppliedMigrations() {
  const hasTable = await sequelize.getQueryInterface().tableExists('SequelizeMeta');
  const rows = hasTable ? await selectRows('SELECT name FROM "SequelizeMeta"') : [];
  return rows.map(row => row.name);
}

/** Stops a process whose code does not match the database, before it reads or writes any data. */
export async function assertDatabaseMigrated() {
  const knownNames = (await readdir(MIGRATION_DIRECTORY_URL)).filter(name => name.endsWith('.cjs'));
  const appliedNames = await listAppliedMigrations();

  const unknownName = appliedNames.find(name => !knownNames.includes(name));
  if (unknownName) {
    throw new Error(`The database has the migration ${unknownName} of a newer server version`);
  }
  const pendingName = knownNames.find(name => !appliedNames.includes(name));
  if (pendingName) {
    throw new Error(`The database lacks the migration ${pendingName}. Run: npm run migrate`);
  }
  const [outdatedLead] = await selectRows(OUTDATED_LEAD_SQL);
  if (outdatedLead) {
    throw new Error(`Lead ${outdatedLead.id} is in format version 1. Run: npm run migrate`);
  }
}
