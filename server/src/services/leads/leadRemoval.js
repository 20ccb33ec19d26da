import {createTombstone, LIMITS} from '@fairjot/domain';
import {Op} from 'sequelize';
import {createNotFoundError, HttpError} from '../../errors/HttpError.js';
import {Lead} from '../../models/index.js';
import {eraseAttendeeOfLead} from '../attendees/attendeeRemoval.js';
import {writeLeads} from './leadWriter.js';

const RETENTION_MS = LIMITS.deletedLeadRetentionDays * 24 * 60 * 60 * 1000;
const PURGE_BATCH_SIZE = 100;

/** Replaces a lead with its tombstone and returns that. A repeated call changes nothing. */
export async function eraseLead(teamId, leadId) {
  // First, because only the lead tells who that is: a retry after a failure still finds both.
  await eraseAttendeeOfLead(teamId, leadId);
  const committedWorkspace = await writeLeads({teamId, leadIds: [leadId]}, workspace => {
    const lead = workspace.getLead(leadId);
    if (!lead) {
      throw createNotFoundError('Lead', leadId);
    }
    // The contact's data now lives in a lead that the caller has not chosen to erase.
    if (lead.erased && !workspace.getSurvivor(leadId).erased) {
      throw new HttpError(409, 'LEAD_MERGED', `Lead ${leadId} is merged into ${lead.mergedIntoId}`);
    }
    if (!lead.erased) {
      workspace.setLead(createTombstone(lead));
    }
  });
  return committedWorkspace.getLead(leadId);
}

function purgeTeamLeads(teamId, leadIds, cutoffTime) {
  return writeLeads({teamId, leadIds}, workspace => {
    // A lead may have been restored between the query and the lock.
    workspace
      .listLeads()
      .filter(lead => lead.deleted && new Date(lead.deletedAt) <= cutoffTime)
      .forEach(lead => workspace.setLead(createTombstone(lead)));
  });
}

/** Erases the leads that have been soft-deleted for the whole retention period. */
export async function purgeDeletedLeads() {
  const cutoffTime = new Date(Date.now() - RETENTION_MS);
  const findExpiredRows = () =>
    Lead.findAll({
      attributes: ['id', 'teamId'],
      where: {deletedAt: {[Op.lte]: cutoffTime}},
      limit: PURGE_BATCH_SIZE,
      raw: true,
    });
  for (let rows = await findExpiredRows(); rows.length > 0; rows = await findExpiredRows()) {
    for (const teamId of new Set(rows.map(row => row.teamId))) {
      const leadIds = rows.filter(row => row.teamId === teamId).map(row => row.id);
      await purgeTeamLeads(teamId, leadIds, cutoffTime);
    }
  }
}
