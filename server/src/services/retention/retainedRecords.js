// The records that a retention period applies to. A range is `{after?, until?}`, in times of receipt.
import {createTombstone} from '@fairjot/domain';
import {Op} from 'sequelize';
import {Lead} from '../../models/index.js';
import {writeLeads} from '../leads/leadWriter.js';

const ERASURE_BATCH_SIZE = 100;

function matchRange(teamId, {after = new Date(0), until}) {
  return {teamId, receivedAt: {[Op.gt]: after, ...(until && {[Op.lte]: until})}};
}

export async function countRecords(teamId, range) {
  return {leadCount: await Lead.count({where: matchRange(teamId, range)})};
}

/** Returns null if the range holds no record. */
export function findFirstReceiptTime(teamId, range) {
  return Lead.min('receivedAt', {where: matchRange(teamId, range)});
}

async function listLeadIds(where, transaction) {
  const options = {attributes: ['id'], where, limit: ERASURE_BATCH_SIZE, raw: true, transaction};
  return (await Lead.findAll(options)).map(row => row.id);
}

/**
 * Erases the leads received up to `getCutoffTime(transaction)`. Each batch reads the cutoff and its
 * rows again under the lock, since a merge or a change of the period can have come between.
 */
export async function eraseLeads(teamId, getCutoffTime) {
  const matchExpired = async transaction =>
    matchRange(teamId, {until: await getCutoffTime(transaction)});
  const eraseBatch = leadIds =>
    writeLeads({teamId, leadIds}, async workspace => {
      const where = {...(await matchExpired(workspace.transaction)), id: leadIds};
      for (const leadId of await listLeadIds(where, workspace.transaction)) {
        workspace.setLead(createTombstone(workspace.getLead(leadId)));
      }
    });

  let leadIds = await listLeadIds(await matchExpired());
  while (leadIds.length > 0) {
    await eraseBatch(leadIds);
    leadIds = await listLeadIds(await matchExpired());
  }
}
