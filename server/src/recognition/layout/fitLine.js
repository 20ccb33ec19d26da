import {getMean, getMedian, getQuantile, getSum} from '../statistics.js';

const MIN_ASPECT_RATIO_FOR_SLOPE = 5;
const MIN_AREA_CHANGE = 0.07;
const ALIGNMENT_TOLERANCE = 0.12;

const getCenterX = box => (box.left + box.right) / 2;

/** Theil–Sen slope of the boxes' edges, which ignores ascenders and descenders as outliers. */
function estimateSlope(boxes, width) {
  const slopes = [];
  const step = Math.ceil(boxes.length / 40);
  for (let first = 0; first < boxes.length; first += step) {
    for (let second = first + 1; second < boxes.length; second += step) {
      const distance = getCenterX(boxes[second]) - getCenterX(boxes[first]);
      if (distance < width / 4) {
        continue;
      }
      const bottomSlope = (boxes[second].bottom - boxes[first].bottom) / distance;
      slopes.push(bottomSlope, (boxes[second].top - boxes[first].top) / distance);
    }
  }
  return slopes.length > 0 ? getMedian(slopes) : 0;
}

/** Tells whether the boxes repeat one shape, as in a row of dots or stripes. */
function isRepeatingPattern(boxes) {
  const changes = boxes
    .slice(1)
    .map((box, index) => Math.abs(Math.log(box.area / boxes[index].area)));
  return boxes.length >= 8 && getQuantile(changes, 0.7) < MIN_AREA_CHANGE;
}

/**
 * Fits a straight band to one chain of glyph boxes in the frame rotated by `angle`.
 * `top` and `bottom` span ascenders to descenders at the line's horizontal center.
 * `score` grows with the evidence that the chain is text.
 */
export function fitLine(boxes, angle) {
  const left = boxes[0].left;
  const right = Math.max(...boxes.map(box => box.right));
  const glyphHeight = getMedian(boxes.map(box => box.height));
  const isLong = boxes.length >= 4 && right - left > MIN_ASPECT_RATIO_FOR_SLOPE * glyphHeight;
  const slope = isLong ? estimateSlope(boxes, right - left) : 0;
  const getRise = box => slope * (getCenterX(box) - (left + right) / 2);
  const tops = boxes.map(box => box.top - getRise(box));
  const bottoms = boxes.map(box => box.bottom - getRise(box));

  const tolerance = Math.max(1.2, ALIGNMENT_TOLERANCE * glyphHeight);
  const getAlignedFraction = edges => {
    const median = getMedian(edges);
    return edges.filter(edge => Math.abs(edge - median) <= tolerance).length / edges.length;
  };
  const alignment = Math.max(getAlignedFraction(tops), getAlignedFraction(bottoms));
  const contrast = getMean(boxes.map(box => box.contrast));
  const characterCount = getSum(boxes.map(box => Math.max(1, box.width / box.height)));
  return {
    angle,
    left,
    right,
    top: Math.max(getQuantile(tops, 0.07), getMedian(tops) - 0.6 * glyphHeight),
    bottom: Math.min(getQuantile(bottoms, 0.93), getMedian(bottoms) + 0.6 * glyphHeight),
    medianTop: getMedian(tops),
    medianBottom: getMedian(bottoms),
    slope,
    isDark: boxes[0].isDark,
    contrast,
    alignment,
    glyphCount: boxes.length,
    isOnCard: boxes.filter(box => box.isOnCard).length >= boxes.length / 2,
    score: isRepeatingPattern(boxes)
      ? 0
      : (characterCount - 1) * alignment ** 2 * Math.sqrt(contrast),
  };
}

/** Returns the same line as seen with the image turned by 180°. */
export function flipLine(line) {
  return {
    ...line,
    angle: line.angle + Math.PI,
    left: -line.right,
    right: -line.left,
    top: -line.bottom,
    bottom: -line.top,
    medianTop: -line.medianBottom,
    medianBottom: -line.medianTop,
  };
}

/** Converts a line that was found in a downsampled image to full-size coordinates. */
export function scaleLine(line, factor) {
  const offset = (factor - 1) / 2;
  const offsetX = offset * (Math.cos(line.angle) + Math.sin(line.angle));
  const offsetY = offset * (Math.cos(line.angle) - Math.sin(line.angle));
  return {
    ...line,
    left: line.left * factor + offsetX,
    right: line.right * factor + offsetX,
    top: line.top * factor + offsetY,
    bottom: line.bottom * factor + offsetY,
    medianTop: line.medianTop * factor + offsetY,
    medianBottom: line.medianBottom * factor + offsetY,
  };
}
