import {createTombstone, EMPTY_BASELINE, recoverLead, recoverMerge} from '@fairjot/domain';
import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {MAX_RESPONSE_LEAD_BYTES} from '../leads/createPushResponse.js';
import {exceedsLeadSize} from '../leads/leadSize.js';
import {writeLeads} from '../leads/leadWriter.js';
import {hasValidSignature} from '../leads/tombstoneSignatures.js';
import {removeDeletedSendersFromCopies} from '../mail/senderRemoval.js';
import {recordMissingFiles} from '../media/missingMedia.js';
import {getTeamKey} from '../teamKeys.js';
import {createBaselineRow, findBaselines, hashText, saveBaselineRows} from './baselines.js';
import {findLostMediaIds, insertLostMedia} from './lostMedia.js';
import {getLostHistoryId} from './restores.js';

/** Returns the ids of the `copies`, each `{id, version}`, that can hold something new. */
export async function listNeededLeadIds(member, restoreId, copies) {
  const historyId = await getLostHistoryId(member.teamId, restoreId);
  const rows = await sequelize.query(
    `SELECT lead_id AS id,
            greatest(lead_baselines.version, (versions_by_member_id ->> $4)::integer) AS version
     FROM lead_baselines JOIN leads ON leads.id = lead_id
     WHERE team_id = $1 AND history_id = $2 AND lead_id = ANY($3::uuid[])`,
    {
      bind: [member.teamId, historyId, copies.map(({id}) => id), member.id],
      type: QueryTypes.SELECT,
    },
  );
  const knownVersions = new Map(rows.map(({id, version}) => [id, version]));
  return copies
    .filter(({id, version}) => version > (knownVersions.get(id) ?? EMPTY_BASELINE.version))
    .map(({id}) => id);
}

function applyMerge(workspace, {id, eventId, mergedIntoId}, context) {
  const source = workspace.getLead(id);
  const survivor = workspace.getSurvivor(mergedIntoId);
  if (survivor?.eventId !== eventId) {
    return false;
  }
  // Since the restore, somebody can have merged the two leads in the other direction.
  if (survivor === source) {
    return true;
  }
  if (source && !survivor.erased) {
    // The writer moves the source's files only to a survivor that it stores too.
    workspace.setLead({...recoverMerge(survivor, source, context)});
  }
  workspace.setLead(createTombstone({id, eventId}, survivor.id));
  return true;
}

/** The server's own signature proves an erasure or merge, so any member can return a signed one. */
function applyTombstone(workspace, tombstone, context) {
  if (workspace.getLead(tombstone.id)?.erased) {
    return true;
  }
  if (!context.isAdmin && !hasValidSignature(context.teamKey, tombstone)) {
    return false;
  }
  if (tombstone.mergedIntoId) {
    return applyMerge(workspace, tombstone, context);
  }
  workspace.setLead(createTombstone(tombstone));
  return true;
}

function applyLead(workspace, copy, context) {
  const {baselines, changedBaselines, lostMediaIds} = context;
  const storedLead = workspace.getSurvivor(copy.id);
  if (storedLead?.erased) {
    return true;
  }
  // A file that has a row belongs to the lead that the row names.
  const uploadedMediaIds = copy.uploadedMediaIds.filter(id => lostMediaIds.has(id));
  const {lead, baseline, isComplete} = recoverLead(
    storedLead,
    {...copy, uploadedMediaIds},
    changedBaselines.get(copy.id) ?? baselines.get(copy.id) ?? EMPTY_BASELINE,
    context,
  );
  if (!lead || (lead !== storedLead && exceedsLeadSize(lead))) {
    return false;
  }
  workspace.setLead(lead);
  changedBaselines.set(copy.id, baseline);
  return isComplete;
}

/** Returns whether the server now has everything that `copy` holds. */
function applyCopy(workspace, copy, context) {
  const {eventId} = workspace.getLead(copy.id) ?? copy;
  if (eventId !== copy.eventId || !workspace.hasEvent(eventId) || workspace.isOutOfScope(copy.id)) {
    return false;
  }
  return (copy.erased ? applyTombstone : applyLead)(workspace, copy, context);
}

function listLeadIds(copy) {
  return copy.erased && copy.mergedIntoId ? [copy.id, copy.mergedIntoId] : [copy.id];
}

/**
 * Merges a device's copies of leads and tombstones into the restored data, in order. Returns
 * `{id, isComplete}` for each, or for the first ones if the stored leads are large.
 */
export async function recoverLeads({id: memberId, teamId, role}, restoreId, receivedCopies) {
  const historyId = await getLostHistoryId(teamId, restoreId);
  const allCopies = await removeDeletedSendersFromCopies(teamId, receivedCopies);
  const history = {historyId, teamKey: await getTeamKey(teamId)};
  const scope = {
    teamId,
    leadIds: allCopies.flatMap(listLeadIds),
    eventIds: allCopies.map(copy => copy.eventId),
    loadLimit: {maxBytes: MAX_RESPONSE_LEAD_BYTES, requiredIds: listLeadIds(allCopies[0])},
  };
  const changedBaselines = new Map();
  let results, lostMediaIds, lostFileIds;

  async function applyCopies(workspace) {
    const {timestamp, transaction} = workspace;
    const copies = workspace.takeLoadedItems(allCopies, listLeadIds);
    const leadIds = copies.map(copy => copy.id);
    lostMediaIds = await findLostMediaIds(teamId, copies, transaction);
    const context = {
      ...{memberId, isAdmin: role === 'admin', timestamp, hashText},
      ...{teamKey: history.teamKey, lostMediaIds, changedBaselines},
      baselines: await findBaselines(history, leadIds, transaction),
    };
    results = copies.map(copy => ({id: copy.id, isComplete: applyCopy(workspace, copy, context)}));
  }

  async function insertDependentRows(workspace) {
    const {transaction} = workspace;
    const rows = [...changedBaselines].map(([leadId, baseline]) =>
      createBaselineRow(history, workspace.getLead(leadId), baseline),
    );
    await saveBaselineRows(rows, transaction);
    const leads = workspace.listLeads();
    lostFileIds = await insertLostMedia({teamId, leads, lostMediaIds}, transaction);
  }

  await writeLeads(scope, applyCopies, insertDependentRows);
  await recordMissingFiles(teamId, lostFileIds);
  return results;
}
