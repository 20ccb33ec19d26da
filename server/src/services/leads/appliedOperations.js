// The ids of applied operations make a redelivery harmless. An id is needed while its device can
// still send the operation, so only that device's own pushes delete it, or the lead's erasure.
import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';

/** These also cover a request that arrives after its retry and after later requests. */
export const RETAINED_IDS_PER_DEVICE = 1000;

/** Returns a Map from each applied one of `operationIds` to the id of its lead. */
export async function findAppliedOperations(operationIds, transaction) {
  if (operationIds.length === 0) {
    return new Map();
  }
  const rows = await sequelize.query(
    'SELECT id, lead_id AS "leadId" FROM applied_operations WHERE id = ANY($1::uuid[])',
    {bind: [operationIds], type: QueryTypes.SELECT, transaction},
  );
  return new Map(rows.map(row => [row.id, row.leadId]));
}

/** @param {{id: string, leadId: string, memberId: string, deviceId: string}[]} records */
export async function insertAppliedOperations(records, transaction) {
  if (records.length > 0) {
    await sequelize.query(
      `INSERT INTO applied_operations (id, lead_id, member_id, device_id)
       SELECT * FROM json_to_recordset($1)
         AS records (id uuid, "leadId" uuid, "memberId" uuid, "deviceId" text)
       ON CONFLICT DO NOTHING`,
      {bind: [JSON.stringify(records)], transaction},
    );
  }
}

/** Deletes the device's ids, except its newest ones and the `outboxIds` that it can send again. */
export async function pruneAppliedOperations({memberId, deviceId, outboxIds}) {
  // SKIP LOCKED avoids a deadlock with an erasure or a merge, which changes the same rows.
  await sequelize.query(
    `DELETE FROM applied_operations WHERE id = ANY(ARRAY(
       SELECT id FROM applied_operations
       WHERE member_id = $1 AND device_id = $2 AND id <> ALL($3::uuid[]) AND sequence_number <= (
         SELECT sequence_number FROM applied_operations WHERE member_id = $1 AND device_id = $2
         ORDER BY sequence_number DESC OFFSET ${RETAINED_IDS_PER_DEVICE} LIMIT 1)
       FOR UPDATE SKIP LOCKED))`,
    {bind: [memberId, deviceId, outboxIds]},
  );
}

/** Moves the ids of a tombstone to `survivor`, the end of its chain of merges, or erases them. */
export async function reassignAppliedOperations(tombstoneId, survivor, transaction) {
  if (survivor.erased) {
    await sequelize.query('DELETE FROM applied_operations WHERE lead_id = $1', {
      bind: [tombstoneId],
      transaction,
    });
  } else {
    await sequelize.query('UPDATE applied_operations SET lead_id = $2 WHERE lead_id = $1', {
      bind: [tombstoneId, survivor.id],
      transaction,
    });
  }
}
