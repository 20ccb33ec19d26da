import {shareWithdrawals} from '@fairjot/domain';
import {Team} from '../../models/index.js';
import {listLeadIdsOfAddress} from './encounters.js';
import {writeLeads} from './leadWriter.js';

/**
 * Copies `withdrawals`, and those of the address's leads, to each of these leads. That is a lead
 * write, so devices, exports and the feed follow.
 */
export async function propagateWithdrawals({teamId, addressHash, withdrawals}) {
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
