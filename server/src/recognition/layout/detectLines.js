import {findMaxBy, getMean, getSum} from '../statistics.js';
import {chainGlyphs} from './chainGlyphs.js';
import {estimateTextAngles} from './estimateTextAngles.js';
import {downsampleImage} from './filters.js';
import {findGlyphs} from './findGlyphs.js';
import {fitLine, scaleLine} from './fitLine.js';

// The background filter erodes large, bold text at full size, so a smaller copy is searched too.
const COARSE_FACTOR = 3;
const MIN_IMAGE_SIZE = 24;
const MAX_LINE_COUNT = 36;
const MIN_SCORE = 8;
const MIN_RELATIVE_CONTRAST = 0.45;
const MIN_FAINT_SCORE = 28;
const MAX_OVERLAP = 0.45;

const getArea = line => (line.right - line.left) * (line.bottom - line.top);

function getOverlapArea(first, second) {
  const left = Math.max(first.left, second.left);
  const right = Math.min(first.right, second.right);
  const getRise = line => (line.slope * (left + right - line.left - line.right)) / 2;
  const top = Math.max(first.top + getRise(first), second.top + getRise(second));
  const bottom = Math.min(first.bottom + getRise(first), second.bottom + getRise(second));
  return Math.max(0, right - left) * Math.max(0, bottom - top);
}

function findLines(glyphs, angle) {
  return chainGlyphs(glyphs, angle)
    .map(boxes => fitLine(boxes, angle))
    .filter(line => line.score >= MIN_SCORE && line.alignment >= 0.5)
    .filter(line => line.right - line.left > 1.2 * (line.bottom - line.top));
}

/** Keeps the best-scoring lines that no better line covers. */
function selectLines(lines) {
  const selected = [];
  lines.sort((first, second) => second.score - first.score);
  const textContrast = getMean(lines.slice(0, 4).map(line => line.contrast));
  for (const line of lines) {
    const coveredArea = getSum(selected.map(other => getOverlapArea(line, other)));
    const isFaint =
      line.contrast < MIN_RELATIVE_CONTRAST * textContrast && line.score < MIN_FAINT_SCORE;
    if (coveredArea < MAX_OVERLAP * getArea(line) && !isFaint) selected.push(line);
  }
  return selected.slice(0, MAX_LINE_COUNT);
}

/**
 * Finds the text lines of `image`, best first. They may still be upside down.
 * @returns {ReturnType<typeof fitLine>[]}
 */
export function detectLines(image) {
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIZE) return [];
  const glyphs = findGlyphs(image);
  const coarseGlyphs = findGlyphs(downsampleImage(image, COARSE_FACTOR));
  const candidates = estimateTextAngles(glyphs).map(angle =>
    selectLines([
      ...findLines(glyphs, angle),
      ...findLines(coarseGlyphs, angle).map(line => scaleLine(line, COARSE_FACTOR)),
    ]),
  );
  // Squaring favors a few long lines over the many short chains of a textured background.
  return findMaxBy(candidates, lines => getSum(lines.map(line => line.score ** 2)));
}
