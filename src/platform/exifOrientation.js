import {read} from '@dr.pogodin/react-native-fs';
import {createReader} from 'exifreader/core';
import {jpeg, png, webp} from 'exifreader/formats';
import {Orientation} from 'exifreader/tags/exif';
import {toByteArray} from 'react-native-quick-base64';

// A JPEG's Exif segment comes first and holds at most 64 KiB.
const HEADER_BYTES = 128 * 1024;

// Per Exif orientation: the clockwise rotation, then the horizontal mirroring, that make it upright.
const CORRECTIONS = {
  1: {degrees: 0, isMirrored: false},
  2: {degrees: 0, isMirrored: true},
  3: {degrees: 180, isMirrored: false},
  4: {degrees: 180, isMirrored: true},
  5: {degrees: 90, isMirrored: true},
  6: {degrees: 90, isMirrored: false},
  7: {degrees: 270, isMirrored: true},
  8: {degrees: 270, isMirrored: false},
};

const reader = createReader({formats: [jpeg, png, webp], tags: [Orientation]});

/** Returns the `{degrees, isMirrored}` that turn the file's stored pixels upright. */
export async function readOrientationCorrection(absolutePath) {
  const header = toByteArray(await read(absolutePath, HEADER_BYTES, 0, 'base64'));
  const tags = await reader.load(header.buffer);
  return CORRECTIONS[tags.exif?.Orientation?.value] ?? CORRECTIONS[1];
}
