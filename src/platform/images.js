import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {readOrientationCorrection} from './exifOrientation';
import {convertPathToUri, convertUriToPath} from './fileUris';
import {createTemporaryPath} from './temporaryFiles';

const JPEG_QUALITY = 85;
const WHITE = {r: 1, g: 1, b: 1, a: 1};
const FULL_IMAGE = {x: 0, y: 0, width: 1, height: 1};
const NO_CORRECTION = {degrees: 0, isMirrored: false};

/**
 * Runs `processImages(track)` and then frees every bitmap whose promise was passed to `track`.
 * A decoded photo takes about 48 MB, too much to leave to the garbage collector.
 */
async function runWithBitmaps(processImages) {
  const bitmaps = [];
  async function track(bitmapPromise) {
    const bitmap = await bitmapPromise;
    bitmaps.push(bitmap);
    return bitmap;
  }
  try {
    return await processImages(track);
  } finally {
    bitmaps.forEach(bitmap => bitmap.dispose());
  }
}

async function loadUprightImage(uri, track) {
  const path = convertUriToPath(uri);
  let image = await track(Images.loadFromFileAsync(path));
  // UIImage applies the Exif orientation itself; Android's BitmapFactory ignores it.
  const {degrees, isMirrored} =
    Platform.OS === 'android' ? await readOrientationCorrection(path) : NO_CORRECTION;
  if (degrees !== 0) {
    image = await track(image.rotateAsync(degrees));
  }
  return isMirrored ? track(image.mirrorHorizontallyAsync()) : image;
}

function cropImage(image, {x, y, width, height}) {
  const convertToPixels = (fraction, size) => Math.round(Math.min(Math.max(fraction, 0), 1) * size);
  return image.cropAsync(
    convertToPixels(x, image.width),
    convertToPixels(y, image.height),
    convertToPixels(x + width, image.width),
    convertToPixels(y + height, image.height),
  );
}

async function flattenOnWhite(image, track) {
  // With enableAlpha false, Android allocates 16-bit color.
  const background = await track(
    Images.createBlankImageAsync(image.width, image.height, true, WHITE),
  );
  return track(background.renderIntoAsync(image, 0, 0, image.width, image.height));
}

async function saveImage(image, format) {
  const path = createTemporaryPath(format);
  await image.saveToFileAsync(path, format, JPEG_QUALITY);
  return {uri: convertPathToUri(path), width: image.width, height: image.height};
}

/** Compares whole 32-bit pixels, so the platform's channel order does not matter. */
async function isSingleColor(image) {
  const pixels = new Uint32Array((await image.toRawPixelDataAsync()).buffer);
  return pixels.every(pixel => pixel === pixels[0]);
}

/**
 * Saves a copy of the PNG at `absolutePath` whose transparent pixels are white. Resolves to null
 * if that copy would be blank.
 */
export function createOpaquePng(absolutePath) {
  return runWithBitmaps(async track => {
    const image = await track(Images.loadFromFileAsync(absolutePath));
    const opaqueImage = await flattenOnWhite(image, track);
    return (await isSingleColor(opaqueImage)) ? null : saveImage(opaqueImage, 'png');
  });
}

export const images = {
  /**
   * Saves an upright copy without metadata. `getCrop({width, height})` receives the upright size,
   * and returns a region in fractions of it.
   */
  resizeImage(uri, {maxDimension, format = 'jpeg', getCrop}) {
    return runWithBitmaps(async track => {
      const source = await loadUprightImage(uri, track);
      const crop = getCrop?.(source);
      const region = crop ?? FULL_IMAGE;
      const longestSide = Math.max(source.width * region.width, source.height * region.height);
      const scale = Math.min(1, maxDimension / longestSide);
      const scaleSide = size => Math.max(1, Math.round(size * scale));

      // Resizing comes first, also at scale 1: on iOS it redraws the pixels upright, whereas
      // cropping addresses the stored pixels.
      const resized = await track(
        source.resizeAsync(scaleSide(source.width), scaleSide(source.height)),
      );
      const cropped = crop ? await track(cropImage(resized, crop)) : resized;

      // Android's JPEG encoder turns transparent pixels black.
      return format === 'png'
        ? saveImage(cropped, 'png')
        : saveImage(await flattenOnWhite(cropped, track), 'jpg');
    });
  },
};
