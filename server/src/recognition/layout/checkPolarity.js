import {getMean, getMedian} from '../statistics.js';
import {createRotatedSampler} from './filters.js';

const SAMPLE_COUNT = 48;
// In line heights from the line's top and bottom. The near one still lies inside a narrow ribbon.
const NEAR_MARGIN = 0.12;
const FAR_MARGIN = 0.45;
const INTERIOR_ROWS = [0.3, 0.5, 0.7];
// In multiples of the line's contrast.
const MIN_EDGE_STEP = 0.6;
const MIN_OPPOSITE_CONTRAST = 0.25;

/** Samples the row that lies `fraction` of the line's height below its top. */
function sampleRow(sample, line, fraction) {
  const width = line.right - line.left;
  const y = line.top + fraction * (line.bottom - line.top);
  return Array.from({length: SAMPLE_COUNT}, (_, index) => {
    const offset = width * ((index + 0.5) / SAMPLE_COUNT - 0.5);
    return sample(line.left + width / 2 + offset, y + line.slope * offset);
  });
}

/**
 * Compares the interior of `line` with the paper above and below it. The local background is wrong
 * inside extra-bold text, where the gaps pass for the letters, and along the edge of a card.
 * @returns {object | null} `line` with the right `isDark`, or null when it is an edge.
 */
export function checkPolarity(image, line) {
  const sample = createRotatedSampler(image, line.angle);
  const interior = getMean(INTERIOR_ROWS.flatMap(row => sampleRow(sample, line, row)));
  // Positive where the interior differs from the margin in the direction of the assumed ink.
  const getContrast = fraction =>
    ((line.isDark ? 1 : -1) * (getMedian(sampleRow(sample, line, fraction)) - interior)) /
    line.contrast;
  const [near, far] = [NEAR_MARGIN, FAR_MARGIN].map(margin => [
    getContrast(-margin),
    getContrast(1 + margin),
  ]);
  if (Math.max(...far) < -MIN_OPPOSITE_CONTRAST && Math.min(...near) < 0) {
    return {...line, isDark: !line.isDark};
  }
  const isStep = ([above, below]) => above * below <= 0 && Math.abs(above - below) > MIN_EDGE_STEP;
  return isStep(near) && isStep(far) ? null : line;
}
