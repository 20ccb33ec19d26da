import {TemporaryDirectoryPath, mkdir, readDir, unlink} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';

// On Android this is the cache directory, which react-native-share's file provider exposes.
const TEMPORARY_ROOT = TemporaryDirectoryPath.replace(/\/$/, '');
const OWN_PREFIX = 'fairjot-';
// The Android image picker leaves a second copy of each picked photo behind.
const IMAGE_PICKER_PREFIX = 'rn_image_picker_lib_temp_';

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
  const staleEntries = entries.filter(
    ({name}) => name.startsWith(OWN_PREFIX) || name.startsWith(IMAGE_PICKER_PREFIX),
  );
  await Promise.all(staleEntries.map(entry => unlink(entry.path)));
}
