import {sequelize} from '../../config/database.js';

/**
 * Called by the lead writer. A tombstone has no time of receipt. The survivor of a merge takes the
 * later one, so that neither lead's content is erased before its own period and notice have ended.
 */
export async function updateReceiptTimes({changes, workspace, transaction}) {
  const tombstoneIds = changes.filter(({after}) => after.erased).map(({after}) => after.id);
  if (tombstoneIds.length === 0) {
    return;
  }
  const survivorIds = tombstoneIds.map(id => workspace.getSurvivor(id).id);
  await sequelize.query(
    `WITH sources AS (
       SELECT survivor_id, max(received_at) AS received_at
       FROM unnest($1::uuid[], $2::uuid[]) AS tombstones (id, survivor_id) JOIN leads USING (id)
       WHERE survivor_id <> id GROUP BY survivor_id
     )
     UPDATE leads SET received_at = sources.received_at FROM sources
     WHERE id = survivor_id AND leads.received_at < sources.received_at`,
    {bind: [tombstoneIds, survivorIds], transaction},
  );
  await sequelize.query('UPDATE leads SET received_at = NULL WHERE id = ANY($1::uuid[])', {
    bind: [tombstoneIds],
    transaction,
  });
}
