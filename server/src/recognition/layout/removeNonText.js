import {findConnectedComponents} from './connectedComponents.js';
import {createImage, dilateImage} from './filters.js';

export const INK_THRESHOLD = 100;
const HAIRLINE_THRESHOLD = 30;
// In text heights. An underscore is shorter than this.
const MIN_UNDERLINE_LENGTH = 2.5;
const MIN_DESCENDER_DEPTH = 0.1;
const MIN_RULE_LENGTH = 1.2;

function findBlobs({pixels, width, height}, threshold) {
  return findConnectedComponents({
    width,
    height,
    pixels: pixels.map(value => (value > threshold ? 1 : 0)),
  });
}

function paintComponents(components, {width, height}) {
  const mask = createImage(width, height);
  for (const {runs} of components) {
    for (const {y, start, end} of runs) {
      mask.pixels.fill(1, y * width + start, y * width + end);
    }
  }
  return mask;
}

/** Returns `ink` without the long runs below the baseline, except where a descender meets them. */
function removeUnderline(ink, {baseline, textHeight}) {
  const {width, height} = ink;
  const runs = findBlobs(ink, INK_THRESHOLD / 2)
    .flatMap(blob => blob.runs)
    .filter(
      ({y, start, end}) => y >= baseline - 1 && end - start > MIN_UNDERLINE_LENGTH * textHeight,
    );
  if (!runs.some(({y}) => y > baseline + 1)) {
    return ink;
  }
  // The rows beside the runs hold the underline's blurred edges.
  const underline = dilateImage(paintComponents([{runs}], ink), 0, 1).pixels;
  const pixels = ink.pixels.slice();
  for (let x = 0; x < width; x++) {
    const indexes = Array.from({length: height}, (_, y) => y * width + x).filter(
      index => underline[index],
    );
    const [isInkAbove, isInkBelow] = [indexes[0] - width, indexes.at(-1) + width].map(
      index => ink.pixels[index] > INK_THRESHOLD,
    );
    const isBelowLetters = indexes[0] / width > baseline + MIN_DESCENDER_DEPTH * textHeight;
    const isDescender = isInkBelow || (isInkAbove && isBelowLetters);
    if (!isDescender) {
      indexes.forEach(index => (pixels[index] = 0));
    }
  }
  return {pixels, width, height};
}

/** Tells whether `blob` is a rule, a card edge or a part of a neighboring line. */
function isNonText({left, right, top, bottom}, {width, height}, band) {
  const {baseline, textHeight} = band;
  const isRule = right - left > MIN_RULE_LENGTH * textHeight;
  const isBelowText = top > baseline - 0.05 * textHeight;
  if (isBelowText) {
    const isCommaOrUnderscore =
      bottom - top <= 0.35 * textHeight && top <= baseline + 0.25 * textHeight;
    return isRule || !isCommaOrUnderscore;
  }
  const isAboveText = bottom < band.top + 0.15 * textHeight;
  if (isAboveText) {
    const isAccent = top > 0 && bottom >= band.top - 0.35 * textHeight;
    return isRule || !isAccent;
  }
  return !isRule && ((top === 0 && bottom === height) || left === 0 || right === width);
}

/**
 * Turns the ink density of one line into black text on white, without what is not its text.
 * @param {{top: number, baseline: number, textHeight: number}} band Where the text is, in rows.
 */
export function removeNonText(inkWithUnderline, band) {
  const ink = removeUnderline(inkWithUnderline, band);
  const {width, height} = ink;
  const isText = blob => !isNonText(blob, ink, band);
  const strokes = findBlobs(ink, INK_THRESHOLD);
  const text = paintComponents(strokes.filter(isText), ink);
  const nonText = paintComponents(
    strokes.filter(stroke => !isText(stroke)),
    ink,
  );
  // Faint pixels stay when they are beside a stroke or connected to one, as hairlines are.
  const touchesText = ({runs}) =>
    runs.some(({y, start, end}) =>
      text.pixels.subarray(y * width + start, y * width + end).includes(1),
    );
  const hairlines = paintComponents(
    findBlobs(ink, HAIRLINE_THRESHOLD).filter(blob => isText(blob) && touchesText(blob)),
    ink,
  );
  const nearText = dilateImage(text, Math.round(band.textHeight / 7)).pixels;
  const pixels = ink.pixels.map((value, index) =>
    (nearText[index] || hairlines.pixels[index]) && !nonText.pixels[index] ? 255 - value : 255,
  );
  return {pixels, width, height};
}
