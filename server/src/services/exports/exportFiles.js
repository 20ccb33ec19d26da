// A file is a sequence of separately encrypted blocks. Neither the worker nor the API holds a whole
// export in memory, and a download sends no byte before its block has been authenticated.
import {existsSync} from 'node:fs';
import {mkdir, open, readdir, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {config} from '../../config/index.js';
import {decryptBuffer, encryptBuffer, ENCRYPTION_OVERHEAD_BYTES} from '../encryption.js';
import {getTeamDirectory} from '../media/mediaFiles.js';
import {getTeamKey} from '../teamKeys.js';

export const BLOCK_BYTES = 256 * 1024;

export function getExportDirectory(teamId) {
  return path.join(getTeamDirectory(teamId), 'exports');
}

function getExportPath({teamId, id}) {
  return path.join(getExportDirectory(teamId), id);
}

/** Binds a block to its export and position. */
function getAssociatedData({id}, blockIndex) {
  return `${id}.${blockIndex}`;
}

async function* splitIntoBlocks(chunks, signal) {
  let pendingBytes = Buffer.alloc(0);
  for await (const chunk of chunks) {
    // A writer is CPU-bound. This lets the heartbeat and the other running export proceed.
    await setImmediate();
    signal.throwIfAborted();
    pendingBytes = Buffer.concat([pendingBytes, Buffer.from(chunk)]);
    while (pendingBytes.length >= BLOCK_BYTES) {
      yield pendingBytes.subarray(0, BLOCK_BYTES);
      pendingBytes = pendingBytes.subarray(BLOCK_BYTES);
    }
  }
  if (pendingBytes.length > 0) {
    yield pendingBytes;
  }
}

/** Encrypts and stores `chunks`, and resolves to their size in bytes. */
export async function writeExportFile(exportRow, chunks, signal) {
  const teamKey = await getTeamKey(exportRow.teamId);
  await mkdir(getExportDirectory(exportRow.teamId), {recursive: true, mode: 0o700});
  const file = await open(getExportPath(exportRow), 'wx', 0o600);
  try {
    let sizeBytes = 0;
    for await (const block of splitIntoBlocks(chunks, signal)) {
      const associatedData = getAssociatedData(exportRow, sizeBytes / BLOCK_BYTES);
      await file.appendFile(encryptBuffer(teamKey, block, associatedData));
      sizeBytes += block.length;
    }
    await file.sync();
    return sizeBytes;
  } finally {
    await file.close();
  }
}

export function hasExportFile(exportRow) {
  return existsSync(getExportPath(exportRow));
}

/** Yields the decrypted blocks. A truncated or modified file fails authentication. */
export async function* readExportFile(exportRow) {
  const teamKey = await getTeamKey(exportRow.teamId);
  const sizeBytes = Number(exportRow.sizeBytes);
  const file = await open(getExportPath(exportRow));
  try {
    for (let offset = 0; offset < sizeBytes; offset += BLOCK_BYTES) {
      const length = Math.min(BLOCK_BYTES, sizeBytes - offset) + ENCRYPTION_OVERHEAD_BYTES;
      const {buffer} = await file.read(Buffer.alloc(length));
      yield decryptBuffer(teamKey, buffer, getAssociatedData(exportRow, offset / BLOCK_BYTES));
    }
  } finally {
    await file.close();
  }
}

/** Succeeds when the file is already absent. */
export function deleteExportFile(exportRow) {
  return rm(getExportPath(exportRow), {force: true});
}

/** Also reaches files without a row, which a killed worker or a backup restore leaves behind. */
export async function deleteExportFilesModifiedBefore(cutoffTime) {
  const teamIds = existsSync(config.mediaDirectory) ? await readdir(config.mediaDirectory) : [];
  for (const teamId of teamIds.filter(id => existsSync(getExportDirectory(id)))) {
    for (const id of await readdir(getExportDirectory(teamId))) {
      const {mtime} = await stat(getExportPath({teamId, id}));
      if (mtime < cutoffTime) {
        await deleteExportFile({teamId, id});
      }
    }
  }
}
