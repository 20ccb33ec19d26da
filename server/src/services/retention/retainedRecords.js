// The records that a retention period applies to. A range is `{after?, until?}`, in times of receipt.
import {createTombstone} from '@fairjot/domain';
import {Op} from 'sequelize';
import {Attendee, Lead} from '../../models/index.js';
import {eraseAttendees} from '../attendees/attendeeRemoval.js';
import {writeLeads} from '../leads/leadWriter.js';

const ERASURE_BATCH_SIZE = 100;

function matchRange(teamId, {after = new Date(0), until}) {
  return {teamId, receivedAt: {[Op.gt]: after, ...(until && {[Op.lte]: until})}};
}

export async function countRecords(teamId, range) {
  const where = matchRange(teamId, range);
  return {leadCount: await Lead.count({where}), attendeeCount: await Attendee.count({where})};
}

/** Returns null if the range holds no record. */
export async function findFirstReceiptTime(teamId, range) {
  const where = matchRange(teamId, range);
  const times = [await Lead.min('receivedAt', {where}), await Attendee.min('receivedAt', {where})];
  return times.filter(Boolean).sort((first, second) => first - second)[0] ?? null;
}

async function listLeadIds(where, transaction) {
  const options = {attributes: ['id'], where, limit: ERASURE_BATCH_SIZE, raw: true, transaction};
  return (await Lead.findAll(options)).map(row => row.id);
}

/** Each batch checks its rows again under the lock: a merge or a new period can have come between. */
async function eraseLeads(teamId, getCutoffTime) {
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

/** Erases the leads and attendees received up to `getCutoffTime(transaction)`. */
export async function eraseRecords(teamId, getCutoffTime) {
  await eraseLeads(teamId, getCutoffTime);
  await eraseAttendees(teamId, {receivedUntil: await getCutoffTime()});
}
