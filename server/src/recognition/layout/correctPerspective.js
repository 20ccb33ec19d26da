import {findMaxBy, getMedian, getSum} from '../statistics.js';
import {createRotatedSampler} from './filters.js';

const MIN_LINE_SCORE = 40;
const MIN_ASPECT_RATIO = 7;
const MAX_SAMPLE_SIZE = 8;
const SHEARS = Array.from({length: 21}, (_, index) => (index - 10) * 0.06);
const SHEAR_SAMPLE_HEIGHT = 14;
// Line chaining and Tesseract cope with less than this.
const MIN_SLOPE = 0.07;
const MIN_SHEAR = 0.2;
const MIN_DEPTH = 0.3;

const getCenter = line => ({u: (line.left + line.right) / 2, v: (line.top + line.bottom) / 2});

/** Returns the slant of the line's upright strokes: the one that gives the sharpest columns. */
function estimateShear(image, line) {
  const sample = createRotatedSampler(image, line.angle);
  const center = getCenter(line);
  const step = (line.bottom - line.top) / SHEAR_SAMPLE_HEIGHT;
  const right = Math.min(line.right, line.left + 200 * step);
  return findMaxBy(SHEARS, shear => {
    let energy = 0;
    let previousSum;
    for (let u = line.left; u < right; u += step) {
      let sum = 0;
      for (let offset = line.top - center.v; offset < line.bottom - center.v; offset += step) {
        sum += sample(u + shear * offset, center.v + offset + line.slope * (u - center.u));
      }
      energy += (sum - (previousSum ?? sum)) ** 2;
      previousSum = sum;
    }
    return energy;
  });
}

/**
 * Fits how the slope of `lines` changes from the top of the card to its bottom.
 * @returns {{angle, center, slope, convergence, shear} | null} Null when too weak to matter.
 */
export function estimatePerspective(image, allLines) {
  const lines = allLines.filter(
    line =>
      line.score >= MIN_LINE_SCORE &&
      line.right - line.left > MIN_ASPECT_RATIO * (line.bottom - line.top),
  );
  if (lines.length < 3) {
    return null;
  }
  const centers = lines.map(getCenter);
  const weights = lines.map(line => line.score ** 2);
  const getWeightedMean = values =>
    getSum(values.map((value, index) => value * weights[index])) / getSum(weights);
  const center = {
    u: getWeightedMean(centers.map(({u}) => u)),
    v: getWeightedMean(centers.map(({v}) => v)),
  };
  const slope = getWeightedMean(lines.map(line => line.slope));
  const offsets = centers.map(({u, v}) => v - center.v - slope * (u - center.u));
  // The constant keeps a few adjacent lines from giving a wild estimate.
  const variance = getWeightedMean(offsets.map(offset => offset ** 2)) + 40 ** 2;
  const convergence =
    getWeightedMean(offsets.map((offset, index) => offset * (lines[index].slope - slope))) /
    variance;
  const shear = getMedian(lines.slice(0, MAX_SAMPLE_SIZE).map(line => estimateShear(image, line)));
  const maxSlope = Math.max(...offsets.map(offset => Math.abs(slope + convergence * offset)));
  if (maxSlope < MIN_SLOPE && Math.abs(shear) < MIN_SHEAR) {
    return null;
  }
  return {angle: lines[0].angle, center, slope, convergence, shear};
}

/** Returns a copy of `image`, in shared memory, in which the text lines are parallel and level. */
export function correctPerspective(image, {angle, center, slope, convergence, shear}) {
  const sample = createRotatedSampler(image, angle);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const corners = [
    [0, 0],
    [image.width, 0],
    [0, image.height],
    [image.width, image.height],
  ].map(([x, y]) => {
    const [u, v] = [x * cos + y * sin - center.u, y * cos - x * sin - center.v];
    const depth = Math.max(MIN_DEPTH, 1 + convergence * u);
    return {x: (u - shear * v) / depth, y: (v - slope * u) / depth};
  });
  const maxExtent = 0.7 * Math.max(image.width, image.height);
  const getRange = axis => {
    const values = corners.map(corner => corner[axis]);
    const start = Math.max(-maxExtent, Math.min(...values));
    return [start, Math.ceil(Math.min(maxExtent, Math.max(...values)) - start)];
  };
  const [[left, width], [top, height]] = [getRange('x'), getRange('y')];

  const pixels = new Uint8Array(new SharedArrayBuffer(width * height));
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = left + column;
      const y = top + row;
      const depth = Math.max(MIN_DEPTH, 1 - convergence * x);
      pixels[row * width + column] = sample(
        center.u + (x + shear * y) / depth,
        center.v + (y + slope * x) / depth,
      );
    }
  }
  return {pixels, width, height};
}
