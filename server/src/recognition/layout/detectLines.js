import {findMaxBy, getMean, getSum} from '../statistics.js';
import {chainGlyphs} from './chainGlyphs.js';
import {checkPolarity} from './checkPolarity.js';
import {createCardFilter} from './createCardFilter.js';
import {estimateTextAngles} from './estimateTextAngles.js';
import {downsampleImage} from './filters.js';
import {findCardArea} from './findCardArea.js';
import {BLOCK_SIZE, estimateBackground, findGlyphs} from './findGlyphs.js';
import {fitLine, scaleLine} from './fitLine.js';

// The background filter erodes large, bold text at full size, so a smaller copy is searched too.
const COARSE_FACTOR = 3;
const MIN_IMAGE_SIZE = 24;
const MAX_LINE_COUNT = 36;
const MIN_SHARED_HEIGHT_RATIO = 0.68;
const MAX_FAINT_CONTRAST = 0.45;
// In line heights. A crowded card has about 300.
const MAX_TOTAL_LENGTH = 700;
const MIN_SCORE = 8;
const MIN_ALIGNMENT = 0.4;
const MIN_FAINT_SCORE = 28;
const MAX_OVERLAP = 0.45;
// Per line height. Condensed type has about 3 glyphs, and a barcode 8 bars or more.
const MAX_GLYPH_DENSITY = 5;
const MIN_BAR_COUNT = 15;
// Across a barcode, each bar passes for a line of up to 3 glyphs.
const MIN_DIRECTIONAL_GLYPH_COUNT = 4;

const getHeight = line => line.bottom - line.top;
const getArea = line => (line.right - line.left) * getHeight(line);

function getOverlapArea(first, second) {
  const left = Math.max(first.left, second.left);
  const right = Math.min(first.right, second.right);
  const getRise = line => (line.slope * (left + right - line.left - line.right)) / 2;
  const top = Math.max(first.top + getRise(first), second.top + getRise(second));
  const bottom = Math.min(first.bottom + getRise(first), second.bottom + getRise(second));
  return Math.max(0, right - left) * Math.max(0, bottom - top);
}

function isBarcode(line) {
  const relativeLength = (line.right - line.left) / getHeight(line);
  return line.glyphCount >= MIN_BAR_COUNT && line.glyphCount > MAX_GLYPH_DENSITY * relativeLength;
}

function findLines(glyphs, angle) {
  return chainGlyphs(glyphs, angle)
    .map(boxes => fitLine(boxes, angle))
    .filter(line => line.score >= MIN_SCORE && line.alignment >= MIN_ALIGNMENT)
    .filter(line => line.right - line.left > 1.2 * getHeight(line) && !isBarcode(line));
}

/** Texture passes for text only as short, faint or ragged chains, mostly beside the card. */
function isTexture(line, textContrast) {
  const relativeContrast = line.contrast / textContrast;
  const isRegular = line.alignment >= 0.8 && line.glyphCount >= 6;
  if (relativeContrast < (line.isOnCard ? 0.25 : 0.5)) {
    return !isRegular || line.score < MIN_FAINT_SCORE;
  }
  return (relativeContrast < MAX_FAINT_CONTRAST || !line.isOnCard) && line.score < MIN_FAINT_SCORE;
}

/** Tells whether two overlapping lines are the same text, found at two scales or in two pieces. */
function isSameText(first, second) {
  const sharedWidth = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const sharedHeight = getOverlapArea(first, second) / sharedWidth;
  return (
    first.isDark === second.isDark &&
    sharedHeight > MIN_SHARED_HEIGHT_RATIO * Math.max(getHeight(first), getHeight(second))
  );
}

function extendLine(line, duplicate) {
  const [left, right] = [
    Math.min(line.left, duplicate.left),
    Math.max(line.right, duplicate.right),
  ];
  const rise = (line.slope * (left + right - line.left - line.right)) / 2;
  const [top, bottom, medianTop, medianBottom] = [
    line.top,
    line.bottom,
    line.medianTop,
    line.medianBottom,
  ].map(y => y + rise);
  return {...line, left, right, top, bottom, medianTop, medianBottom};
}

/** Bounds the reading time of a photo that is full of text, such as a page of a brochure. */
function limitLines(lines) {
  let totalLength = 0;
  return lines.slice(0, MAX_LINE_COUNT).filter(line => {
    totalLength += (line.right - line.left) / getHeight(line);
    return totalLength <= MAX_TOTAL_LENGTH;
  });
}

/** Keeps the best-scoring lines that no better line covers. */
function selectLines(lines) {
  const selected = [];
  lines.sort((first, second) => second.score - first.score);
  const textContrast = getMean(lines.slice(0, 4).map(line => line.contrast));
  for (const line of lines.filter(other => !isTexture(other, textContrast))) {
    const overlaps = selected.map(other => getOverlapArea(line, other) / getArea(line));
    const mainIndex = selected.findIndex(other => isSameText(other, line));
    if (mainIndex >= 0) {
      selected[mainIndex] = extendLine(selected[mainIndex], line);
    } else if (getSum(overlaps) < MAX_OVERLAP) {
      selected.push(line);
    }
  }
  return limitLines(selected);
}

/** Squaring favors a few long lines over the many short chains of a textured background. */
export const scoreLines = lines => getSum(lines.map(line => line.score ** 2));

function findBestLines(image, glyphs, coarseGlyphs) {
  const candidates = estimateTextAngles(glyphs).map(angle => {
    const lines = [
      ...findLines(glyphs, angle),
      ...findLines(coarseGlyphs, angle).map(line => scaleLine(line, COARSE_FACTOR)),
    ];
    return selectLines(lines.map(line => checkPolarity(image, line)).filter(Boolean));
  });
  return findMaxBy(candidates, lines =>
    scoreLines(lines.filter(line => line.glyphCount >= MIN_DIRECTIONAL_GLYPH_COUNT)),
  );
}

/**
 * Finds the text lines of `image`, best first. They may still be upside down.
 * @returns {ReturnType<typeof fitLine>[]}
 */
export function detectLines(image) {
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIZE) {
    return [];
  }
  const background = estimateBackground(image);
  const isOnCard = findCardArea(background) ?? (() => true);
  const markGlyphs = (found, scale) =>
    found.map(({runs, area, x, y, size, isDark, contrast}) => ({
      runs,
      area,
      x,
      y,
      size,
      isDark,
      contrast,
      isOnCard: isOnCard((x * scale) / BLOCK_SIZE, (y * scale) / BLOCK_SIZE),
    }));
  const coarseImage = downsampleImage(image, COARSE_FACTOR);
  const glyphs = markGlyphs(findGlyphs(image, background, {isFullSize: true}), 1);
  const coarseGlyphs = markGlyphs(
    findGlyphs(coarseImage, estimateBackground(coarseImage), {isFullSize: false}),
    COARSE_FACTOR,
  );
  const lines = findBestLines(image, glyphs, coarseGlyphs);
  const isCardGlyph = createCardFilter(lines, glyphs, image);
  if (!isCardGlyph) {
    return lines;
  }
  return findBestLines(
    image,
    glyphs.filter(glyph => isCardGlyph(glyph, 1)),
    coarseGlyphs.filter(glyph => isCardGlyph(glyph, COARSE_FACTOR)),
  );
}
