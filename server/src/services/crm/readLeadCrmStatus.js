import {createNotFoundError} from '../../errors/HttpError.js';
import {findLead} from '../leads/leadReader.js';
import {loadOptOutLookup} from '../mail/optOuts.js';
import {findExportedEntry} from './crmLedger.js';
import {createLedgerEntry, getExportState} from './crmSelection.js';

export async function readLeadCrmStatus(teamId, leadId) {
  const lead = await findLead(teamId, leadId);
  if (!lead || lead.erased) {
    throw createNotFoundError('Lead', leadId);
  }
  const exportedEntry = await findExportedEntry(leadId);
  const entry = createLedgerEntry(lead, await loadOptOutLookup(teamId));
  return {
    state: getExportState(entry, exportedEntry),
    exportedAt: exportedEntry?.deliveredAt.toISOString() ?? null,
  };
}
