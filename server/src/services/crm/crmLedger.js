// Which version of which lead each CRM export holds. An entry counts once its export is delivered.
import {selectRows, sequelize} from '../../config/database.js';

function selectLatestEntries(condition, value) {
  return selectRows(
    `SELECT DISTINCT ON (lead_id) lead_id AS "leadId", version, is_opted_out AS "isOptedOut",
            delivered_at AS "deliveredAt"
     FROM crm_export_leads JOIN crm_exports ON id = crm_export_id
     WHERE delivered_at IS NOT NULL AND ${condition}
     ORDER BY lead_id, created_at DESC`,
    [value],
  );
}

/** Returns the latest delivered entry of each exported lead of the event, by lead id. */
export async function readExportedEntries(eventId) {
  const entries = await selectLatestEntries('event_id = $1', eventId);
  return new Map(entries.map(entry => [entry.leadId, entry]));
}

export async function findExportedEntry(leadId) {
  const [entry] = await selectLatestEntries('lead_id = $1', leadId);
  return entry;
}

export async function readLeadIdsOfExport(crmExportId) {
  const sql = 'SELECT lead_id AS "leadId" FROM crm_export_leads WHERE crm_export_id = $1';
  return new Set((await selectRows(sql, [crmExportId])).map(({leadId}) => leadId));
}

/** Returns the event's newest delivered exports, without those whose leads are all erased. */
export function listDeliveredExports(eventId, maxCount) {
  return selectRows(
    `SELECT id, preset, scope, delivered_at AS "deliveredAt", count(*)::integer AS "leadCount"
     FROM crm_exports JOIN crm_export_leads ON crm_export_id = id
     WHERE event_id = $1 AND delivered_at IS NOT NULL
     GROUP BY id ORDER BY delivered_at DESC LIMIT $2`,
    [eventId, maxCount],
  );
}

/** Returns the event's downloaded export whose delivery is neither confirmed nor cancelled. */
export async function findPendingExport(eventId) {
  const [pendingExport] = await selectRows(
    `SELECT id, member_id AS "memberId", pending_since AS "downloadedAt",
            count(*)::integer AS "leadCount"
     FROM crm_exports JOIN crm_export_leads ON crm_export_id = id
     WHERE event_id = $1 AND pending_since IS NOT NULL
     GROUP BY id ORDER BY pending_since DESC LIMIT 1`,
    [eventId],
  );
  return pendingExport ?? null;
}

export function insertLedgerEntries(crmExportId, entries, transaction) {
  const columns = ['leadId', 'version', 'isOptedOut'].map(key => entries.map(entry => entry[key]));
  return sequelize.query(
    `INSERT INTO crm_export_leads (crm_export_id, lead_id, version, is_opted_out)
     SELECT $1, * FROM unnest($2::uuid[], $3::integer[], $4::boolean[])`,
    {bind: [crmExportId, ...columns], transaction},
  );
}

/**
 * Called by the lead writer for a new tombstone. The CRM already has the person of a merged-away
 * lead, so the survivor takes over its entries. Their version 0 makes it count as changed.
 */
export async function reassignLedgerEntries(leadId, survivor, transaction) {
  await sequelize.query(
    `WITH deleted_entries AS (DELETE FROM crm_export_leads WHERE lead_id = $1 RETURNING *)
     INSERT INTO crm_export_leads (crm_export_id, lead_id, version, is_opted_out)
     SELECT crm_export_id, $2, 0, is_opted_out FROM deleted_entries WHERE $2::uuid IS NOT NULL
     ON CONFLICT DO NOTHING`,
    {bind: [leadId, survivor.erased ? null : survivor.id], transaction},
  );
}
