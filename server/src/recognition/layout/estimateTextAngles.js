import {findMaxBy} from '../statistics.js';

const BIN_COUNT = 180;
const SMOOTHING_RADIUS = 5;
const MIN_PEAK_DISTANCE = 30;
const MAX_NEIGHBOR_DISTANCE = 2.5;

function isSimilarGlyph(first, second) {
  const isWithinFactor = (key, factor) =>
    first[key] < second[key] * factor && second[key] < first[key] * factor;
  return (
    first.isDark === second.isDark && isWithinFactor('size', 2) && isWithinFactor('contrast', 1.6)
  );
}

function findNearestNeighbor(glyph, glyphs) {
  let nearest;
  let minSquaredDistance = (glyph.size * MAX_NEIGHBOR_DISTANCE) ** 2;
  for (const other of glyphs) {
    const squaredDistance = (other.x - glyph.x) ** 2 + (other.y - glyph.y) ** 2;
    if (squaredDistance < minSquaredDistance && other !== glyph && isSimilarGlyph(glyph, other)) {
      nearest = other;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearest;
}

/**
 * Estimates the direction of the text from the directions between neighboring glyphs.
 * @returns {number[]} The two most likely angles, in radians from -π/2 to π/2.
 */
export function estimateTextAngles(glyphs) {
  const votes = new Float64Array(BIN_COUNT);
  for (const glyph of glyphs) {
    const neighbor = findNearestNeighbor(glyph, glyphs);
    if (!neighbor) continue;
    const bin = Math.round(
      (Math.atan2(neighbor.y - glyph.y, neighbor.x - glyph.x) * 180) / Math.PI,
    );
    for (let offset = -SMOOTHING_RADIUS; offset <= SMOOTHING_RADIUS; offset++) {
      const weight = SMOOTHING_RADIUS + 1 - Math.abs(offset);
      votes[(bin + offset + 2 * BIN_COUNT) % BIN_COUNT] += weight * glyph.contrast;
    }
  }
  const bins = [...votes.keys()];
  const peak = findMaxBy(bins, bin => votes[bin]);
  const getPeakDistance = bin => Math.min(Math.abs(bin - peak), BIN_COUNT - Math.abs(bin - peak));
  const distantBins = bins.filter(bin => getPeakDistance(bin) >= MIN_PEAK_DISTANCE);
  const secondPeak = findMaxBy(distantBins, bin => votes[bin]);
  return [peak, secondPeak].map(bin => ((bin > 90 ? bin - 180 : bin) * Math.PI) / 180);
}
