import {randomUUID} from 'node:crypto';
import {getMediaIds, markMediaUploaded} from '@fairjot/domain';
import {createNotFoundError, createValidationError, HttpError} from '../../errors/HttpError.js';
import {Media} from '../../models/index.js';
import {writeLeads} from '../leads/leadWriter.js';
import {deleteMediaFiles, listVariants, readMediaFile, writeMediaFiles} from './mediaFiles.js';
import {MEDIA_KINDS} from './mediaKinds.js';
import {findTeamMedia} from './mediaReader.js';
import {markMediaPresent, replaceMissingFile} from './missingMedia.js';
import {assertStorageAvailable} from './storageQuota.js';

// The time that an admin has to save the form that references an upload.
const TEAM_MEDIA_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Returns the row that holds the id: `media`, or that of an earlier upload of the same file. */
async function insertMedia(media, transaction) {
  await Media.bulkCreate([media], {ignoreDuplicates: true, transaction});
  const storedMedia = await findTeamMedia(media.teamId, media.id, {transaction});
  if (storedMedia.leadId !== media.leadId || storedMedia.kind !== media.kind) {
    throw createValidationError('id', 'already names another file');
  }
  return storedMedia;
}

function assertReferencedType(lead, media) {
  const referencedKind = lead.attachments.find(({id}) => id === media.id)?.kind ?? 'card';
  // Types are compared instead of kinds, because a merge can turn a card into a photo.
  if (MEDIA_KINDS.get(referencedKind).type !== MEDIA_KINDS.get(media.kind).type) {
    throw createValidationError('kind', `must be "${referencedKind}" for this id`);
  }
}

/** Returns the stored row, or null when the lead no longer references the file. */
async function attachToLead(media, leadId) {
  let storedMedia = null;
  await writeLeads({teamId: media.teamId, leadIds: [leadId]}, async workspace => {
    const lead = workspace.getSurvivor(leadId);
    if (!lead) {
      throw createNotFoundError('Lead', leadId);
    }
    if (lead.uploadedMediaIds?.includes(media.id)) {
      storedMedia = await findTeamMedia(media.teamId, media.id, workspace);
    } else if (getMediaIds(lead).includes(media.id)) {
      assertReferencedType(lead, media);
      storedMedia = await insertMedia({...media, leadId: lead.id}, workspace.transaction);
      workspace.setLead(markMediaUploaded(lead, media.id));
    }
  });
  return storedMedia;
}

function attachToTeam(media) {
  const retainUntil = new Date(Date.now() + TEAM_MEDIA_RETENTION_MS);
  return insertMedia({...media, leadId: null, retainUntil});
}

async function isFileIntact(media) {
  const contents = await Promise.all(
    listVariants(media).map(variant => readMediaFile(media.teamId, media.fileId, variant)),
  );
  return !contents.includes(null);
}

/** Handles a further upload of a stored id. Resolves to whether the row now names its files. */
async function repairMedia(storedMedia, upload) {
  if (await isFileIntact(storedMedia)) {
    await markMediaPresent(storedMedia);
    return false;
  }
  return upload.kind === storedMedia.kind && replaceMissingFile(storedMedia, upload);
}

/**
 * Stores an upload and resolves, once it is durable, to whether the server holds a file with this
 * id. The first upload of an id wins, so a retry changes nothing and a signature stays as signed.
 * Only a missing file is replaced. `mimeType` and `contents` come from `processUpload`.
 */
export async function storeUpload(teamId, {id, kind, leadId, mimeType, contents}) {
  // The row of a file that a restore has lost has no size yet.
  if (!(await findTeamMedia(teamId, id))?.sizeBytes) {
    await assertStorageAvailable(teamId);
  }
  const media = {
    teamId,
    id,
    kind,
    mimeType,
    sizeBytes: contents.original.length,
    fileId: randomUUID(),
    hasThumbnail: 'thumbnail' in contents,
  };
  await writeMediaFiles(teamId, media.fileId, contents);

  let storedMedia;
  try {
    storedMedia = await (leadId ? attachToLead(media, leadId) : attachToTeam(media));
  } catch (error) {
    // After a database error the commit may have succeeded, so deleteOrphanedFiles decides.
    if (error instanceof HttpError) {
      await deleteMediaFiles(teamId, [media.fileId]);
    }
    throw error;
  }
  const isFileReferenced =
    storedMedia && (storedMedia.fileId === media.fileId || (await repairMedia(storedMedia, media)));
  if (!isFileReferenced) {
    await deleteMediaFiles(teamId, [media.fileId]);
  }
  return storedMedia !== null;
}
