// The statements of the lead writer. Each handles all leads of a write at once.
import {QueryTypes} from 'sequelize';
import {selectRows, sequelize} from '../../config/database.js';
import {SCHEMA_VERSION} from './leadDocuments.js';

/**
 * Locks the team's events among `eventIds` and the events of `leadIds`. The lock makes an event's
 * sequence numbers commit in ascending order, so a pull skips none. The id order prevents deadlocks.
 */
export function lockEvents({teamId, leadIds, eventIds}, transaction) {
  return selectRows(
    `SELECT id, sequence_number AS "sequenceNumber" FROM events
     WHERE team_id = $1
       AND id = ANY($2::uuid[] || ARRAY(SELECT event_id FROM leads WHERE id = ANY($3::uuid[])))
     ORDER BY id FOR NO KEY UPDATE`,
    [teamId, [...new Set(eventIds)], [...new Set(leadIds)]],
    transaction,
  );
}

/**
 * Returns the rows of the distinct `leadIds`, in that order. `document` is null once the preceding
 * rows have reached `maxBytes`, except in the rows of `requiredIds`.
 */
export function selectLeadRows({leadIds, requiredIds, maxBytes}, transaction) {
  return selectRows(
    `SELECT id, event_id AS "eventId", schema_version AS "schemaVersion",
            CASE WHEN id = ANY($2::uuid[])
                   OR sum(octet_length(document)) OVER (ORDER BY index) - octet_length(document) < $3
                 THEN document END AS document
     FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, index) JOIN leads USING (id)
     ORDER BY index`,
    [leadIds, requiredIds, maxBytes],
    transaction,
  );
}

/** Inserts or updates `rows` of one locked event, and gives each the next sequence number. */
export async function upsertLeadRows({teamId, event, rows, timestamp}, transaction) {
  const [, rowCount] = await sequelize.query(
    `WITH updated_event AS (UPDATE events SET sequence_number = $lastNumber WHERE id = $eventId)
     INSERT INTO leads (team_id, event_id, received_at, updated_at, schema_version,
                        id, sequence_number, version, deleted_at, pending_assignee_id, document)
     SELECT $teamId, $eventId, $timestamp, $timestamp, ${SCHEMA_VERSION}, *
     FROM unnest($ids::uuid[], $sequenceNumbers::integer[], $versions::integer[],
                 $deletionTimes::timestamptz[], $assigneeIds::uuid[], $documents::bytea[])
     ON CONFLICT (id) DO UPDATE SET
       sequence_number = excluded.sequence_number, version = excluded.version,
       updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
       pending_assignee_id = excluded.pending_assignee_id,
       feed_number = NULL, feed_address_hashes = NULL,
       schema_version = excluded.schema_version, document = excluded.document
     WHERE leads.event_id = excluded.event_id`,
    {
      bind: {
        teamId,
        eventId: event.id,
        lastNumber: event.sequenceNumber + rows.length,
        timestamp,
        ids: rows.map(row => row.id),
        sequenceNumbers: rows.map((_row, index) => event.sequenceNumber + index + 1),
        versions: rows.map(row => row.version),
        deletionTimes: rows.map(row => row.deletedAt),
        assigneeIds: rows.map(row => row.pendingAssigneeId),
        documents: rows.map(row => row.document),
      },
      type: QueryTypes.INSERT,
      transaction,
    },
  );
  if (rowCount !== rows.length) {
    throw new Error(`A lead id of event ${event.id} was concurrently created in another event`);
  }
}
