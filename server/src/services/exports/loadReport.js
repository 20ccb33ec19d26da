import {LIMITS, matchesExportFilter} from '@fairjot/domain';
import {Op} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {Event, Export, Lead} from '../../models/index.js';
import {getTeamEvent} from '../getTeamEvent.js';
import {decryptLead} from '../leads/leadDocuments.js';
import {findLead, readEventLeads} from '../leads/leadReader.js';
import {hashAddress, isOptedOut} from '../mail/optOuts.js';
import {getTeamKey} from '../teamKeys.js';
import {readTeamSnapshot} from '../teamSnapshot.js';

/** An expected reason for not producing a file. `code` is stored and shown to the admin. */
export class ExportRefusal extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ExportRefusal';
    this.code = code;
  }
}

async function selectLeads(exportRow, criteria) {
  const {teamId, eventId, format} = exportRow;
  if (format === 'leadRecord') {
    const lead = await findLead(teamId, exportRow.leadIds[0]);
    return lead.erased ? [] : [lead];
  }
  const leads = [];
  for await (const page of readEventLeads(teamId, eventId)) {
    const matchingLeads = page.filter(lead => matchesExportFilter(lead, exportRow, criteria));
    // No writer reads the write history, which is the largest part of a typical lead.
    leads.push(...matchingLeads.map(({fieldWrites, ...lead}) => lead));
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
export function registerLeads(exportRow, event, leads) {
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
    return remainingLeads;
  });
}

/** Checks the lead's address and every earlier one that it was mailed at. */
async function listOptedOutAddresses(teamId, lead) {
  const addresses = new Set([lead.email, ...lead.sentMails.map(mail => mail.toEmail)]);
  const optedOutAddresses = [];
  for (const address of addresses) {
    if (await isOptedOut(teamId, await hashAddress(teamId, address))) {
      optedOutAddresses.push(address);
    }
  }
  return optedOutAddresses;
}

/** @returns {Promise<import('../../exports/writers.js').Report>} */
export async function loadReport(exportRow) {
  const {teamId, eventId, format, language, filter, minScore} = exportRow;
  const event = await getTeamEvent(teamId, eventId);
  const {snapshot} = await readTeamSnapshot({teamId}, [eventId]);
  const {team, members, criteria, materials} = snapshot;
  const leads = await registerLeads(exportRow, event, await selectLeads(exportRow, criteria));
  if (leads.length === 0) {
    throw new ExportRefusal('EXPORT_EMPTY', `No lead matches export ${exportRow.id}`);
  }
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
    questions: snapshot.questions.filter(question => question.eventId === eventId),
    leads,
    optedOutAddresses: format === 'leadRecord' ? await listOptedOutAddresses(teamId, leads[0]) : [],
  };
}
