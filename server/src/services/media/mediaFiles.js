import {existsSync} from 'node:fs';
import {mkdir, open, readdir, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {config} from '../../config/index.js';
import {decryptBuffer, encryptBuffer} from '../encryption.js';
import {getTeamKey} from '../teamKeys.js';
import {createDiskFullError, isDiskFullError} from './diskSpace.js';

const VARIANTS = ['original', 'thumbnail'];

export function getTeamDirectory(teamId) {
  return path.join(config.mediaDirectory, teamId);
}

export function getMediaDirectory(teamId) {
  return path.join(getTeamDirectory(teamId), 'media');
}

function getFileName(fileId, variant) {
  return `${fileId}.${variant}`;
}

export function getFileId(fileName) {
  return path.parse(fileName).name;
}

export function listVariants({hasThumbnail}) {
  return hasThumbnail ? VARIANTS : ['original'];
}

export function listVariantFileNames(media) {
  return listVariants(media).map(variant => getFileName(media.fileId, variant));
}

export async function listMediaFileNames(teamId) {
  const directoryPath = getMediaDirectory(teamId);
  return existsSync(directoryPath) ? readdir(directoryPath) : [];
}

async function writeDurably(filePath, content) {
  const file = await open(filePath, 'wx', 0o600);
  try {
    await file.writeFile(content);
    await file.sync();
  } finally {
    await file.close();
  }
}

/** A new entry survives a power loss only after its directory is synced. */
async function syncDirectory(directoryPath) {
  const directory = await open(directoryPath, 'r');
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

async function writeVariants(teamId, fileId, contents) {
  const teamKey = await getTeamKey(teamId);
  const directoryPath = getMediaDirectory(teamId);
  for (const [variant, content] of Object.entries(contents)) {
    const fileName = getFileName(fileId, variant);
    const ciphertext = encryptBuffer(teamKey, content, fileName);
    await writeDurably(path.join(directoryPath, fileName), ciphertext);
  }
  await syncDirectory(directoryPath);
}

async function createMediaDirectory(teamId) {
  if (await mkdir(getMediaDirectory(teamId), {recursive: true, mode: 0o700})) {
    await syncDirectory(getTeamDirectory(teamId));
    await syncDirectory(config.mediaDirectory);
  }
}

/**
 * Encrypts and stores `contents`, a buffer for each variant. Resolves when they are on disk, and
 * leaves no partial file when it rejects.
 */
export async function writeMediaFiles(teamId, fileId, contents) {
  try {
    await createMediaDirectory(teamId);
    await writeVariants(teamId, fileId, contents);
  } catch (error) {
    await deleteMediaFiles(teamId, [fileId]);
    throw isDiskFullError(error) ? createDiskFullError() : error;
  }
}

/** Resolves to null when the file is absent or fails authentication. */
export async function readMediaFile(teamId, fileId, variant) {
  const teamKey = await getTeamKey(teamId);
  const fileName = getFileName(fileId, variant);
  const ciphertext = await readFile(path.join(getMediaDirectory(teamId), fileName)).catch(error =>
    error.code === 'ENOENT' ? null : Promise.reject(error),
  );
  try {
    return ciphertext && decryptBuffer(teamKey, ciphertext, fileName);
  } catch {
    return null;
  }
}

/** Succeeds when a file is already absent. */
export async function deleteMediaFiles(teamId, fileIds) {
  for (const fileId of fileIds) {
    for (const variant of VARIANTS) {
      await rm(path.join(getMediaDirectory(teamId), getFileName(fileId, variant)), {force: true});
    }
  }
}

export function deleteTeamFiles(teamId) {
  return rm(getTeamDirectory(teamId), {recursive: true, force: true});
}
