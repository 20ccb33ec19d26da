import {TemporaryDirectoryPath, mkdir, readDir, unlink} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid, validate as isUuid} from 'uuid';

// On Android this is the cache directory, which react-native-share's file provider exposes.
const TEMPORARY_ROOT = TemporaryDirectoryPath.replace(/\/$/, '');
const OWN_PREFIX = 'fairjot-';
// The image picker's and the camera's files on Android.
const LIBRARY_PREFIXES = ['rn_image_picker_lib_temp_', 'VisionCamera_'];

/** On iOS the image picker and the camera name a file by a bare UUID. */
function isAppFile(name) {
  const hasPrefix = [OWN_PREFIX, ...LIBRARY_PREFIXES].some(prefix => name.startsWith(prefix));
  return hasPrefix || isUuid(name.split('.')[0]);
}

export function createTemporaryPath(extension) {
  return `${TEMPORARY_ROOT}/${OWN_PREFIX}${createUuid()}.${extension}`;
}

export async function createTemporaryDirectory() {
  const directory = `${TEMPORARY_ROOT}/${OWN_PREFIX}${createUuid()}`;
  await mkdir(directory);
  return directory;
}

/** Deletes what earlier runs left, such as shared exports. Call it once, at launch. */
export async function deleteStaleTemporaryFiles() {
  const entries = await readDir(TEMPORARY_ROOT);
  const staleEntries = entries.filter(entry => isAppFile(entry.name));
  await Promise.all(staleEntries.map(entry => unlink(entry.path)));
}
