import {getQuantile} from '../statistics.js';
import {findConnectedComponents} from './connectedComponents.js';
import {applyMedianFilter, createImage, dilateImage, downsampleImage} from './filters.js';
import {removeThinLines} from './removeThinLines.js';

const DARK = 1;
const LIGHT = 2;
export const BLOCK_SIZE = 4;
const BACKGROUND_RADIUS = 7;
const PEAK_RADIUS = 2;
const MIN_CONTRAST = 9;
const MIN_RELATIVE_CONTRAST = 0.1;
const PEAK_FRACTION = 0.4;
const MIN_GLYPH_SIZE = 5;
const MIN_GLYPH_AREA = 8;
const MAX_GLYPH_SIZE = 320;
const MAX_GLYPH_COUNT = 1800;

/** Returns the image without its text, with one pixel per block of BLOCK_SIZE × BLOCK_SIZE. */
export function estimateBackground(image) {
  return applyMedianFilter(downsampleImage(image, BLOCK_SIZE), BACKGROUND_RADIUS);
}

/** Returns, per block, the strongest deviation from `background` nearby in each direction. */
function measurePeaks(image, background) {
  const dark = createImage(background.width, background.height);
  const light = createImage(background.width, background.height);
  const {pixels} = image;
  for (let y = 0; y < background.height * BLOCK_SIZE; y++) {
    const blockOffset = Math.floor(y / BLOCK_SIZE) * background.width;
    for (let column = 0; column < background.width; column++) {
      const block = blockOffset + column;
      const start = y * image.width + column * BLOCK_SIZE;
      let min = 255;
      let max = 0;
      for (let index = start; index < start + BLOCK_SIZE; index++) {
        min = Math.min(min, pixels[index]);
        max = Math.max(max, pixels[index]);
      }
      dark.pixels[block] = Math.max(dark.pixels[block], background.pixels[block] - min);
      light.pixels[block] = Math.max(light.pixels[block], max - background.pixels[block]);
    }
  }
  return {dark: dilateImage(dark, PEAK_RADIUS), light: dilateImage(light, PEAK_RADIUS)};
}

/** Marks the pixels that deviate from the background by a large part of the local peak. */
function createInkMask(image, background) {
  const {dark, light} = measurePeaks(image, background);
  // Paper grain and noise are far weaker than the strongest print.
  const strongestPeak = getQuantile(
    dark.pixels.filter((peak, block) => block % 16 === 0),
    0.98,
  );
  const minContrast = Math.max(MIN_CONTRAST, MIN_RELATIVE_CONTRAST * strongestPeak);
  // Part of the opposite peak is the floor, which suppresses the halos around strokes.
  const getThresholds = (peaks, opposite) =>
    peaks.pixels.map((peak, block) =>
      Math.max(minContrast, PEAK_FRACTION * Math.max(peak, 0.6 * opposite.pixels[block])),
    );
  const darkThresholds = getThresholds(dark, light);
  const lightThresholds = getThresholds(light, dark);
  const {pixels} = image;
  const mask = createImage(image.width, image.height);
  for (let y = 0; y < background.height * BLOCK_SIZE; y++) {
    const blockOffset = Math.floor(y / BLOCK_SIZE) * background.width;
    for (let column = 0; column < background.width; column++) {
      const block = blockOffset + column;
      const start = y * image.width + column * BLOCK_SIZE;
      const darkLevel = background.pixels[block] - darkThresholds[block];
      const lightLevel = background.pixels[block] + lightThresholds[block];
      for (let index = start; index < start + BLOCK_SIZE; index++) {
        if (pixels[index] < darkLevel) {
          mask.pixels[index] = DARK;
        } else if (pixels[index] > lightLevel) {
          mask.pixels[index] = LIGHT;
        }
      }
    }
  }
  return mask;
}

function measureContrast(image, background, {runs, area}) {
  let sum = 0;
  for (const {y, start, end} of runs) {
    const blockOffset = Math.floor(y / BLOCK_SIZE) * background.width;
    for (let x = start; x < end; x++) {
      const level = background.pixels[blockOffset + Math.floor(x / BLOCK_SIZE)];
      sum += Math.abs(image.pixels[y * image.width + x] - level);
    }
  }
  return sum / area;
}

/**
 * Finds the connected components of glyph size, dark on light and light on dark.
 * @param {{isFullSize: boolean}} options In a smaller copy, a card's edge passes for a thin line.
 * @returns {{runs, area, x, y, size, isDark, contrast}[]} (x, y) is the center.
 */
export function findGlyphs(image, background, {isFullSize}) {
  const getSize = ({left, right, top, bottom}) => Math.max(right - left, bottom - top);
  // On a crowded photo, the glyphs near the center are the ones most likely on the card.
  const getPriority = ({x, y, contrast}) =>
    contrast * (1 - Math.hypot(x / image.width - 0.5, y / image.height - 0.5)) ** 2;
  return findConnectedComponents(createInkMask(image, background))
    .flatMap(component =>
      isFullSize && getSize(component) > MAX_GLYPH_SIZE ? removeThinLines(component) : [component],
    )
    .filter(component => getSize(component) >= MIN_GLYPH_SIZE && component.area >= MIN_GLYPH_AREA)
    .filter(component => getSize(component) <= MAX_GLYPH_SIZE)
    .map(component => ({
      runs: component.runs,
      area: component.area,
      x: (component.left + component.right) / 2,
      y: (component.top + component.bottom) / 2,
      size: getSize(component),
      isDark: component.value === DARK,
      contrast: measureContrast(image, background, component),
    }))
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_GLYPH_COUNT);
}
