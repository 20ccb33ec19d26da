// A row can outlive its file, for example after a restore from a backup that lacks the file. The
// row stays, and a change of the team's `mediaMissingAt` asks its devices to upload their copies.
import {Op} from 'sequelize';
import {logger} from '../../config/logger.js';
import {Media, Team} from '../../models/index.js';
import {changeTeam} from '../changeTeam.js';
import {deleteMediaFiles, listMediaFileNames, listVariantFileNames} from './mediaFiles.js';

const MISSING_MEDIA_PAGE_SIZE = 1000;

export async function recordMissingFiles(teamId, fileIds) {
  const where = {teamId, fileId: fileIds, isMissing: false};
  if ((await Media.count({where})) === 0) {
    return;
  }
  await changeTeam(teamId, async ({team, transaction}) => {
    const [fileCount] = await Media.update({isMissing: true}, {where, transaction});
    await team.update({mediaMissingAt: new Date()}, {transaction});
    logger.error({teamId, fileCount}, 'Media files are missing or damaged');
  });
}

/** Compares every team's rows with its directory. A read finds a missing file by itself. */
export async function detectMissingFiles() {
  for (const {id: teamId} of await Team.findAll({attributes: ['id'], raw: true})) {
    // A file is written before its row and deleted after it, so the rows are read first.
    const attributes = ['fileId', 'hasThumbnail'];
    const rows = await Media.findAll({attributes, where: {teamId}, raw: true});
    const fileNames = new Set(await listMediaFileNames(teamId));
    const missingFileIds = rows
      .filter(media => listVariantFileNames(media).some(fileName => !fileNames.has(fileName)))
      .map(media => media.fileId);
    await recordMissingFiles(teamId, missingFileIds);
  }
}

/** Returns one page, ordered by id, of the missing files that `member` may upload. */
export async function listMissingMedia({teamId, role}, afterId) {
  const rows = await Media.findAll({
    attributes: ['id', 'kind', 'leadId'],
    where: {
      teamId,
      isMissing: true,
      ...(afterId && {id: {[Op.gt]: afterId}}),
      ...(role !== 'admin' && {leadId: {[Op.ne]: null}}),
    },
    order: ['id'],
    limit: MISSING_MEDIA_PAGE_SIZE,
    raw: true,
  });
  return {items: rows, hasMore: rows.length === MISSING_MEDIA_PAGE_SIZE};
}

export async function markMediaPresent({fileId}) {
  await Media.update({isMissing: false}, {where: {fileId, isMissing: true}});
}

/** Points the row at the files of `upload`. Resolves to false if another upload has done so. */
export async function replaceMissingFile({teamId, fileId: missingFileId}, upload) {
  const {fileId, mimeType, sizeBytes} = upload;
  const [updatedCount] = await Media.update(
    {fileId, mimeType, sizeBytes, isMissing: false},
    {where: {fileId: missingFileId}},
  );
  await deleteMediaFiles(teamId, [missingFileId]);
  return updatedCount === 1;
}
