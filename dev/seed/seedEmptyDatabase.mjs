import {runQuery} from '../stack/database.mjs';
import {completeDemoTeam} from './completeDemoTeam.mjs';
import {seedDemoTeam} from './seedDemoTeam.mjs';

/** Seeds the demo team unless the database has a team. Returns whether it did. */
export async function seedEmptyDatabase({apiUrl, databaseUrl, inboxUrl}) {
  const {rowCount} = await runQuery(databaseUrl, 'SELECT 1 FROM teams LIMIT 1');
  if (rowCount > 0) {
    return false;
  }
  try {
    await completeDemoTeam(await seedDemoTeam(apiUrl), {databaseUrl, inboxUrl});
    return true;
  } catch (error) {
    // Without this, the next start would take an interrupted seed for a complete one.
    await runQuery(databaseUrl, 'DELETE FROM teams');
    throw error;
  }
}
