import {createDayFormatter, foldUmlauts} from '@fairjot/domain';
import {Op} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {createNotFoundError, HttpError} from '../../errors/HttpError.js';
import {EXPORT_FORMATS} from '../../exports/formats.js';
import {Export, Team} from '../../models/index.js';
import {findTeamAttendees} from '../attendees/attendeeLookup.js';
import {getTeamEvent} from '../getTeamEvent.js';
import {findLead} from '../leads/leadReader.js';
import {countAttempt, limiters} from '../rateLimits.js';
import {findLinkRecipient} from './exportLinks.js';
import {enqueueExportJob} from './exportQueue.js';

export const EXPORT_LIFETIME_MS = 60 * 60 * 1000;
/** Keeps one team from filling the queue that all teams share. */
export const MAX_UNFINISHED_EXPORTS_PER_TEAM = 5;

const MAX_FILE_NAME_LABEL_LENGTH = 60;

/** ASCII only, so that the name is valid on every file system and in every mail client. */
function createFileName({label, suffix = ''}, {format, filter, minScore}, {timeZone}) {
  const day = createDayFormatter(timeZone)(Date.now());
  const slug = foldUmlauts(label).replace(/[^a-z0-9]+/g, '-');
  const filterSuffix = {favorites: '-favorites', minScore: `-score-${minScore}`}[filter] ?? '';
  const baseName =
    `${slug.slice(0, MAX_FILE_NAME_LABEL_LENGTH)}${suffix}${filterSuffix}-${day}`.replace(
      '--',
      '-',
    );
  return `${baseName}.${EXPORT_FORMATS[format].extension}`;
}

async function reserveLinkMail(member) {
  if (!(await findLinkRecipient(member.id))) {
    const message = `The address of member ${member.id} is not confirmed`;
    throw new HttpError(409, 'EMAIL_UNCONFIRMED', message);
  }
  await countAttempt(limiters.exportLinksByMember, member.id);
}

/** `beforeCreate(exportRow, transaction)` runs under the team's lock, and can refuse the export. */
export async function createExport(member, event, fileNameParts, attributes, beforeCreate) {
  const {teamId} = event;
  if (attributes.delivery === 'email') {
    await reserveLinkMail(member);
  }
  const exportRow = Export.build({
    ...attributes,
    teamId,
    eventId: event.id,
    memberId: member.id,
    fileName: createFileName(fileNameParts, attributes, event),
    expiresAt: new Date(Date.now() + EXPORT_LIFETIME_MS),
  });
  return sequelize.transaction(async transaction => {
    // Concurrent requests would otherwise all count before any of them has inserted.
    await Team.findByPk(teamId, {lock: transaction.LOCK.NO_KEY_UPDATE, transaction});
    await beforeCreate?.(exportRow, transaction);
    const where = {teamId, status: ['queued', 'running']};
    if ((await Export.count({where, transaction})) >= MAX_UNFINISHED_EXPORTS_PER_TEAM) {
      const message = `A team can have at most ${MAX_UNFINISHED_EXPORTS_PER_TEAM} unfinished exports`;
      throw new HttpError(409, 'TOO_MANY_EXPORTS', message);
    }
    await exportRow.save({transaction});
    await enqueueExportJob({transaction});
    return exportRow;
  });
}

export async function requestEventExport(member, {eventId, ...options}) {
  const event = await getTeamEvent(member.teamId, eventId);
  const label = `${options.format === 'summary' ? 'summary' : 'leads'} ${event.name}`;
  return createExport(member, event, {label}, options);
}

/** A soft-deleted lead is still held, so it can be exported. */
async function getExportableLead(teamId, leadId) {
  const lead = await findLead(teamId, leadId);
  if (!lead) {
    throw createNotFoundError('Lead', leadId);
  }
  if (lead.erased) {
    throw new HttpError(409, 'LEAD_ERASED', `Lead ${leadId} has been erased or merged`);
  }
  return lead;
}

export async function requestLeadRecord(member, leadId, language) {
  const {teamId} = member;
  const lead = await getExportableLead(teamId, leadId);
  const event = await getTeamEvent(teamId, lead.eventId);
  // The file name is stored unencrypted, so it does not hold the contact's name.
  const label = `lead ${leadId.slice(0, 8)}`;
  return createExport(member, event, {label}, {format: 'leadRecord', leadIds: [leadId], language});
}

export async function requestContactArchive(member, {leadIds, attendeeIds = [], language}) {
  const {teamId} = member;
  const eventIds = [];
  for (const leadId of leadIds) {
    eventIds.push((await getExportableLead(teamId, leadId)).eventId);
  }
  const matches = await findTeamAttendees(teamId, {id: attendeeIds});
  const missingId = attendeeIds.find(id => !matches.some(({attendee}) => attendee.id === id));
  if (missingId) {
    throw new HttpError(409, 'ATTENDEE_ERASED', `Attendee ${missingId} is on no visitor list`);
  }
  const event = await getTeamEvent(teamId, eventIds[0] ?? matches[0].eventId);
  const label = `contact ${(leadIds[0] ?? attendeeIds[0]).slice(0, 8)}`;
  const attributes = {leadIds, attendeeIds, leadCount: leadIds.length, language};
  return createExport(member, event, {label}, {format: 'contactArchive', ...attributes});
}

/** An expired export is not found, whether or not it has been purged yet. */
export async function getExport(teamId, exportId) {
  const exportRow = await Export.findOne({
    attributes: {exclude: ['leadIds']},
    where: {id: exportId, teamId, expiresAt: {[Op.gt]: new Date()}},
  });
  if (!exportRow) {
    throw createNotFoundError('Export', exportId);
  }
  return exportRow;
}
