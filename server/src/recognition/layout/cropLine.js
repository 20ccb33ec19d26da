import {getQuantile} from '../statistics.js';
import {
  closeImage,
  createImage,
  createRotatedSampler,
  dilateImage,
  sharpenImage,
} from './filters.js';
import {INK_THRESHOLD, removeNonText} from './removeNonText.js';

// In text heights.
const MARGIN_X = 0.9;
const MARGIN_TOP = 0.6;
const MARGIN_BOTTOM = 0.55;
const MAX_LETTER_GAP = 0.27;
// In pixels.
const MAX_CROP_WIDTH = 2400;
const MIN_INK_SIZE = 8;
const SHARPENING_RADIUS = 3;

/** Resamples the band of `line` to a horizontal, dark-on-light strip. */
function straightenLine(image, line, {textHeight, stretch, heightFactor}) {
  const lineHeight = Math.max(4, line.medianBottom - line.top + 1);
  const sourceHeight = heightFactor * lineHeight;
  const sourceWidth = line.right - line.left + 2 * MARGIN_X * sourceHeight;
  const stepY = sourceHeight / textHeight;
  const stepX = Math.max(stepY / stretch, sourceWidth / MAX_CROP_WIDTH);
  const left = line.left - MARGIN_X * sourceHeight;
  const top = line.top - (sourceHeight - lineHeight) - MARGIN_TOP * sourceHeight;
  const strip = createImage(
    Math.ceil(sourceWidth / stepX),
    Math.round(textHeight * (1 + MARGIN_TOP + MARGIN_BOTTOM)),
  );
  const sample = createRotatedSampler(image, line.angle);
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
  return {strip, left, stepX, stepY};
}

/** Returns the ink density of `strip` from 0 to 255, free of shadows and gradients. */
function extractInk(strip, {textHeight, gamma, sharpening, backgroundRadius, noiseFactor}) {
  const {width, height} = strip;
  const background = closeImage(strip, Math.round(textHeight * backgroundRadius));
  const sharpened = sharpening ? sharpenImage(strip, SHARPENING_RADIUS, sharpening) : strip;
  const ink = createImage(width, height);
  const columnPeaks = createImage(width, 1);
  for (let y = 0; y < height; y++) {
    const isInTextBand = y > MARGIN_TOP * textHeight && y < (1 + MARGIN_TOP) * textHeight;
    for (let x = 0; x < width; x++) {
      const value = Math.max(0, background.pixels[y * width + x] - sharpened.pixels[y * width + x]);
      ink.pixels[y * width + x] = value;
      if (isInTextBand && value > columnPeaks.pixels[x]) {
        columnPeaks.pixels[x] = value;
      }
    }
  }
  const noiseLevel = getQuantile(
    ink.pixels.filter((value, index) => index % 29 === 0),
    0.5,
  );
  const localPeaks = dilateImage(columnPeaks, textHeight, 0).pixels;
  const minPeak = Math.max(noiseLevel + 8, 0.6 * getQuantile(columnPeaks.pixels, 0.8));
  const toneCurve = Uint8Array.from({length: 256}, (_, value) => 255 * (value / 255) ** gamma);
  for (let index = 0; index < ink.pixels.length; index++) {
    const peak = 0.92 * Math.max(minPeak, localPeaks[index % width]);
    const floor = Math.min(noiseFactor * noiseLevel + 0.02 * peak, 0.5 * peak);
    const density = Math.max(0, Math.min(1, (ink.pixels[index] - floor) / (peak - floor)));
    ink.pixels[index] = toneCurve[Math.round(255 * density)];
  }
  return ink;
}

/** Lists the columns to keep: all with ink, and narrower gaps where the text is letter-spaced. */
function selectColumns(hasInk, textHeight) {
  const inkColumns = [...hasInk.keys()].filter(x => hasInk[x]);
  const gaps = inkColumns.map((x, index) => (index === 0 ? 0 : x - inkColumns[index - 1] - 1));
  const letterGaps = gaps.filter(gap => gap > 0);
  const letterGap = letterGaps.length >= 4 ? getQuantile(letterGaps, 0.4) : 0;
  const isLetterSpaced =
    letterGap > MAX_LETTER_GAP * textHeight &&
    inkColumns.length / letterGaps.length < 1.1 * textHeight;
  const narrowGap = gap =>
    Math.min(gap, Math.round(textHeight * (gap > 1.6 * letterGap ? 0.5 : 0.12)));
  return inkColumns.flatMap((x, index) => {
    const gap = isLetterSpaced ? narrowGap(gaps[index]) : gaps[index];
    return Array.from({length: gap + 1}, (_, offset) => x - gap + offset);
  });
}

/** Crops `image` to its ink plus `padding`; Tesseract reads wide margins as stray punctuation. */
function trimToInk({pixels, width, height}, {textHeight, paddingX, paddingY}) {
  const hasInk = new Uint8Array(width);
  let [top, bottom] = [height, 0];
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] >= 255 - INK_THRESHOLD / 2) {
      continue;
    }
    hasInk[index % width] = 1;
    top = Math.min(top, Math.floor(index / width));
    bottom = Math.floor(index / width) + 1;
  }
  const columns = selectColumns(hasInk, textHeight);
  if (columns.length < MIN_INK_SIZE || bottom - top < MIN_INK_SIZE) {
    return null;
  }
  const crop = createImage(columns.length + 2 * paddingX, bottom - top + 2 * paddingY);
  crop.pixels.fill(255);
  for (let y = top; y < bottom; y++) {
    const offset = (y - top + paddingY) * crop.width + paddingX;
    for (let x = 0; x < columns.length; x++) {
      crop.pixels[offset + x] = pixels[y * width + columns[x]];
    }
  }
  const getSourceColumn = x => columns[Math.max(0, Math.min(columns.length - 1, x - paddingX))];
  return {crop, getSourceColumn};
}

/**
 * Cuts `line` out of `image` as black text on white.
 * @param {object} rendering One of RENDERINGS.
 * @returns {{crop, getLineX: (x: number) => number, scale: number} | null} `getLineX` converts a
 *   column of `crop` to the line's frame, and `scale` a height. Null when the line holds no ink.
 */
export function cropLine(image, line, rendering) {
  const {textHeight} = rendering;
  const {strip, left, stepX, stepY} = straightenLine(image, line, rendering);
  const ink = extractInk(strip, rendering);
  const band = {top: MARGIN_TOP * textHeight, baseline: (1 + MARGIN_TOP) * textHeight, textHeight};
  const trimmed = trimToInk(removeNonText(ink, band), rendering);
  if (!trimmed) {
    return null;
  }
  const getLineX = x => left + trimmed.getSourceColumn(x) * stepX;
  return {crop: trimmed.crop, getLineX, scale: stepY};
}
