import {getPendingAssigneeId} from '@fairjot/domain';
import {sequelize} from '../../config/database.js';
import {completeChangedLeads} from '../attendees/attendeeLookup.js';
import {notifyTeam} from '../notifications.js';
import {getTeamKey} from '../teamKeys.js';
import {insertAppliedOperations} from './appliedOperations.js';
import {decryptLead, encryptLead} from './leadDocuments.js';
import {lockEvents, selectLeadRows, upsertLeadRows} from './leadRows.js';
import {applySideEffects} from './leadSideEffects.js';
import {LeadWorkspace} from './LeadWorkspace.js';
import {signTombstone} from './tombstoneSignatures.js';

const NO_LOAD_LIMIT = {maxBytes: Number.MAX_SAFE_INTEGER, requiredIds: []};

/** Also loads the survivors of merged-away leads, which belong to the same events. */
async function loadWorkspace({teamKey, leadIds, eventIds, loadLimit}, transaction) {
  const storedLeads = new Map();
  const outOfScopeLeadIds = new Set();
  const omittedLeadIds = new Set();
  const listSurvivorIds = ids =>
    ids.map(id => storedLeads.get(id)?.mergedIntoId).filter(id => id && !storedLeads.has(id));

  let query = {...loadLimit, leadIds};
  while (query.leadIds.length > 0) {
    const rows = await selectLeadRows(
      {...query, leadIds: [...new Set(query.leadIds)]},
      transaction,
    );
    let {maxBytes} = query;
    for (const row of rows) {
      if (!eventIds.includes(row.eventId)) {
        outOfScopeLeadIds.add(row.id);
      } else if (row.document) {
        storedLeads.set(row.id, decryptLead(teamKey, row));
        omittedLeadIds.delete(row.id);
        maxBytes -= row.document.length;
      } else {
        omittedLeadIds.add(row.id);
      }
    }
    query = {
      leadIds: listSurvivorIds(query.leadIds),
      requiredIds: listSurvivorIds(query.requiredIds),
      maxBytes,
    };
  }
  return new LeadWorkspace({storedLeads, eventIds, outOfScopeLeadIds, omittedLeadIds, transaction});
}

function createRow(teamKey, lead) {
  return {
    id: lead.id,
    version: lead.version,
    deletedAt: lead.deletedAt ?? null,
    pendingAssigneeId: getPendingAssigneeId(lead),
    document: encryptLead(teamKey, lead),
  };
}

/**
 * The only way to write leads. In one transaction it locks their events, calls
 * `changeLeads(workspace)`, stores what that changed, applies the side effects and notifies the
 * team. The events stay locked meanwhile, so `changeLeads` must not wait for a disk or a network.
 *
 * @param {{teamId: string, leadIds: string[], eventIds?: string[]}} scope `eventIds` names the
 *   events that receive new leads
 * @param {{maxBytes: number, requiredIds: string[]}} [scope.loadLimit] omits the leads after the
 *   one that crosses `maxBytes`, except `requiredIds` and their survivors; see `takeLoadedItems`
 * @param {(workspace: LeadWorkspace) => unknown} changeLeads
 * @param {(workspace: LeadWorkspace) => unknown} [afterWrite] writes rows that reference new leads
 * @returns {Promise<LeadWorkspace>} holding the committed leads
 */
export async function writeLeads(scope, changeLeads, afterWrite) {
  const {teamId, leadIds, eventIds = [], loadLimit = NO_LOAD_LIMIT} = scope;
  const teamKey = await getTeamKey(teamId);
  return sequelize.transaction(async transaction => {
    const events = await lockEvents({teamId, leadIds, eventIds}, transaction);
    const workspace = await loadWorkspace(
      {teamKey, leadIds, eventIds: events.map(event => event.id), loadLimit},
      transaction,
    );
    await changeLeads(workspace);
    await completeChangedLeads({teamId, teamKey}, workspace);

    const changes = workspace.finishChanges(tombstone => signTombstone(teamKey, tombstone));
    for (const event of events) {
      const rows = changes
        .filter(({after}) => after.eventId === event.id)
        .map(({after}) => createRow(teamKey, after));
      if (rows.length > 0) {
        await upsertLeadRows({teamId, event, rows, timestamp: workspace.timestamp}, transaction);
        await notifyTeam(teamId, 'leadsChanged', {eventId: event.id}, {transaction});
      }
    }
    await insertAppliedOperations(workspace.listAppliedOperations(), transaction);
    await applySideEffects({teamId, changes, workspace, transaction});
    await afterWrite?.(workspace);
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
