import {getMean, getMedian} from '../statistics.js';

const MIN_GLYPH_HEIGHT = 6;
const MAX_GLYPH_GAP = 1.1;
const MAX_WORD_GAP = 2.1;
const EDGE_GLYPH_COUNT = 6;

/** Returns the bounding box of `glyph` in the frame whose x axis points along `angle`. */
function projectGlyph({runs, area, isDark, contrast}, angle) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const {y, start, end} of runs) {
    left = Math.min(left, start * cos + y * sin, (end - 1) * cos + y * sin);
    right = Math.max(right, start * cos + y * sin, (end - 1) * cos + y * sin);
    top = Math.min(top, y * cos - start * sin, y * cos - (end - 1) * sin);
    bottom = Math.max(bottom, y * cos - start * sin, y * cos - (end - 1) * sin);
  }
  const [width, height] = [right - left + 1, bottom - top + 1];
  return {left, right, top, bottom, width, height, area, isDark, contrast};
}

/** Returns the typical vertical extent and contrast of a few neighboring boxes. */
function describeBand(boxes) {
  const top = getMedian(boxes.map(box => box.top));
  const bottom = getMedian(boxes.map(box => box.bottom));
  const contrast = getMean(boxes.map(box => box.contrast));
  return {top, bottom, height: bottom - top + 1, contrast, isDark: boxes[0].isDark};
}

/** Returns how badly `next` continues `band` after `gap` pixels; Infinity when it cannot. */
function getLinkCost(band, next, gap, maxGap) {
  const minHeight = Math.min(band.height, next.height);
  const maxHeight = Math.max(band.height, next.height);
  const overlap = Math.min(band.bottom, next.bottom) - Math.max(band.top, next.top) + 1;
  const contrastRatio = Math.max(band.contrast / next.contrast, next.contrast / band.contrast);
  const isLinked =
    band.isDark === next.isDark &&
    overlap > 0.6 * minHeight &&
    maxHeight < 2.2 * minHeight &&
    gap < maxGap * maxHeight &&
    contrastRatio < 2.5;
  return isLinked ? Math.max(0, gap) / maxHeight + 2 * (1 - overlap / maxHeight) : Infinity;
}

/** Sweeps left to right and appends each group of boxes to the chain that it continues best. */
function linkGroups(groups, maxGap) {
  const chains = [];
  let openChains = [];
  for (const group of groups) {
    const {left} = group[0];
    const head = describeBand(group.slice(0, EDGE_GLYPH_COUNT));
    openChains = openChains.filter(chain => left - chain.right < 2.2 * maxGap * chain.tail.height);
    let target;
    let minCost = Infinity;
    for (const chain of openChains) {
      const cost = getLinkCost(chain.tail, head, left - chain.right, maxGap);
      if (cost < minCost) [target, minCost] = [chain, cost];
    }
    if (!target) {
      target = {boxes: [], right: -Infinity};
      chains.push(target);
      openChains.push(target);
    }
    target.boxes.push(...group);
    target.right = Math.max(target.right, ...group.map(box => box.right));
    target.tail = describeBand(target.boxes.slice(-EDGE_GLYPH_COUNT));
  }
  return chains.map(chain => chain.boxes.sort((first, second) => first.left - second.left));
}

/**
 * Chains glyphs into words and words into lines along `angle`.
 * @returns {object[][]} Per line, its glyph boxes from left to right in the rotated frame.
 */
export function chainGlyphs(glyphs, angle) {
  const boxes = glyphs
    .map(glyph => projectGlyph(glyph, angle))
    .filter(box => box.height >= MIN_GLYPH_HEIGHT && box.width < 10 * box.height)
    .filter(box => box.area > 0.1 * box.width * box.height)
    .sort((first, second) => first.left - second.left);
  const words = linkGroups(
    boxes.map(box => [box]),
    MAX_GLYPH_GAP,
  );
  return linkGroups(words, MAX_WORD_GAP).filter(chain => chain.length >= 2);
}
