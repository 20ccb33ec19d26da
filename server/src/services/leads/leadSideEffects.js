import {reassignLedgerEntries} from '../crm/crmLedger.js';
import {deleteExportsOfLeads} from '../exports/exportRemoval.js';
import {updatePendingMails} from '../mail/mailQueue.js';
import {updateLeadMedia} from '../media/mediaDeletion.js';
import {deleteBaselineDigests} from '../recovery/baselines.js';
import {updateReceiptTimes} from '../retention/receiptTimes.js';
import {reassignAppliedOperations} from './appliedOperations.js';
import {updateAwaitedCompanies} from './awaitedCompanies.js';
import {updateAddressIndex} from './encounters.js';
import {updateRecognitionRequests} from './recognitionQueue.js';
import {enqueueWithdrawalPropagation} from './withdrawalQueue.js';

/**
 * Derives every consequence of a lead write from `changes`, a list of `{before, after}`, so that
 * no caller of the writer can omit one. `before` is null for a new lead.
 */
export async function applySideEffects({teamId, changes, workspace, transaction}) {
  await updateLeadMedia({teamId, changes, transaction});
  await updateRecognitionRequests({teamId, changes, transaction});
  await updatePendingMails({teamId, changes, transaction});
  await updateAddressIndex({teamId, changes, transaction});
  await enqueueWithdrawalPropagation({teamId, changes, transaction});
  await updateAwaitedCompanies({teamId, changes, transaction});
  await updateReceiptTimes({changes, workspace, transaction});

  const tombstones = changes
    .filter(({before, after}) => before && !before.erased && after.erased)
    .map(({after}) => after);
  for (const {id} of tombstones) {
    await reassignAppliedOperations(id, workspace.getSurvivor(id), transaction);
    await reassignLedgerEntries(id, workspace.getSurvivor(id), transaction);
  }
  if (tombstones.length > 0) {
    await deleteExportsOfLeads({teamId, tombstones, transaction});
    await deleteBaselineDigests(
      tombstones.map(({id}) => id),
      transaction,
    );
  }
}
