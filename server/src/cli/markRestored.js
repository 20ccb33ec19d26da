// Run after restoring a backup, before the API starts.
import {sequelize} from '../config/database.js';
import {Team} from '../models/index.js';
import {failPendingMails} from '../services/mail/mailRecovery.js';
import {detectMissingFiles} from '../services/media/missingMedia.js';
import {markTeamRestored} from '../services/recovery/restores.js';
import {assertMasterKeyMatchesDatabase} from '../services/teamKeys.js';
import {assertDatabaseMigrated} from '../upgrade/assertDatabaseMigrated.js';

await assertDatabaseMigrated();
await assertMasterKeyMatchesDatabase();
const teams = await Team.findAll({attributes: ['id', 'restoreId'], raw: true});
for (const team of teams) {
  await markTeamRestored(team);
}
await failPendingMails();
await detectMissingFiles();
await sequelize.close();
console.log(`Marked ${teams.length} teams as restored and ended their sessions.`);
