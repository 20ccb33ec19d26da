import {getMedian} from '../statistics.js';
import {findConnectedComponents} from './connectedComponents.js';
import {createImage} from './filters.js';

const MAX_LINE_THICKNESS = 6;
// A slanted line is thicker along a pixel column than across itself.
const THICKNESS_TOLERANCE = 1.5;

/** Returns the pixels of `component` in its bounding box, with rows across its longer side. */
function createCrossSectionMask({runs, left, right, top, bottom}, isWide) {
  const [width, height] = [right - left, bottom - top];
  const mask = isWide ? createImage(height, width) : createImage(width, height);
  for (const {y, start, end} of runs) {
    for (let x = start - left; x < end - left; x++) {
      mask.pixels[isWide ? x * height + y - top : (y - top) * width + x] = 1;
    }
  }
  return mask;
}

/**
 * An underline or a decorative curve joins all glyphs that it touches into one component. This
 * erases the thin cross sections of that `component`, and keeps the glyphs' stems.
 * @returns {object[]} The components that remain.
 */
export function removeThinLines(component) {
  const {value, left, right, top, bottom} = component;
  const isWide = right - left > bottom - top;
  const crossSections = findConnectedComponents(createCrossSectionMask(component, isWide)).flatMap(
    ({runs}) => runs,
  );
  const thickness = getMedian(crossSections.map(({start, end}) => end - start));
  if (thickness > MAX_LINE_THICKNESS) {
    return [];
  }
  const stems = createImage(right - left, bottom - top);
  for (const {y, start, end} of crossSections) {
    if (end - start > THICKNESS_TOLERANCE * thickness + 1) {
      for (let x = start; x < end; x++) {
        stems.pixels[isWide ? x * stems.width + y : y * stems.width + x] = value;
      }
    }
  }
  return findConnectedComponents(stems).map(stem => ({
    ...stem,
    left: stem.left + left,
    right: stem.right + left,
    top: stem.top + top,
    bottom: stem.bottom + top,
    runs: stem.runs.map(({y, start, end}) => ({y: y + top, start: start + left, end: end + left})),
  }));
}
