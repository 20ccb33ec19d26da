import {shareWithdrawals} from '@fairjot/domain';
import {PendingWithdrawal, Team} from '../../models/index.js';
import {listLeadIdsOfAddress} from './encounters.js';
import {writeLeads} from './leadWriter.js';

/** Copies `withdrawals`, and those of the address's leads, to each of these leads. */
async function copyWithdrawals({teamId, addressHash, withdrawals}) {
  const leadIds = await listLeadIdsOfAddress(teamId, addressHash);
  const hasSource = withdrawals.length > 0 || leadIds.length > 1;
  if (leadIds.length === 0 || !hasSource) {
    return;
  }
  const {consentPurposes} = await Team.findByPk(teamId, {attributes: ['consentPurposes']});
  await writeLeads({teamId, leadIds}, workspace => {
    const leads = workspace.listLeads().filter(lead => !lead.erased);
    shareWithdrawals(leads, withdrawals, consentPurposes).forEach(lead => workspace.setLead(lead));
  });
}

/**
 * Applies the team's pending withdrawals. A job does that for the devices. Every other reader of a
 * consent status calls it first, so that the status does not depend on that job. Concurrent calls
 * are safe, since a repeated copy changes nothing. It writes leads, so no transaction may be open.
 */
export async function propagateWithdrawals(teamId) {
  for (const pendingWithdrawal of await PendingWithdrawal.findAll({where: {teamId}})) {
    await copyWithdrawals(pendingWithdrawal);
    await pendingWithdrawal.destroy();
  }
}
