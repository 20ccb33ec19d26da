import {mkdir, statfs} from 'node:fs/promises';
import {config} from '../../config/index.js';
import {HttpError} from '../../errors/HttpError.js';
import {MAX_UPLOAD_BYTES} from './mediaKinds.js';

export function createDiskFullError() {
  return new HttpError(507, 'DISK_FULL', 'The volume of MEDIA_DIRECTORY is full');
}

export function isDiskFullError(error) {
  return error.code === 'ENOSPC' || error.code === 'EDQUOT';
}

/** Throws DISK_FULL unless the largest upload fits. */
export async function assertDiskSpaceAvailable() {
  await mkdir(config.mediaDirectory, {recursive: true, mode: 0o700});
  const {bavail, bsize, files, ffree} = await statfs(config.mediaDirectory);
  // A file system without a fixed inode count reports zero for both figures.
  const hasFreeInodes = files === 0 || ffree > 0;
  if (bavail * bsize <= MAX_UPLOAD_BYTES || !hasFreeInodes) {
    throw createDiskFullError();
  }
}
