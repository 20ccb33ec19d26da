import {runQuery} from '../stack/database.mjs';
import {seedForwarding} from './seedForwarding.mjs';
import {seedMails} from './seedMails.mjs';
import {seedPreviousEvent} from './seedPreviousEvent.mjs';
import {seedStandWork} from './seedStandWork.mjs';

const RETENTION_DAYS = 730;

/** Adds to the result of `seedDemoTeam` what `npm run dev` shows and most tests do not need. */
export async function completeDemoTeam(demoTeam, {databaseUrl, inboxUrl}) {
  // SQL replaces the confirmation codes that the members would enter.
  await runQuery(
    databaseUrl,
    `UPDATE members SET is_email_confirmed = true WHERE team_id = '${demoTeam.id}'`,
  );
  await demoTeam.admin.api.patch('/team', {retentionDays: RETENTION_DAYS});
  await seedPreviousEvent(demoTeam);
  await seedMails(demoTeam, inboxUrl);
  await seedStandWork(demoTeam);
  await seedForwarding(demoTeam, inboxUrl);
}
