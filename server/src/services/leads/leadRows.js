// The statements of the lead writer. Each handles all leads of a write at once.
import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {SCHEMA_VERSION} from './leadDocuments.js';

function selectRows(sql, bind, transaction) {
  return sequelize.query(sql, {bind, type: QueryTypes.SELECT, transaction});
}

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

export function selectLeadRows(leadIds, transaction) {
  return selectRows(
    `SELECT id, event_id AS "eventId", schema_version AS "schemaVersion", document
     FROM leads WHERE id = ANY($1::uuid[])`,
    [[...new Set(leadIds)]],
    transaction,
  );
}

/** Inserts or updates `rows` of one locked event, and gives each the next sequence number. */
export async function upsertLeadRows({teamId, event, rows, timestamp}, transaction) {
  // The documents travel as one binary parameter. As an array they would be encoded as hex text.
  let documentOffset = 0;
  const rowValues = rows.map(({id, version, deletedAt, document}, index) => {
    const start = documentOffset + 1;
    documentOffset += document.length;
    const sequenceNumber = event.sequenceNumber + index + 1;
    return {id, version, deletedAt, sequenceNumber, start, length: document.length};
  });
  const [, rowCount] = await sequelize.query(
    `WITH updated_event AS (UPDATE events SET sequence_number = $sequenceNumber WHERE id = $eventId)
     INSERT INTO leads (id, team_id, event_id, sequence_number, version, updated_at, deleted_at,
                        schema_version, document)
     SELECT id, $teamId, $eventId, "sequenceNumber", version, $timestamp, "deletedAt",
            ${SCHEMA_VERSION}, substring($documents::bytea FROM start FOR length)
     FROM json_to_recordset($rowValues) AS row_values (
       id uuid, "sequenceNumber" integer, version integer, "deletedAt" timestamptz,
       start integer, length integer)
     ON CONFLICT (id) DO UPDATE SET
       sequence_number = excluded.sequence_number, version = excluded.version,
       updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
       schema_version = excluded.schema_version, document = excluded.document
     WHERE leads.event_id = excluded.event_id`,
    {
      bind: {
        teamId,
        eventId: event.id,
        sequenceNumber: event.sequenceNumber + rows.length,
        timestamp,
        rowValues: JSON.stringify(rowValues),
        documents: Buffer.concat(rows.map(row => row.document)),
      },
      type: QueryTypes.INSERT,
      transaction,
    },
  );
  if (rowCount !== rows.length) {
    throw new Error(`A lead id of event ${event.id} was concurrently created in another event`);
  }
}
