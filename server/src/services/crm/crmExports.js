import {Op} from 'sequelize';
import {createNotFoundError, HttpError} from '../../errors/HttpError.js';
import {CrmExport, Export, Team} from '../../models/index.js';
import {LINK_LIFETIME_MS} from '../exports/exportLinks.js';
import {deleteExports} from '../exports/exportRemoval.js';
import {createExport} from '../exports/exportRequests.js';
import {getTeamEvent} from '../getTeamEvent.js';

// A device can report the delivery long after the file has expired.
const UNDELIVERED_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const FILE_NAME_PARTS = {new: 'new', newAndChanged: 'changed', all: 'all', repeat: 'repeat'};

export function getCrmPreset({id, crmSettings}) {
  if (!crmSettings) {
    throw new HttpError(409, 'CRM_NOT_CHOSEN', `Team ${id} has no crmSettings`);
  }
  return crmSettings.preset;
}

/**
 * Two undelivered exports would hold the same new leads. A member's own is replaced, and so is
 * another admin's that has waited for as long as a mailed link lasts.
 */
async function replaceUndeliveredExport(eventId, memberId, transaction) {
  const undeliveredRows = await CrmExport.findAll({
    attributes: ['id'],
    where: {eventId, deliveredAt: null},
    transaction,
  });
  const where = {id: undeliveredRows.map(({id}) => id), status: {[Op.ne]: 'failed'}};
  const heartbeatAt = {[Op.gt]: new Date(Date.now() - LINK_LIFETIME_MS)};
  const activeCount = await Export.count({
    where: {...where, memberId: {[Op.ne]: memberId}, heartbeatAt},
    transaction,
  });
  if (activeCount > 0) {
    const message = `Another admin has an undelivered CRM export of event ${eventId}`;
    throw new HttpError(409, 'CRM_EXPORT_IN_PROGRESS', message);
  }
  await deleteExports(where, transaction);
}

export async function requestCrmExport(member, {eventId, scope, repeatedExportId, ...options}) {
  const {teamId} = member;
  const event = await getTeamEvent(teamId, eventId);
  const preset = getCrmPreset(await Team.findByPk(teamId));
  const delivered = {eventId, deliveredAt: {[Op.ne]: null}};
  if (repeatedExportId && !(await CrmExport.count({where: {...delivered, id: repeatedExportId}}))) {
    throw createNotFoundError('CRM export', repeatedExportId);
  }
  // The number tells the exports of one day apart.
  const exportNumber = (await CrmExport.count({where: delivered})) + 1;
  const fileNameParts = {
    label: `leads ${event.name}`,
    suffix: `-${preset}-${exportNumber}-${FILE_NAME_PARTS[scope]}`,
  };
  return createExport(member, event, fileNameParts, options, async ({id}, transaction) => {
    await replaceUndeliveredExport(eventId, member.id, transaction);
    await CrmExport.create({id, teamId, eventId, preset, scope, repeatedExportId}, {transaction});
  });
}

/** Changes nothing for an export of another format. */
export function markCrmExportDownloaded(id) {
  return CrmExport.update({isDownloaded: true}, {where: {id}});
}

/** Marks the export's leads as exported. A repeated call changes nothing. */
export async function markCrmExportDelivered(teamId, id) {
  const crmExport = await CrmExport.findOne({where: {teamId, id, isDownloaded: true}});
  if (!crmExport) {
    throw createNotFoundError('Downloaded CRM export', id);
  }
  await crmExport.update({deliveredAt: crmExport.deliveredAt ?? new Date()});
}

export function deleteUndeliveredCrmExports() {
  const createdAt = {[Op.lt]: new Date(Date.now() - UNDELIVERED_LIFETIME_MS)};
  return CrmExport.destroy({where: {deliveredAt: null, createdAt}});
}
