import {setImmediate} from 'node:timers/promises';
import {createDuplicateIndex, findDuplicate, matchesExportFilter} from '@fairjot/domain';
import {createFormatter} from '../../exports/createFormatter.js';
import {createCrmColumns} from '../../exports/crm/createCrmColumns.js';
import {isTooLong} from '../../exports/crm/fitText.js';
import {createReport} from '../exports/loadReport.js';
import {getTeamEvent} from '../getTeamEvent.js';
import {readEventLeads} from '../leads/leadReader.js';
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
const NOTICES = [...HOLD_REASONS, 'duplicate', 'tooLong', 'optedOut'];
const MAX_LISTED_EXPORT_COUNT = 20;

/** Returns `inspectLead(lead)`, whose result is small enough to keep for each lead of an event. */
function createInspector(report, preset, exportedEntries) {
  const columns = createCrmColumns(report, createFormatter(report));
  const limitedColumns = columns.filter(column => column.maxLength !== Infinity);
  return function inspectLead(lead) {
    const {id, email, firstName, lastName, company, badgeCode, distinctLeadIds} = lead;
    const entry = createLedgerEntry(lead, report.getOptOutTime);
    const hasLongValue = limitedColumns.some(column => isTooLong(column.getText(lead), column));
    const exportedEntry = exportedEntries.get(id);
    const holdReason = getHoldReason(lead, preset);
    return {
      contact: {id, email, firstName, lastName, company, badgeCode, distinctLeadIds},
      matchesFilter: matchesExportFilter(lead, report, report.criteria),
      state: getExportState(entry, exportedEntry),
      hasLaterOptOut: entry.isOptedOut && exportedEntry?.isOptedOut === false,
      holdReason,
      warnings: [hasLongValue && 'tooLong', entry.isOptedOut && 'optedOut'].filter(Boolean),
    };
  };
}

function summarizeItems(items, duplicateIndex) {
  const leadIdsByNotice = Object.fromEntries(NOTICES.map(notice => [notice, []]));
  for (const {contact, holdReason, warnings} of items) {
    const duplicateNotices = findDuplicate(duplicateIndex, contact) ? ['duplicate'] : [];
    const notices = holdReason ? [holdReason] : [...duplicateNotices, ...warnings];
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
  const {snapshot} = await readTeamSnapshot({teamId}, [eventId]);
  const inspectLead = createInspector(
    createReport(options, snapshot, event, []),
    getCrmPreset(snapshot.team),
    await readExportedEntries(eventId),
  );
  const items = [];
  for await (const leads of readEventLeads(teamId, eventId)) {
    for (const lead of leads) {
      items.push(inspectLead(lead));
      // This runs in the API process, whose other requests must not wait for a whole page.
      await setImmediate();
    }
  }
  const duplicateIndex = createDuplicateIndex(items.map(item => item.contact));
  const summarize = isIncluded => summarizeItems(items.filter(isIncluded), duplicateIndex);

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
