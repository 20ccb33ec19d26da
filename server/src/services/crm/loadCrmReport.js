import {ExportRefusal} from '../../exports/ExportRefusal.js';
import {CrmExport} from '../../models/index.js';
import {loadReport} from '../exports/loadReport.js';
import {insertLedgerEntries, readExportedEntries, readLeadIdsOfExport} from './crmLedger.js';
import {createLedgerEntry, getExportState, getHoldReason, STATES_BY_SCOPE} from './crmSelection.js';

async function createScopeFilter({eventId, scope, repeatedExportId}, getOptOutTime) {
  if (scope === 'repeat') {
    const leadIds = await readLeadIdsOfExport(repeatedExportId);
    return lead => leadIds.has(lead.id);
  }
  const exportedEntries = await readExportedEntries(eventId);
  return lead =>
    STATES_BY_SCOPE[scope].includes(
      getExportState(createLedgerEntry(lead, getOptOutTime), exportedEntries.get(lead.id)),
    );
}

/** Like `loadReport`, for the leads of the export's scope that are not held back. */
export async function loadCrmReport(exportRow) {
  const crmExport = await CrmExport.findByPk(exportRow.id);
  return loadReport(exportRow, {
    async narrowLeads({leads, team, getOptOutTime}) {
      if (!team.crmSettings) {
        throw new ExportRefusal('CRM_NOT_CHOSEN', `Team ${team.id} has no crmSettings`);
      }
      const isInScope = await createScopeFilter(crmExport, getOptOutTime);
      return leads.filter(lead => !getHoldReason(lead, team.crmSettings.preset) && isInScope(lead));
    },
    onRegister({leads, getOptOutTime}, transaction) {
      const entries = leads.map(lead => createLedgerEntry(lead, getOptOutTime));
      return insertLedgerEntries(crmExport.id, entries, transaction);
    },
  });
}
