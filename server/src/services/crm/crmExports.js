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
  const ofOtherAdmin = {memberId: {[Op.ne]: memberId}};
  const afterCutoff = {[Op.gt]: new Date(Date.now() - LINK_LIFETIME_MS)};
  const activeCount = await Export.count({
    where: {...where, ...ofOtherAdmin, heartbeatAt: afterCutoff},
    transaction,
  });
  // A device deletes the `Export` before it reports the delivery.
  const pendingCount = await CrmExport.count({
    where: {eventId, ...ofOtherAdmin, pendingSince: afterCutoff},
    transaction,
  });
  if (activeCount + pendingCount > 0) {
    const message = `Another admin has an undelivered CRM export of event ${eventId}`;
    throw new HttpError(409, 'CRM_EXPORT_IN_PROGRESS', message);
  }
  await deleteExports(where, transaction);
  await CrmExport.update({pendingSince: null}, {where: {id: where.id}, transaction});
}

export async function requestCrmExport(member, {eventId, scope, repeatedExportId, ...options}) {
  const {id: memberId, teamId} = member;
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
    await replaceUndeliveredExport(eventId, memberId, transaction);
    await CrmExport.create(
      {id, teamId, eventId, memberId, preset, scope, repeatedExportId},
      {transaction},
    );
  });
}

/** Changes nothing for a delivered export, or one of another format. */
export function markCrmExportDownloaded(id) {
  const changes = {isDownloaded: true, pendingSince: new Date()};
  return CrmExport.update(changes, {where: {id, deliveredAt: null}});
}

/** Marks the export's leads as exported. Changes nothing for a repeat or another format. */
export function markCrmExportDelivered(id) {
  const changes = {deliveredAt: new Date(), pendingSince: null};
  return CrmExport.update(changes, {where: {id, deliveredAt: null}});
}

export async function confirmCrmDelivery(teamId, id) {
  if (!(await CrmExport.count({where: {teamId, id, isDownloaded: true}}))) {
    throw createNotFoundError('Downloaded CRM export', id);
  }
  await markCrmExportDelivered(id);
}

/** Keeps the ledger entries, because another device can still confirm the delivery. */
export async function cancelCrmDelivery(teamId, id) {
  const [updatedCount] = await CrmExport.update({pendingSince: null}, {where: {teamId, id}});
  if (updatedCount === 0) {
    throw createNotFoundError('CRM export', id);
  }
}

export function deleteUndeliveredCrmExports() {
  const createdAt = {[Op.lt]: new Date(Date.now() - UNDELIVERED_LIFETIME_MS)};
  return CrmExport.destroy({where: {deliveredAt: null, createdAt}});
}
