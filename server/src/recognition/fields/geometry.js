// Relations between boxes of text: {left, right, top, bottom, height}. Gaps are in text heights.
import {findMaxBy} from '../statistics.js';

const MAX_ROW_OFFSET = 0.6;

const getCenterY = box => (box.top + box.bottom) / 2;

export function isSameRow(first, second) {
  return (
    Math.abs(getCenterY(first) - getCenterY(second)) <
    MAX_ROW_OFFSET * Math.max(first.height, second.height)
  );
}

export function isSameColumn(first, second) {
  return Math.min(first.right, second.right) > Math.max(first.left, second.left);
}

/** Tells whether the heights of two boxes differ by at most the factor `maxRatio`. */
export function hasSimilarHeight(first, second, maxRatio) {
  return Math.max(first.height / second.height, second.height / first.height) <= maxRatio;
}

/** Returns the vertical space between two boxes, in heights of the smaller one. */
export function getRowGap(first, second) {
  const gap = Math.max(first.top - second.bottom, second.top - first.bottom);
  return gap / Math.min(first.height, second.height);
}

function findVerticalNeighbor(box, boxes, direction, maxGap) {
  const neighbors = boxes.filter(
    other =>
      (getCenterY(other) - getCenterY(box)) * direction > 0 &&
      !isSameRow(box, other) &&
      isSameColumn(box, other) &&
      getRowGap(box, other) <= maxGap,
  );
  return findMaxBy(neighbors, other => -Math.abs(getCenterY(other) - getCenterY(box)));
}

export const findAbove = (box, boxes, maxGap = 2) => findVerticalNeighbor(box, boxes, -1, maxGap);

export const findBelow = (box, boxes, maxGap = 2) => findVerticalNeighbor(box, boxes, 1, maxGap);

export function findLeft(box, boxes, maxGap = 4) {
  const neighbors = boxes.filter(
    other =>
      other.left < box.left &&
      isSameRow(box, other) &&
      box.left - other.right < maxGap * box.height,
  );
  return findMaxBy(neighbors, other => other.left);
}

export function findRight(box, boxes, maxGap = 4) {
  const neighbors = boxes.filter(
    other =>
      other.left > box.left &&
      isSameRow(box, other) &&
      other.left - box.right < maxGap * box.height,
  );
  return findMaxBy(neighbors, other => -other.left);
}

/** Returns the box of characters `start` to `end` of `box.text`, assuming equal widths. */
export function sliceBox(box, start, end) {
  const characterWidth = (box.right - box.left) / box.text.length;
  return {
    ...box,
    text: box.text.slice(start, end),
    left: box.left + start * characterWidth,
    right: box.left + end * characterWidth,
  };
}

/** Returns one box for text that continues from `upper` to `lower`. */
export function joinBoxes(upper, lower) {
  const separator = /\p{L}-$/u.test(upper.text) ? '' : ' ';
  return {
    text: upper.text + separator + lower.text,
    readings: upper.readings.map(
      (reading, index) => `${reading} ${lower.readings[index] ?? lower.text}`,
    ),
    readWords: [...upper.readWords, ...lower.readWords],
    confidence: Math.min(upper.confidence, lower.confidence),
    left: Math.min(upper.left, lower.left),
    right: Math.max(upper.right, lower.right),
    top: upper.top,
    bottom: lower.bottom,
    height: Math.max(upper.height, lower.height),
    weight: upper.weight,
    parts: [...getParts(upper), ...getParts(lower)],
  };
}

/** Returns the segments that `box` consists of. */
export const getParts = box => box.parts ?? [box];
