import {listAttachments} from '@fairjot/domain';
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
  return records.length > 0
    ? [lead.email, lead.deleted, ...records.map(({id}) => id)].join()
    : null;
}

/**
 * A job does the copying, since a write cannot lock the events of the address's other leads in
 * order. It carries the withdrawals, because their lead can be deleted or erased before it runs.
 */
export async function enqueueWithdrawalPropagation({teamId, changes, transaction}) {
  for (const {before, after} of changes) {
    const consentKey = getConsentKey(after);
    if (consentKey && consentKey !== getConsentKey(before)) {
      const addressHash = await hashAddress(teamId, after.email, {transaction});
      await enqueueJob(
        'propagateWithdrawals',
        {teamId, addressHash, withdrawals: after.consentWithdrawals},
        {priority: PROPAGATION_PRIORITY, transaction},
      );
    }
  }
}
