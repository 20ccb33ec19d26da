import {mkdir, open, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {config} from '../../config/index.js';
import {decryptBuffer, encryptBuffer} from '../encryption.js';
import {getTeamKey} from '../teamKeys.js';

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

/** Encrypts and stores `contents`, a buffer for each variant. Resolves when they are on disk. */
export async function writeMediaFiles(teamId, fileId, contents) {
  const teamKey = await getTeamKey(teamId);
  const directoryPath = getMediaDirectory(teamId);
  if (await mkdir(directoryPath, {recursive: true, mode: 0o700})) {
    await syncDirectory(getTeamDirectory(teamId));
    await syncDirectory(config.mediaDirectory);
  }
  await Promise.all(
    Object.entries(contents).map(([variant, content]) => {
      const fileName = getFileName(fileId, variant);
      const ciphertext = encryptBuffer(teamKey, content, fileName);
      return writeDurably(path.join(directoryPath, fileName), ciphertext);
    }),
  );
  await syncDirectory(directoryPath);
}

export async function readMediaFile(teamId, fileId, variant) {
  const fileName = getFileName(fileId, variant);
  const ciphertext = await readFile(path.join(getMediaDirectory(teamId), fileName));
  return decryptBuffer(await getTeamKey(teamId), ciphertext, fileName);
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
