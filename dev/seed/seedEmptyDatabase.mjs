import {runQuery} from '../stack/database.mjs';
import {seedDemoTeam} from './seedDemoTeam.mjs';
import {seedForwarding} from './seedForwarding.mjs';
import {seedPreviousEvent} from './seedPreviousEvent.mjs';
import {seedStandWork} from './seedStandWork.mjs';

/** Seeds the demo team unless the database has a team. Returns whether it did. */
export async function seedEmptyDatabase({apiUrl, databaseUrl}) {
  const {rowCount} = await runQuery(databaseUrl, 'SELECT 1 FROM teams LIMIT 1');
  if (rowCount > 0) {
    return false;
  }
  try {
    const demoTeam = await seedDemoTeam(apiUrl);
    // SQL stands in for the codes that the members would enter.
    await runQuery(databaseUrl, 'UPDATE members SET is_email_confirmed = true');
    await seedPreviousEvent(demoTeam);
    await seedStandWork(demoTeam);
    await seedForwarding(demoTeam, databaseUrl);
    return true;
  } catch (error) {
    // Without this, the next start would take an interrupted seed for a complete one.
    await runQuery(databaseUrl, 'DELETE FROM teams');
    throw error;
  }
}
