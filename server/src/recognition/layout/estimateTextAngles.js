import {findMaxBy} from '../statistics.js';

const BIN_COUNT = 180;
const SMOOTHING_RADIUS = 5;
const MIN_PEAK_DISTANCE = 30;
const MIN_SECOND_PEAK_RATIO = 0.25;
const OFF_CARD_WEIGHT = 0.3;
const MAX_NEIGHBOR_DISTANCE = 2.5;

const getRatio = (first, second) => Math.max(first / second, second / first);

function isSimilarGlyph(first, second) {
  return (
    first.isDark === second.isDark &&
    getRatio(first.size, second.size) < 2 &&
    getRatio(first.contrast, second.contrast) < 1.6
  );
}

/** Searches outward from `index` in `glyphs`, which are sorted by x. */
function findNearestNeighbor(glyphs, index) {
  const glyph = glyphs[index];
  let nearest;
  let minDistance = glyph.size * MAX_NEIGHBOR_DISTANCE;
  for (const step of [-1, 1]) {
    for (let next = index + step; next >= 0 && next < glyphs.length; next += step) {
      const other = glyphs[next];
      if (Math.abs(other.x - glyph.x) >= minDistance) {
        break;
      }
      const distance = Math.sqrt((other.x - glyph.x) ** 2 + (other.y - glyph.y) ** 2);
      if (distance < minDistance && isSimilarGlyph(glyph, other)) {
        nearest = other;
        minDistance = distance;
      }
    }
  }
  return nearest;
}

/**
 * Estimates the direction of the text from the directions between neighboring glyphs.
 * @returns {number[]} The one or two most likely angles, in radians from -π/2 to π/2.
 */
export function estimateTextAngles(glyphs) {
  const votes = new Float64Array(BIN_COUNT);
  const sorted = glyphs.toSorted((first, second) => first.x - second.x);
  for (const [index, glyph] of sorted.entries()) {
    const neighbor = findNearestNeighbor(sorted, index);
    if (!neighbor) {
      continue;
    }
    const bin = Math.round(
      (Math.atan2(neighbor.y - glyph.y, neighbor.x - glyph.x) * 180) / Math.PI,
    );
    for (let offset = -SMOOTHING_RADIUS; offset <= SMOOTHING_RADIUS; offset++) {
      const weight = SMOOTHING_RADIUS + 1 - Math.abs(offset);
      votes[(bin + offset + 2 * BIN_COUNT) % BIN_COUNT] +=
        weight * glyph.contrast * (glyph.isOnCard ? 1 : OFF_CARD_WEIGHT);
    }
  }
  const bins = [...votes.keys()];
  const peak = findMaxBy(bins, bin => votes[bin]);
  const getPeakDistance = bin => Math.min(Math.abs(bin - peak), BIN_COUNT - Math.abs(bin - peak));
  const distantBins = bins.filter(bin => getPeakDistance(bin) >= MIN_PEAK_DISTANCE);
  const secondPeak = findMaxBy(distantBins, bin => votes[bin]);
  const peaks =
    votes[secondPeak] > MIN_SECOND_PEAK_RATIO * votes[peak] ? [peak, secondPeak] : [peak];
  return peaks.map(bin => ((bin > 90 ? bin - 180 : bin) * Math.PI) / 180);
}
