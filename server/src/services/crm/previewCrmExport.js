import {setImmediate} from 'node:timers/promises';
import {
  createDuplicateIndex,
  findDuplicate,
  getDuplicateKeys,
  matchesExportFilter,
} from '@fairjot/domain';
import {createFormatter} from '../../exports/createFormatter.js';
import {createCrmColumns} from '../../exports/crm/createCrmColumns.js';
import {isTooLong} from '../../exports/crm/fitText.js';
import {splitIntoBatches} from '../../exports/splitIntoBatches.js';
import {Team} from '../../models/index.js';
import {createReport} from '../exports/loadReport.js';
import {getTeamEvent} from '../getTeamEvent.js';
import {readEventLeads} from '../leads/leadReader.js';
import {propagateWithdrawals} from '../leads/propagateWithdrawals.js';
import {readTeamSnapshot} from '../teamSnapshot.js';
import {getCrmPreset} from './crmExports.js';
import {
  findPendingExport,
  listDeliveredExports,
  readExportedEntries,
  readLeadIdsOfExport,
} from './crmLedger.js';
import {createLedgerEntry, getExportState, getHoldReason, STATES_BY_SCOPE} from './crmSelection.js';

const HOLD_REASONS = ['unreviewed', 'incomplete'];
const NOTICES = [...HOLD_REASONS, 'beforeRestore', 'duplicate', 'tooLong', 'optedOut'];
const MAX_LISTED_EXPORT_COUNT = 20;

/** Returns `inspectLead(lead)`, whose result is small enough to keep for each lead of an event. */
function createInspector(report, {preset, exportedEntries, restoredAt}) {
  const columns = createCrmColumns(report, createFormatter(report));
  const limitedColumns = columns.filter(column => column.maxLength !== Infinity);
  return function inspectLead(lead) {
    const {id, email, firstName, lastName, company, badgeCode, distinctLeadIds} = lead;
    const entry = createLedgerEntry(lead, report.getOptOutTime);
    const hasLongValue = limitedColumns.some(column => isTooLong(column.getText(lead), column));
    const exportedEntry = exportedEntries.get(id);
    const holdReason = getHoldReason(lead, preset);
    // Only the server records exports, so no device returns the marks that a backup lacks.
    const isBeforeRestore = !exportedEntry && restoredAt && new Date(lead.createdAt) < restoredAt;
    return {
      contact: {
        id,
        email,
        firstName,
        lastName,
        company,
        badgeCode,
        distinctLeadIds,
        duplicateKeys: getDuplicateKeys(lead),
      },
      matchesFilter: matchesExportFilter(lead, report, report.criteria),
      state: getExportState(entry, exportedEntry),
      hasLaterOptOut: entry.isOptedOut && exportedEntry?.isOptedOut === false,
      holdReason,
      warnings: [
        isBeforeRestore && 'beforeRestore',
        hasLongValue && 'tooLong',
        entry.isOptedOut && 'optedOut',
      ].filter(Boolean),
    };
  };
}

/** Lets the API process answer other requests between two batches. */
async function addDuplicateWarnings(items) {
  const contacts = items.map(item => item.contact);
  const duplicateIndex = createDuplicateIndex(contacts, contact => contact.duplicateKeys);
  for (const indexes of splitIntoBatches(items.length)) {
    await setImmediate();
    for (const index of indexes) {
      if (findDuplicate(duplicateIndex, contacts[index])) {
        items[index].warnings.push('duplicate');
      }
    }
  }
}

function summarizeItems(items) {
  const leadIdsByNotice = Object.fromEntries(NOTICES.map(notice => [notice, []]));
  for (const {contact, holdReason, warnings} of items) {
    const notices = holdReason ? [holdReason] : warnings;
    notices.forEach(notice => leadIdsByNotice[notice].push(contact.id));
  }
  return {
    leadCount: items.length,
    exportableCount: items.filter(item => !item.holdReason).length,
    leadIdsByNotice,
  };
}

/** Says for each scope what an export would hold now, and lists the event's earlier exports. */
export async function previewCrmExport(teamId, {eventId, repeatedExportId, ...options}) {
  const event = await getTeamEvent(teamId, eventId);
  await propagateWithdrawals(teamId);
  const {snapshot} = await readTeamSnapshot({teamId}, [eventId]);
  const {restoredAt} = await Team.findByPk(teamId, {attributes: ['restoredAt']});
  const inspectLead = createInspector(createReport(options, snapshot, event, []), {
    preset: getCrmPreset(snapshot.team),
    exportedEntries: await readExportedEntries(eventId),
    restoredAt,
  });
  const items = [];
  for await (const lead of readEventLeads(teamId, eventId)) {
    items.push(inspectLead(lead));
  }
  await addDuplicateWarnings(items);
  const summarize = isIncluded => summarizeItems(items.filter(isIncluded));

  const scopes = {};
  for (const [scope, states] of Object.entries(STATES_BY_SCOPE)) {
    scopes[scope] = summarize(item => item.matchesFilter && states.includes(item.state));
  }
  if (repeatedExportId) {
    const leadIds = await readLeadIdsOfExport(repeatedExportId);
    scopes.repeat = summarize(item => item.matchesFilter && leadIds.has(item.contact.id));
  }
  return {
    scopes,
    laterOptOutCount: items.filter(item => item.hasLaterOptOut).length,
    pendingExport: await findPendingExport(eventId),
    earlierExports: await listDeliveredExports(eventId, MAX_LISTED_EXPORT_COUNT),
  };
}
