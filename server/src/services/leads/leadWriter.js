import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {notifyTeam} from '../notifications.js';
import {getTeamKey} from '../teamKeys.js';
import {decryptLead, encryptLead, SCHEMA_VERSION} from './leadDocuments.js';
import {applySideEffects} from './leadSideEffects.js';
import {LeadWorkspace} from './LeadWorkspace.js';

// The lock makes an event's sequence numbers commit in ascending order, so a pull skips none.
// Taking the locks in id order prevents deadlocks.
function lockEvents({teamId, leadIds, eventIds}, transaction) {
  return sequelize.query(
    `SELECT id, sequence_number AS "sequenceNumber" FROM events
     WHERE team_id = $1
       AND id = ANY($2::uuid[] || ARRAY(SELECT event_id FROM leads WHERE id = ANY($3::uuid[])))
     ORDER BY id FOR NO KEY UPDATE`,
    {bind: [teamId, eventIds, leadIds], type: QueryTypes.SELECT, transaction},
  );
}

/** Also loads the survivors of merged-away leads, which belong to the same events. */
async function loadWorkspace({teamKey, leadIds, eventIds}, transaction) {
  const storedLeads = new Map();
  const foreignLeadIds = new Set();
  let pendingLeadIds = leadIds;
  while (pendingLeadIds.length > 0) {
    const rows = await sequelize.query(
      `SELECT id, event_id AS "eventId", schema_version AS "schemaVersion", document
       FROM leads WHERE id = ANY($1::uuid[])`,
      {bind: [pendingLeadIds], type: QueryTypes.SELECT, transaction},
    );
    for (const row of rows) {
      if (eventIds.includes(row.eventId)) {
        storedLeads.set(row.id, decryptLead(teamKey, row));
      } else {
        foreignLeadIds.add(row.id);
      }
    }
    pendingLeadIds = rows
      .map(row => storedLeads.get(row.id)?.mergedIntoId)
      .filter(survivorId => survivorId && !storedLeads.has(survivorId));
  }
  return new LeadWorkspace({storedLeads, eventIds, foreignLeadIds, transaction});
}

async function storeEventLeads({teamId, teamKey, event, leads}, {transaction, timestamp}) {
  const storedRows = await sequelize.query(
    `WITH updated_event AS (
       UPDATE events SET sequence_number = sequence_number + cardinality($ids::uuid[])
       WHERE id = $eventId
     )
     INSERT INTO leads (id, team_id, event_id, sequence_number, version, updated_at, deleted_at,
                        schema_version, document)
     SELECT id, $teamId::uuid, $eventId::uuid, $sequenceNumber::integer + position, version,
            $timestamp::timestamptz, deleted_at, $schemaVersion::smallint, document
     FROM unnest($ids::uuid[], $versions::integer[], $deletedAts::timestamptz[], $documents::bytea[])
       WITH ORDINALITY AS changed_leads (id, version, deleted_at, document, position)
     ON CONFLICT (id) DO UPDATE SET
       sequence_number = excluded.sequence_number, version = excluded.version,
       updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
       schema_version = excluded.schema_version, document = excluded.document
     WHERE leads.event_id = excluded.event_id
     RETURNING id`,
    {
      bind: {
        teamId,
        eventId: event.id,
        sequenceNumber: event.sequenceNumber,
        timestamp,
        schemaVersion: SCHEMA_VERSION,
        ids: leads.map(lead => lead.id),
        versions: leads.map(lead => lead.version),
        deletedAts: leads.map(lead => lead.deletedAt ?? null),
        documents: leads.map(lead => encryptLead(teamKey, lead)),
      },
      type: QueryTypes.SELECT,
      transaction,
    },
  );
  if (storedRows.length !== leads.length) {
    throw new Error(`A lead id of event ${event.id} was concurrently created in another event`);
  }
}

/**
 * The only way to write leads. In one transaction it locks their events, calls
 * `changeLeads(workspace)`, stores what that changed, applies the side effects and notifies the
 * team. The events stay locked meanwhile, so `changeLeads` must not wait for a disk or a network.
 *
 * @param {{teamId: string, leadIds: string[], eventIds?: string[]}} scope `eventIds` names the
 *   events that receive new leads
 * @param {(workspace: LeadWorkspace) => unknown} changeLeads
 * @param {(workspace: LeadWorkspace) => unknown} [afterStore] runs before the commit, when the
 *   rows of new leads exist
 * @returns {Promise<LeadWorkspace>} holding the committed leads
 */
export async function writeLeads({teamId, leadIds, eventIds = []}, changeLeads, afterStore) {
  const teamKey = await getTeamKey(teamId);
  return sequelize.transaction(async transaction => {
    const events = await lockEvents({teamId, leadIds, eventIds}, transaction);
    const workspace = await loadWorkspace(
      {teamKey, leadIds, eventIds: events.map(event => event.id)},
      transaction,
    );
    await changeLeads(workspace);

    const changes = workspace.finishChanges();
    for (const event of events) {
      const leads = changes.map(({after}) => after).filter(lead => lead.eventId === event.id);
      if (leads.length > 0) {
        await storeEventLeads({teamId, teamKey, event, leads}, workspace);
        await notifyTeam(teamId, 'leadsChanged', {eventId: event.id}, {transaction});
      }
    }
    await applySideEffects({teamId, changes, transaction});
    await afterStore?.(workspace);
    return workspace;
  });
}

/**
 * Replaces one lead, or its survivor if it was merged away, with the result of
 * `changeLead(lead, {transaction, timestamp})`. Returning `lead` itself writes nothing.
 * Resolves to the committed lead, or to null without a call when it is unknown or erased.
 */
export async function updateLead(teamId, leadId, changeLead) {
  let isWritable = false;
  const committedWorkspace = await writeLeads({teamId, leadIds: [leadId]}, async workspace => {
    const lead = workspace.getSurvivor(leadId);
    isWritable = lead !== null && !lead.erased;
    if (isWritable) {
      workspace.setLead(await changeLead(lead, workspace));
    }
  });
  return isWritable ? committedWorkspace.getSurvivor(leadId) : null;
}
