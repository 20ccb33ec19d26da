import {randomUUID} from 'node:crypto';
import {sequelize} from '../../config/database.js';
import {HttpError} from '../../errors/HttpError.js';
import {AttendeeList} from '../../models/index.js';
import {changeTeam} from '../changeTeam.js';
import {getTeamKey} from '../teamKeys.js';
import {createAttendeeEncrypter} from './attendeeDocuments.js';
import {updateListRevision} from './attendeeRemoval.js';

const BATCH_ROW_COUNT = 500;

function upsertRows({teamId, eventId, receivedAt}, rows, transaction) {
  return sequelize.query(
    `INSERT INTO attendees (team_id, event_id, received_at,
                            id, address_hash, badge_hash, second_badge_hash, document)
     SELECT $teamId, $eventId, $receivedAt, *
     FROM unnest($ids::uuid[], $addressHashes::text[], $badgeHashes::text[],
                 $secondBadgeHashes::text[], $documents::bytea[])
     ON CONFLICT (event_id, id) DO UPDATE SET
       address_hash = excluded.address_hash, badge_hash = excluded.badge_hash,
       second_badge_hash = excluded.second_badge_hash, document = excluded.document`,
    {
      bind: {
        teamId,
        eventId,
        receivedAt,
        ids: rows.map(row => row.id),
        addressHashes: rows.map(row => row.addressHash),
        badgeHashes: rows.map(row => row.badgeHash),
        secondBadgeHashes: rows.map(row => row.secondBadgeHash),
        documents: rows.map(row => row.document),
      },
      transaction,
    },
  );
}

/** Inserts or replaces `attendees`, all or none, unless the list has left `baseRevision`. */
export async function writeAttendees({teamId, eventId, baseRevision}, attendees) {
  const encryptAttendee = createAttendeeEncrypter(await getTeamKey(teamId));
  const receivedAt = new Date();
  await changeTeam(teamId, async ({transaction}) => {
    const list = await AttendeeList.findByPk(eventId, {raw: true, transaction});
    if ((list?.revision ?? null) !== baseRevision) {
      throw new HttpError(409, 'LIST_CHANGED', `The list of event ${eventId} changed meanwhile`);
    }
    await AttendeeList.upsert(
      {eventId, teamId, revision: randomUUID(), attendeeCount: 0, importedAt: receivedAt},
      {transaction},
    );
    for (let index = 0; index < attendees.length; index += BATCH_ROW_COUNT) {
      const rows = attendees.slice(index, index + BATCH_ROW_COUNT).map(encryptAttendee);
      await upsertRows({teamId, eventId, receivedAt}, rows, transaction);
    }
    await updateListRevision(eventId, transaction);
  });
  // Until autovacuum counts the new rows, the planner would scan them all for each lookup.
  await sequelize.query(
    'ANALYZE (SKIP_LOCKED) attendees (event_id, address_hash, badge_hash, second_badge_hash)',
  );
}
