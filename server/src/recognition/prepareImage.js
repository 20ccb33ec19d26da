import {LIMITS} from '@fairjot/domain';
import {fileTypeFromBuffer} from 'file-type';
import sharp from 'sharp';
import {toGrayscale} from './toGrayscale.js';

const SUPPORTED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_WORKING_SIZE = 1800;
const MIN_WORKING_SIZE = 1000;
const ENLARGEMENT_FACTOR = 1.6;

function createImageError(code, message, cause) {
  return Object.assign(new Error(message, {cause}), {code});
}

function throwCorruptFileError(cause) {
  throw createImageError('FILE_CORRUPT', `The image cannot be decoded: ${cause.message}`, cause);
}

async function assertSupportedType(imageBuffer) {
  const mimeType = (await fileTypeFromBuffer(imageBuffer))?.mime ?? 'unknown';
  if (!SUPPORTED_MIME_TYPES.includes(mimeType)) {
    const message = `File type is ${mimeType}; expected ${SUPPORTED_MIME_TYPES.join(', ')}`;
    throw createImageError('UNSUPPORTED_FILE_TYPE', message);
  }
}

/**
 * Decodes a photo to upright grayscale pixels at the working size.
 * @returns {Promise<{pixels: Uint8Array, width: number, height: number}>} `pixels` is in shared
 *   memory, so that worker threads read it without a copy.
 */
export async function prepareImage(imageBuffer) {
  await assertSupportedType(imageBuffer);
  const decoder = sharp(imageBuffer, {limitInputPixels: false, failOn: 'error'});
  const {width, height} = await decoder.metadata().catch(throwCorruptFileError);
  if (width * height > LIMITS.imagePixels) {
    const message = `Image is ${width}×${height} pixels; the limit is ${LIMITS.imagePixels} pixels`;
    throw createImageError('IMAGE_TOO_LARGE', message);
  }

  const enlargedSize = Math.round(Math.max(width, height) * ENLARGEMENT_FACTOR);
  const size = Math.min(MAX_WORKING_SIZE, Math.max(MIN_WORKING_SIZE, enlargedSize));
  const {data, info} = await decoder
    .autoOrient()
    .flatten({background: 'white'})
    .resize(size, size, {fit: 'inside'})
    .toColorspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(throwCorruptFileError);
  return toGrayscale({pixels: data, width: info.width, height: info.height});
}
