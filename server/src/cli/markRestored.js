// Run after restoring a backup, before the API starts.
import {sequelize} from '../config/database.js';
import {Event, Session} from '../models/index.js';
import {failPendingMails} from '../services/mail/mailRecovery.js';
import {detectMissingFiles} from '../services/media/missingMedia.js';
import {assertMasterKeyMatchesDatabase} from '../services/teamKeys.js';
import {assertDatabaseMigrated} from '../upgrade/assertDatabaseMigrated.js';

await assertDatabaseMigrated();
await assertMasterKeyMatchesDatabase();
await failPendingMails();
await detectMissingFiles();
const eventCount = await sequelize.transaction(async transaction => {
  // The backup can hold sessions that were ended after it was taken.
  await Session.destroy({where: {}, transaction});
  // Devices hold cursors beyond the restored sequence numbers. A new epoch forces a full pull.
  const [updatedCount] = await Event.update(
    {epoch: sequelize.fn('gen_random_uuid')},
    {where: {}, transaction},
  );
  return updatedCount;
});
await sequelize.close();
console.log(`Changed the epoch of ${eventCount} events and ended all sessions.`);
