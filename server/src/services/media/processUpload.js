import {LIMITS} from '@fairjot/domain';
import {fileTypeFromBuffer} from 'file-type';
import sharp from 'sharp';
import {HttpError} from '../../errors/HttpError.js';
import {runDecodeTask} from './decodeQueue.js';
import {addPlateToLightLogo} from './lightLogos.js';

const THUMBNAIL_DIMENSION = 400;
const ORIGINAL_JPEG_QUALITY = 90;
// sharp's errors have no code. These are the messages of libvips and its codecs.
const RESOURCE_ERROR_MESSAGE =
  /out of memory|insufficient memory|bad_alloc|allocat|creat(e|ing) thread/i;

// Maps the MIME types that file-type detects to the ones that downloads are served with. It
// names a container by its brand, and Android's and Chromium's audio files carry video brands.
const ACCEPTED_MIME_TYPES = {
  image: {'image/jpeg': 'image/jpeg', 'image/png': 'image/png', 'image/webp': 'image/webp'},
  audio: {
    'audio/mp4': 'audio/mp4',
    'audio/x-m4a': 'audio/mp4',
    'video/mp4': 'audio/mp4',
    'video/webm': 'audio/webm',
  },
  pdf: {'application/pdf': 'application/pdf'},
};

// No image is processed twice, so libvips' cache would only hold memory.
sharp.cache(false);

function createFileError(status, code, message) {
  return new HttpError(status, code, message, {field: 'file'});
}

export function createFileTooLargeError(maxBytes) {
  return createFileError(413, 'FILE_TOO_LARGE', `file exceeds ${maxBytes} bytes`);
}

function throwImageError(error) {
  if (RESOURCE_ERROR_MESSAGE.test(error.message)) {
    throw new HttpError(503, 'INTERNAL_ERROR', `Decoding file failed: ${error.message}`);
  }
  throw createFileError(422, 'FILE_CORRUPT', `file is damaged or incomplete: ${error.message}`);
}

async function detectMimeType(content, type) {
  const detectedType = (await fileTypeFromBuffer(content))?.mime ?? 'an unknown type';
  const acceptedTypes = ACCEPTED_MIME_TYPES[type];
  if (!acceptedTypes[detectedType]) {
    const expectedTypes = [...new Set(Object.values(acceptedTypes))].join(', ');
    const message = `file has the content of ${detectedType}; expected ${expectedTypes}`;
    throw createFileError(415, 'UNSUPPORTED_FILE_TYPE', message);
  }
  return acceptedTypes[detectedType];
}

/**
 * Returns the image's uncompressed size in bytes. Reads only the header, so a decompression bomb is
 * refused before it is decoded. libvips buffers whole rows, so a very wide image is one too.
 */
async function measureImage(content) {
  const {width, height, channels, depth} = await sharp(content, {limitInputPixels: false})
    .metadata()
    .catch(throwImageError);
  if (width * height > LIMITS.imagePixels || Math.max(width, height) > LIMITS.imageSidePixels) {
    const limits = `${LIMITS.imagePixels} in total and ${LIMITS.imageSidePixels} per side`;
    const message = `file has ${width}×${height} pixels; the limits are ${limits}`;
    throw createFileError(413, 'IMAGE_TOO_LARGE', message);
  }
  return width * height * channels * (depth === 'ushort' ? 2 : 1);
}

/** sharp writes no metadata, which removes the location along with the rest of the EXIF data. */
function encodeImage(content, {format, maxDimension, keepsTransparency, jpegQuality}) {
  // Cameras write JPEG files that decode with harmless warnings.
  const image = sharp(content, {autoOrient: true, failOn: 'error'})
    .resize(maxDimension, maxDimension, {fit: 'inside', withoutEnlargement: true})
    .flatten(keepsTransparency ? false : {background: 'white'});
  const encoder = format === 'png' ? image.png() : image.jpeg({quality: jpegQuality});
  return encoder.toBuffer().catch(throwImageError);
}

async function processImage(content, kind) {
  const options = {...kind, jpegQuality: ORIGINAL_JPEG_QUALITY};
  let original = await encodeImage(content, options);
  if (kind.keepsTransparency) {
    original = await addPlateToLightLogo(original);
  }
  // Encoding can enlarge a file several times, above all a photo that is stored as a PNG.
  let {maxDimension} = kind;
  while (original.length > kind.maxBytes) {
    maxDimension /= 2;
    original = await encodeImage(original, {...options, maxDimension});
  }
  const thumbnail = await encodeImage(original, {...kind, maxDimension: THUMBNAIL_DIMENSION});
  return {mimeType: `image/${kind.format}`, contents: {original, thumbnail}};
}

/**
 * Checks an upload by its content, never by its name or declared type.
 * @param {object} kind an entry of MEDIA_KINDS
 * @returns {Promise<{mimeType: string, contents: {original: Buffer, thumbnail?: Buffer}}>}
 */
export async function processUpload(teamId, content, kind) {
  if (content.length > kind.maxBytes) {
    throw createFileTooLargeError(kind.maxBytes);
  }
  const mimeType = await detectMimeType(content, kind.type);
  if (kind.type === 'image') {
    const decodedBytes = await measureImage(content);
    return runDecodeTask({teamId, decodedBytes}, () => processImage(content, kind));
  }
  if (kind.type === 'pdf' && !content.includes('%%EOF')) {
    throw createFileError(422, 'FILE_CORRUPT', 'file is an incomplete PDF: it has no %%EOF marker');
  }
  return {mimeType, contents: {original: content}};
}
