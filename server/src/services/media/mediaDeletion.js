// A row is deleted in the transaction that drops its last reference, which ends access at once.
// A job deletes the files, so that a rollback keeps them and a disk error is retried.
import {getSurvivorId} from '@fairjot/domain';
import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {Media} from '../../models/index.js';
import {enqueueJob} from '../jobQueue.js';

/** A merge moves files between leads, so a file is dropped only if no changed lead has it. */
function getDroppedMediaIds(changes) {
  const referencedIds = new Set(changes.flatMap(({after}) => after.uploadedMediaIds ?? []));
  return changes
    .flatMap(({before}) => before?.uploadedMediaIds ?? [])
    .filter(mediaId => !referencedIds.has(mediaId));
}

/** Moves the media of merged-away leads to their survivors, and deletes what a lead dropped. */
export async function updateLeadMedia({teamId, changes, transaction}) {
  const getLead = leadId => changes.find(({after}) => after.id === leadId)?.after;
  for (const {after} of changes.filter(change => change.after.mergedIntoId)) {
    const leadId = getSurvivorId(getLead, after.id);
    await Media.update({leadId}, {where: {leadId: after.id}, transaction});
  }
  const droppedIds = getDroppedMediaIds(changes);
  if (droppedIds.length > 0) {
    const rows = await sequelize.query(
      'DELETE FROM media WHERE team_id = $1 AND id = ANY($2::uuid[]) RETURNING file_id AS "fileId"',
      {bind: [teamId, droppedIds], type: QueryTypes.SELECT, transaction},
    );
    const fileIds = rows.map(row => row.fileId);
    await enqueueJob('deleteMediaFiles', {teamId, fileIds}, {transaction});
  }
}

/** Deletes team media at `deleteAt`, unless the team configuration references it by then. */
export async function scheduleMediaDeletion(teamId, mediaIds, options = {}) {
  const {deleteAt = new Date(), transaction} = options;
  if (mediaIds.length > 0) {
    await Media.update(
      {retainUntil: deleteAt},
      {where: {teamId, id: mediaIds, leadId: null}, transaction},
    );
    await enqueueJob('deleteUnreferencedMedia', {}, {runAt: deleteAt, transaction});
  }
}

/** Deletes the team's whole directory, with its media and exports. */
export function scheduleTeamFileDeletion(teamId, {transaction} = {}) {
  return enqueueJob('deleteTeamFiles', {teamId}, {transaction});
}
