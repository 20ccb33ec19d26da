import {stat} from 'node:fs/promises';
import path from 'node:path';
import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {Media, Team} from '../../models/index.js';
import {enqueueJob} from '../jobQueue.js';
import {deleteMediaFiles, getFileId, getMediaDirectory, listMediaFileNames} from './mediaFiles.js';

// A younger file without a row can belong to an upload that has not committed yet.
const MIN_ORPHAN_AGE_MS = 60 * 60 * 1000;

/** Deletes the documents, logos and start images that are unreferenced and past `retainUntil`. */
export function deleteUnreferencedMedia() {
  return sequelize.transaction(async transaction => {
    const rows = await sequelize.query(
      `DELETE FROM media
       WHERE lead_id IS NULL AND retain_until <= now()
         AND NOT EXISTS (
           SELECT FROM teams
           WHERE teams.id = media.team_id AND media.id IN (logo_id, start_image_id))
         AND NOT EXISTS (
           SELECT FROM materials
           WHERE materials.team_id = media.team_id AND materials.media_id = media.id)
       RETURNING team_id AS "teamId", file_id AS "fileId"`,
      {type: QueryTypes.SELECT, transaction},
    );
    for (const {teamId, fileId} of rows) {
      await enqueueJob('deleteMediaFiles', {teamId, fileIds: [fileId]}, {transaction});
    }
  });
}

async function deleteOrphanedTeamFiles(teamId) {
  const directoryPath = getMediaDirectory(teamId);
  const fileNames = await listMediaFileNames(teamId);
  const rows = await Media.findAll({attributes: ['fileId'], where: {teamId}, raw: true});
  const storedFileIds = new Set(rows.map(row => row.fileId));

  const orphanedFileIds = [];
  for (const fileName of fileNames.filter(name => !storedFileIds.has(getFileId(name)))) {
    const {mtimeMs} = await stat(path.join(directoryPath, fileName));
    if (Date.now() - mtimeMs > MIN_ORPHAN_AGE_MS) {
      orphanedFileIds.push(getFileId(fileName));
    }
  }
  await deleteMediaFiles(teamId, orphanedFileIds);
}

/** Deletes the files of uploads that failed between their disk write and their commit. */
export async function deleteOrphanedFiles() {
  for (const team of await Team.findAll({attributes: ['id'], raw: true})) {
    await deleteOrphanedTeamFiles(team.id);
  }
}
