import {LIMITS, matchesExportFilter} from '@fairjot/domain';
import {Op} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {MAX_LEAD_BYTES} from '../../exports/exportLimits.js';
import {ExportRefusal} from '../../exports/ExportRefusal.js';
import {Event, Export, Lead} from '../../models/index.js';
import {findTeamAttendees} from '../attendees/attendeeLookup.js';
import {getTeamEvent} from '../getTeamEvent.js';
import {decryptLead} from '../leads/leadDocuments.js';
import {findLead, readEventLeads} from '../leads/leadReader.js';
import {createOptOutLookup} from '../mail/optOuts.js';
import {getTeamKey} from '../teamKeys.js';
import {readTeamSnapshot} from '../teamSnapshot.js';

/** Returns `countLead(lead)`, which throws once the counted leads exceed the limit. */
function createSizeCounter(exportRow) {
  let byteCount = 0;
  return function countLead(lead) {
    byteCount += Buffer.byteLength(JSON.stringify(lead));
    if (byteCount > MAX_LEAD_BYTES) {
      const message = `The leads of export ${exportRow.id} exceed ${MAX_LEAD_BYTES} bytes`;
      throw new ExportRefusal('EXPORT_DATA_TOO_LARGE', message);
    }
  };
}

async function selectLeads(exportRow, criteria) {
  const {teamId, eventId, format} = exportRow;
  if (format === 'leadRecord') {
    const lead = await findLead(teamId, exportRow.leadIds[0]);
    return lead.erased ? [] : [lead];
  }
  const leads = [];
  const countLead = createSizeCounter(exportRow);
  for await (const lead of readEventLeads(teamId, eventId)) {
    if (matchesExportFilter(lead, exportRow, criteria)) {
      countLead(lead);
      leads.push(lead);
    }
    if (format === 'pdf' && leads.length > LIMITS.pdfExportLeads) {
      const message = `A PDF report holds at most ${LIMITS.pdfExportLeads} leads`;
      throw new ExportRefusal('EXPORT_TOO_LARGE', message);
    }
  }
  return leads.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

/**
 * Records which leads the export holds, and returns them without those erased since `event` was
 * read. The lead writer locks the same event row, so an erasure either commits before this check
 * or finds the recorded ids and deletes the export.
 */
export function registerLeads(exportRow, event, leads, onRegister) {
  return sequelize.transaction(async transaction => {
    await Event.findByPk(event.id, {lock: transaction.LOCK.SHARE, transaction});
    const teamKey = await getTeamKey(exportRow.teamId, {transaction});
    const changedRows = await Lead.findAll({
      where: {eventId: event.id, sequenceNumber: {[Op.gt]: event.sequenceNumber}},
      raw: true,
      transaction,
    });
    const erasedRows = changedRows.filter(row => decryptLead(teamKey, row).erased);
    const erasedIds = new Set(erasedRows.map(row => row.id));
    const remainingLeads = leads.filter(lead => !erasedIds.has(lead.id));
    await Export.update(
      {leadIds: remainingLeads.map(lead => lead.id), leadCount: remainingLeads.length},
      {where: {id: exportRow.id}, transaction},
    );
    await onRegister?.(remainingLeads, transaction);
    return remainingLeads;
  });
}

export function createReport({language, filter, minScore}, snapshot, event, leads) {
  const {team, members, criteria, materials} = snapshot;
  return {
    language,
    filter,
    minScore,
    createdAt: new Date().toISOString(),
    team,
    members,
    criteria,
    materials,
    event: event.get(),
    questions: snapshot.questions.filter(question => question.eventId === event.id),
    leads,
    getOptOutTime: createOptOutLookup(snapshot.optOuts),
  };
}

function assertHasLeads(exportRow, leads) {
  if (leads.length === 0) {
    throw new ExportRefusal('EXPORT_EMPTY', `No lead matches export ${exportRow.id}`);
  }
}

/**
 * @param {(report) => Promise<object[]>} [hooks.narrowLeads] chooses among the filter's leads
 * @param {(report, transaction) => Promise} [hooks.onRegister] runs inside `registerLeads`
 * @returns {Promise<import('../../exports/writers.js').Report>}
 */
export async function loadReport(exportRow, {narrowLeads, onRegister} = {}) {
  const {teamId, eventId} = exportRow;
  const event = await getTeamEvent(teamId, eventId);
  const {snapshot} = await readTeamSnapshot({teamId}, [eventId]);
  const matchingLeads = await selectLeads(exportRow, snapshot.criteria);
  const report = createReport(exportRow, snapshot, event, matchingLeads);
  const leads = await registerLeads(
    exportRow,
    event,
    narrowLeads ? await narrowLeads(report) : matchingLeads,
    (remainingLeads, transaction) => onRegister?.({...report, leads: remainingLeads}, transaction),
  );
  assertHasLeads(exportRow, leads);
  return {...report, leads};
}

/** Waits for a running erasure. A later one finds the lead's id in the export, and deletes that. */
function readLeadUnderLock(teamId, leadId) {
  return sequelize.transaction(async transaction => {
    const {eventId} = await Lead.findByPk(leadId, {attributes: ['eventId'], transaction});
    const event = await Event.findByPk(eventId, {lock: transaction.LOCK.SHARE, transaction});
    return {event, lead: await findLead(teamId, leadId, {transaction})};
  });
}

/** Returns one report for each of the export's leads and attendees, from any events. */
export async function loadContactReports(exportRow) {
  const {teamId, leadIds, attendeeIds} = exportRow;
  const records = [];
  const countLead = createSizeCounter(exportRow);
  for (const leadId of leadIds) {
    const record = await readLeadUnderLock(teamId, leadId);
    countLead(record.lead);
    records.push(record);
  }
  const remainingRecords = records.filter(({lead}) => !lead.erased);
  for (const {eventId, ...listEntry} of await findTeamAttendees(teamId, {id: attendeeIds})) {
    remainingRecords.push({event: await getTeamEvent(teamId, eventId), listEntry});
  }
  assertHasLeads(exportRow, remainingRecords);
  const {snapshot} = await readTeamSnapshot(
    {teamId},
    records.map(({event}) => event.id),
  );
  return remainingRecords.map(({event, lead, listEntry}) => ({
    ...createReport(exportRow, snapshot, event, lead ? [lead] : []),
    listEntry,
  }));
}
