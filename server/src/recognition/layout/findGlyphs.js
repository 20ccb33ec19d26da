import {findConnectedComponents} from './connectedComponents.js';
import {applyMedianFilter, createImage, dilateImage, downsampleImage} from './filters.js';

const DARK = 1;
const LIGHT = 2;
const BLOCK_SIZE = 4;
const BACKGROUND_RADIUS = 7;
const PEAK_RADIUS = 2;
const MIN_CONTRAST = 9;
const PEAK_FRACTION = 0.5;
const MIN_GLYPH_SIZE = 5;
const MAX_GLYPH_SIZE = 220;
const MAX_GLYPH_COUNT = 2500;

/** Calls `visit(pixelIndex, blockIndex)` for each pixel that lies in one of `blocks`. */
function forEachPixel(image, blocks, visit) {
  for (let y = 0; y < blocks.height * BLOCK_SIZE; y++) {
    const blockOffset = Math.floor(y / BLOCK_SIZE) * blocks.width;
    for (let x = 0; x < blocks.width * BLOCK_SIZE; x++) {
      visit(y * image.width + x, blockOffset + Math.floor(x / BLOCK_SIZE));
    }
  }
}

/** Returns, per block, the strongest deviation from `background` nearby in each direction. */
function measurePeaks(image, background) {
  const dark = createImage(background.width, background.height);
  const light = createImage(background.width, background.height);
  forEachPixel(image, background, (index, block) => {
    const difference = image.pixels[index] - background.pixels[block];
    if (difference > light.pixels[block]) light.pixels[block] = difference;
    else if (-difference > dark.pixels[block]) dark.pixels[block] = -difference;
  });
  return {dark: dilateImage(dark, PEAK_RADIUS), light: dilateImage(light, PEAK_RADIUS)};
}

/** Marks the pixels that deviate from the background by a large part of the local peak. */
function createInkMask(image, background) {
  const {dark, light} = measurePeaks(image, background);
  // Half of the opposite peak is the floor, which suppresses the halos around strokes.
  const getThresholds = (peaks, opposite) =>
    peaks.pixels.map((peak, block) =>
      Math.max(MIN_CONTRAST, PEAK_FRACTION * Math.max(peak, opposite.pixels[block] / 2)),
    );
  const darkThresholds = getThresholds(dark, light);
  const lightThresholds = getThresholds(light, dark);
  const mask = createImage(image.width, image.height);
  forEachPixel(image, background, (index, block) => {
    const difference = image.pixels[index] - background.pixels[block];
    if (difference > lightThresholds[block]) mask.pixels[index] = LIGHT;
    else if (-difference > darkThresholds[block]) mask.pixels[index] = DARK;
  });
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
 * @returns {{runs, area, x, y, size, isDark, contrast}[]} (x, y) is the center.
 */
export function findGlyphs(image) {
  const background = applyMedianFilter(downsampleImage(image, BLOCK_SIZE), BACKGROUND_RADIUS);
  const getSize = ({left, right, top, bottom}) => Math.max(right - left, bottom - top);
  return findConnectedComponents(createInkMask(image, background))
    .filter(component => getSize(component) >= MIN_GLYPH_SIZE && component.area >= 8)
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
    .sort((first, second) => second.contrast - first.contrast)
    .slice(0, MAX_GLYPH_COUNT);
}
