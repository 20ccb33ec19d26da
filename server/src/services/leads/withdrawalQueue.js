import {listAttachments} from '@fairjot/domain';
import {PendingWithdrawal} from '../../models/index.js';
import {enqueueJob} from '../jobQueue.js';
import {hashAddress} from '../mail/optOuts.js';

// Ahead of the hourly maintenance jobs.
const PROPAGATION_PRIORITY = -1;

/** Returns a text that changes with everything that `propagateWithdrawals` reads, or null. */
function getConsentKey(lead) {
  if (!lead || lead.erased || !lead.email) {
    return null;
  }
  const records = [...listAttachments(lead, 'signature'), ...lead.consentWithdrawals];
  return records.length > 0 ? [lead.email, ...records.map(({id}) => id)].join() : null;
}

/**
 * The copying follows later, since a write cannot lock the events of the address's other leads in
 * order. A row holds the withdrawals, because their lead can be erased before then.
 */
export async function enqueueWithdrawalPropagation({teamId, changes, transaction}) {
  const rows = [];
  for (const {before, after} of changes) {
    const consentKey = getConsentKey(after);
    if (consentKey && consentKey !== getConsentKey(before)) {
      const addressHash = await hashAddress(teamId, after.email, {transaction});
      rows.push({teamId, addressHash, withdrawals: after.consentWithdrawals});
    }
  }
  if (rows.length > 0) {
    await PendingWithdrawal.bulkCreate(rows, {transaction});
    const options = {priority: PROPAGATION_PRIORITY, transaction};
    await enqueueJob('propagateWithdrawals', {teamId}, options);
  }
}
