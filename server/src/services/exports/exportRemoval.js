// Deleting the row ends access at once, and stops a worker that is still writing the file.
// A job deletes the file, so that a rollback keeps it and a disk error is retried.
import {Op} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {config} from '../../config/index.js';
import {Attendee, Export} from '../../models/index.js';
import {enqueueJob} from '../jobQueue.js';
import {deleteExportFilesModifiedBefore} from './exportFiles.js';
import {EXPORT_LIFETIME_MS} from './exportRequests.js';

// Lower runs first, so a deletion overtakes every waiting export.
const DELETION_PRIORITY = -1;

export async function deleteExports(where, transaction) {
  const rows = await Export.findAll({attributes: ['id', 'teamId'], where, transaction});
  for (const {id, teamId} of rows) {
    await Export.destroy({where: {id}, transaction});
    await enqueueJob('deleteExportFile', {id, teamId}, {priority: DELETION_PRIORITY, transaction});
  }
}

export function deleteExport({id}) {
  return sequelize.transaction(transaction => deleteExports({id}, transaction));
}

/** Called by the lead writer, inside its transaction, for erased, purged and merged-away leads. */
export function deleteExportsOfLeads({teamId, tombstones, transaction}) {
  const leadIds = tombstones.map(tombstone => tombstone.id);
  return deleteExports({teamId, leadIds: {[Op.overlap]: leadIds}}, transaction);
}

/** Called inside the transaction that has erased attendees. */
export async function deleteExportsOfErasedAttendees(teamId, transaction) {
  const rows = await Export.findAll({
    attributes: ['id', 'attendeeIds'],
    where: {teamId, format: 'contactArchive'},
    transaction,
  });
  for (const {id, attendeeIds} of rows) {
    const storedCount = await Attendee.count({where: {teamId, id: attendeeIds}, transaction});
    if (storedCount < attendeeIds.length) {
      await deleteExports({id}, transaction);
    }
  }
}

/** Ends the download URLs and mailed links of a member who stops being an admin. */
export function deleteExportsOfMember(memberId, transaction) {
  return deleteExports({memberId}, transaction);
}

/**
 * Each ZIP export copies the team's files, so repeated ones could fill the disk before they expire.
 * Keeps the newest finished exports that together fit the team's storage quota.
 */
export async function deleteExportsOverQuota(teamId) {
  const rows = await Export.findAll({
    attributes: ['id', 'sizeBytes'],
    where: {teamId, status: 'done'},
    order: [['createdAt', 'DESC']],
  });
  let byteCount = 0;
  for (const row of rows) {
    byteCount += Number(row.sizeBytes);
    if (byteCount > config.teamStorageLimitBytes) {
      await deleteExport(row);
    }
  }
}

export function deleteExpiredExports() {
  const where = {expiresAt: {[Op.lte]: new Date()}};
  return sequelize.transaction(transaction => deleteExports(where, transaction));
}

export function deleteOrphanedExportFiles() {
  return deleteExportFilesModifiedBefore(new Date(Date.now() - EXPORT_LIFETIME_MS));
}
