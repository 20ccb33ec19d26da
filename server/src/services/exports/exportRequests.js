import {createDayFormatter, foldUmlauts} from '@fairjot/domain';
import {Op} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {createNotFoundError, HttpError} from '../../errors/HttpError.js';
import {EXPORT_FORMATS} from '../../exports/formats.js';
import {Export, Team} from '../../models/index.js';
import {getTeamEvent} from '../getTeamEvent.js';
import {findLead} from '../leads/leadReader.js';
import {enqueueExportJob} from './exportQueue.js';

export const EXPORT_LIFETIME_MS = 60 * 60 * 1000;
/** Keeps one team from filling the queue that all teams share. */
export const MAX_UNFINISHED_EXPORTS_PER_TEAM = 5;

const MAX_FILE_NAME_LABEL_LENGTH = 60;

/** ASCII only, so that the name is valid on every file system and in every mail client. */
function createFileName(label, {format, filter, minScore}, {timeZone}) {
  const day = createDayFormatter(timeZone)(Date.now());
  const slug = foldUmlauts(label).replace(/[^a-z0-9]+/g, '-');
  const filterSuffix = {favorites: '-favorites', minScore: `-score-${minScore}`}[filter] ?? '';
  const baseName = `${slug.slice(0, MAX_FILE_NAME_LABEL_LENGTH)}${filterSuffix}-${day}`.replace(
    '--',
    '-',
  );
  return `${baseName}.${EXPORT_FORMATS[format].extension}`;
}

function createExport(event, fileNameLabel, attributes) {
  const {teamId} = event;
  return sequelize.transaction(async transaction => {
    // Concurrent requests would otherwise all count before any of them has inserted.
    await Team.findByPk(teamId, {lock: transaction.LOCK.NO_KEY_UPDATE, transaction});
    const where = {teamId, status: ['queued', 'running']};
    if ((await Export.count({where, transaction})) >= MAX_UNFINISHED_EXPORTS_PER_TEAM) {
      const message = `A team can have at most ${MAX_UNFINISHED_EXPORTS_PER_TEAM} unfinished exports`;
      throw new HttpError(409, 'TOO_MANY_EXPORTS', message);
    }
    const exportRow = await Export.create(
      {
        ...attributes,
        teamId,
        eventId: event.id,
        fileName: createFileName(fileNameLabel, attributes, event),
        expiresAt: new Date(Date.now() + EXPORT_LIFETIME_MS),
      },
      {transaction},
    );
    await enqueueExportJob({transaction});
    return exportRow;
  });
}

export async function requestEventExport(teamId, {eventId, format, filter, minScore, language}) {
  const event = await getTeamEvent(teamId, eventId);
  const fileNameLabel = `${format === 'summary' ? 'summary' : 'leads'} ${event.name}`;
  return createExport(event, fileNameLabel, {format, filter, minScore, language});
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

export async function requestLeadRecord(teamId, leadId, language) {
  const lead = await getExportableLead(teamId, leadId);
  const event = await getTeamEvent(teamId, lead.eventId);
  // The file name is stored unencrypted, so it does not hold the contact's name.
  const fileNameLabel = `lead ${leadId.slice(0, 8)}`;
  return createExport(event, fileNameLabel, {format: 'leadRecord', leadIds: [leadId], language});
}

export async function requestContactArchive(teamId, leadIds, language) {
  const eventIds = [];
  for (const leadId of leadIds) {
    eventIds.push((await getExportableLead(teamId, leadId)).eventId);
  }
  const event = await getTeamEvent(teamId, eventIds[0]);
  const attributes = {format: 'contactArchive', leadIds, leadCount: leadIds.length, language};
  return createExport(event, `contact ${leadIds[0].slice(0, 8)}`, attributes);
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
