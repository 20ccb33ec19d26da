import {getMedian} from './statistics.js';

const CHANNEL_COUNT = 3;
const SAMPLE_GRID_SIZE = 16;
const MIN_LIGHT_PAPER_LEVEL = 120;
const MAX_DARK_PAPER_LEVEL = 90;

/** Returns the median red, green and blue of the image's center, where the card usually is. */
function estimatePaperColor({pixels, width, height}) {
  const offsets = Array.from({length: SAMPLE_GRID_SIZE ** 2}, (_, index) => {
    const x = width * (0.25 + (0.5 * (index % SAMPLE_GRID_SIZE)) / SAMPLE_GRID_SIZE);
    const y = height * (0.25 + (0.5 * index) / SAMPLE_GRID_SIZE ** 2);
    return CHANNEL_COUNT * (Math.floor(y) * width + Math.floor(x));
  });
  return [0, 1, 2].map(channel => getMedian(offsets.map(offset => pixels[offset + channel])));
}

const getLuma = (red, green, blue) => (77 * red + 150 * green + 29 * blue) >> 8;

/** Returns the function that picks the level farthest from the paper out of a pixel's channels. */
function chooseInkLevel(paperColor) {
  if (Math.min(...paperColor) >= MIN_LIGHT_PAPER_LEVEL) {
    return Math.min;
  }
  return Math.max(...paperColor) <= MAX_DARK_PAPER_LEVEL ? Math.max : getLuma;
}

/**
 * Converts an RGB image to gray, in shared memory. Yellow on white and blue on charcoal have
 * nearly the luma of their paper, so saturated colors are moved away from the paper's level.
 */
export function toGrayscale(image) {
  const {pixels: rgb, width, height} = image;
  const getInkLevel = chooseInkLevel(estimatePaperColor(image));
  const pixels = new Uint8Array(new SharedArrayBuffer(width * height));
  for (let index = 0, offset = 0; index < pixels.length; index++, offset += CHANNEL_COUNT) {
    const red = rgb[offset];
    const green = rgb[offset + 1];
    const blue = rgb[offset + 2];
    pixels[index] = (getLuma(red, green, blue) + getInkLevel(red, green, blue)) >> 1;
  }
  return {pixels, width, height};
}
