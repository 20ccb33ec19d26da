import {getQuantile} from '../statistics.js';
import {findConnectedComponents} from './connectedComponents.js';
import {closeImage, createImage, dilateImage, samplePixel} from './filters.js';

const MARGIN_X = 0.7;
const MARGIN_TOP = 0.36;
const MARGIN_BOTTOM = 0.42;
const MAX_CROP_WIDTH = 2400;
const MIN_INK_SIZE = 8;
const INK_THRESHOLD = 100;

/** Resamples the band of `line` to a horizontal, dark-on-light strip. */
function straightenLine(image, line, {textHeight, stretch}) {
  const sourceHeight = Math.max(4, line.medianBottom - line.top + 1);
  const sourceWidth = line.right - line.left + 2 * MARGIN_X * sourceHeight;
  const stepY = sourceHeight / textHeight;
  const stepX = Math.max(stepY / stretch, sourceWidth / MAX_CROP_WIDTH);
  const left = line.left - MARGIN_X * sourceHeight;
  const top = line.top - MARGIN_TOP * sourceHeight;
  const strip = createImage(
    Math.ceil(sourceWidth / stepX),
    Math.round(textHeight * (1 + MARGIN_TOP + MARGIN_BOTTOM)),
  );
  const cos = Math.cos(line.angle);
  const sin = Math.sin(line.angle);
  const sample = (u, v) => samplePixel(image, u * cos - v * sin, u * sin + v * cos);
  // Four samples per pixel prevent aliasing when large text is shrunk.
  const spread = stepY > 1.3 ? stepY / 4 : 0;
  for (let y = 0; y < strip.height; y++) {
    for (let x = 0; x < strip.width; x++) {
      const u = left + x * stepX;
      const v = top + y * stepY + line.slope * (u - (line.left + line.right) / 2);
      const value = spread
        ? (sample(u - spread, v - spread) +
            sample(u + spread, v - spread) +
            sample(u - spread, v + spread) +
            sample(u + spread, v + spread)) /
          4
        : sample(u, v);
      strip.pixels[y * strip.width + x] = line.isDark ? value : 255 - value;
    }
  }
  return {strip, left, stepX};
}

/** Returns the ink density of `strip` from 0 to 255, free of shadows and gradients. */
function extractInk(strip, textHeight, gamma) {
  const {width, height} = strip;
  const background = closeImage(strip, Math.round(textHeight * 0.25));
  const ink = createImage(width, height);
  const columnPeaks = createImage(width, 1);
  for (let y = 0; y < height; y++) {
    const isInTextBand = y > MARGIN_TOP * textHeight && y < (1 + MARGIN_TOP) * textHeight;
    for (let x = 0; x < width; x++) {
      const value = background.pixels[y * width + x] - strip.pixels[y * width + x];
      ink.pixels[y * width + x] = value;
      if (isInTextBand && value > columnPeaks.pixels[x]) columnPeaks.pixels[x] = value;
    }
  }
  const noiseLevel = getQuantile(
    ink.pixels.filter((value, index) => index % 7 === 0),
    0.5,
  );
  const localPeaks = dilateImage(columnPeaks, textHeight, 0).pixels;
  const minPeak = Math.max(noiseLevel + 8, 0.6 * getQuantile(columnPeaks.pixels, 0.8));
  const toneCurve = Uint8Array.from({length: 256}, (_, value) => 255 * (value / 255) ** gamma);
  for (let index = 0; index < ink.pixels.length; index++) {
    const peak = 0.92 * Math.max(minPeak, localPeaks[index % width]);
    const floor = Math.min(1.3 * noiseLevel + 0.05 * peak, 0.5 * peak);
    const density = Math.max(0, Math.min(1, (ink.pixels[index] - floor) / (peak - floor)));
    ink.pixels[index] = toneCurve[Math.round(255 * density)];
  }
  return ink;
}

/** Erases rules, card edges and the parts of neighboring lines that reach into the strip. */
function eraseClutter(ink, textHeight) {
  const {width, height} = ink;
  const mask = {width, height, pixels: ink.pixels.map(value => (value > INK_THRESHOLD ? 1 : 0))};
  const isClutter = ({left, right, top, bottom}) => {
    const isOutsideBand =
      bottom < (MARGIN_TOP + 0.15) * textHeight || top > (MARGIN_TOP + 0.95) * textHeight;
    const [touchesTop, touchesBottom] = [top === 0, bottom === height];
    if (isOutsideBand) return touchesTop || touchesBottom || right - left > 1.5 * textHeight;
    const isNarrow = right - left < textHeight;
    return isNarrow && ((touchesTop && touchesBottom) || left === 0 || right === width);
  };
  const keptMask = createImage(width, height);
  for (const component of findConnectedComponents(mask).filter(other => !isClutter(other))) {
    for (const {y, start, end} of component.runs) {
      keptMask.pixels.fill(1, y * width + start, y * width + end);
    }
  }
  const nearText = dilateImage(keptMask, Math.round(textHeight / 8)).pixels;
  const pixels = ink.pixels.map((value, index) => {
    const isErased = mask.pixels[index] > keptMask.pixels[index] || !nearText[index];
    return isErased ? 255 : 255 - value;
  });
  return {pixels, width, height};
}

/** Crops `image` to its ink plus `padding`; Tesseract reads wide margins as stray punctuation. */
function trimToInk({pixels, width, height}, {paddingX, paddingY}) {
  let [left, right, top, bottom] = [width, 0, height, 0];
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] >= 255 - INK_THRESHOLD) continue;
    left = Math.min(left, index % width);
    right = Math.max(right, (index % width) + 1);
    top = Math.min(top, Math.floor(index / width));
    bottom = Math.floor(index / width) + 1;
  }
  if (right - left < MIN_INK_SIZE || bottom - top < MIN_INK_SIZE) return null;
  const crop = createImage(right - left + 2 * paddingX, bottom - top + 2 * paddingY);
  crop.pixels.fill(255);
  for (let y = top; y < bottom; y++) {
    const row = pixels.subarray(y * width + left, y * width + right);
    crop.pixels.set(row, (y - top + paddingY) * crop.width + paddingX);
  }
  return {crop, offsetX: left - paddingX};
}

/**
 * Cuts `line` out of `image` as black text on white.
 * @param {{textHeight, stretch, gamma, paddingX, paddingY}} rendering The pixels from baseline to
 *   ascenders, the horizontal scale factor, the tone curve (above 1 thins strokes) and the margins.
 * @returns {{crop, left: number, stepX: number} | null} Column x of `crop` is at
 *   `left + x * stepX` in the line's frame. Null when the line holds no ink.
 */
export function cropLine(image, line, rendering) {
  const {strip, left, stepX} = straightenLine(image, line, rendering);
  const ink = extractInk(strip, rendering.textHeight, rendering.gamma);
  const trimmed = trimToInk(eraseClutter(ink, rendering.textHeight), rendering);
  return trimmed && {crop: trimmed.crop, left: left + trimmed.offsetX * stepX, stepX};
}
