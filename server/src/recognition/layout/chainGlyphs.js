import {getMean, getMedian, getQuantile} from '../statistics.js';

const MIN_GLYPH_HEIGHT = 6;
const MAX_GLYPH_GAP = 1.1;
const MAX_WORD_GAP = 2.1;
const MAX_FRAGMENT_GAP = 1.2;
const EDGE_GLYPH_COUNT = 6;
const MIN_JOINED_WORD_HEIGHT = 12;
const MIN_JOINED_WORD_ASPECT_RATIO = 2.8;
const MAX_JOINED_WORD_DENSITY = 0.8;

/** Returns the bounding box of `glyph` in the frame whose x axis points along `angle`. */
function projectGlyph({runs, area, isDark, contrast, isOnCard}, angle) {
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
  return {left, right, top, bottom, width, height, area, isDark, contrast, isOnCard};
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
      if (cost < minCost) {
        [target, minCost] = [chain, cost];
      }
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

/** Tells whether `fragment` lies within the band of `chain`, or continues it at either end. */
function isFragmentOf(fragment, chain) {
  const [first, last] = [fragment[0], fragment.at(-1)];
  const gap = Math.max(chain[0].left - last.right, first.left - chain.at(-1).right);
  if (first.isDark !== chain[0].isDark || gap > 3 * chain[0].height + 3 * chain.at(-1).height) {
    return false;
  }
  if (
    Math.abs(first.top - chain[0].top) >
    3 * chain[0].height + 0.2 * Math.abs(first.left - chain[0].left)
  ) {
    return false;
  }
  const nextIndex = chain.findIndex(box => box.left >= first.left);
  const index = nextIndex < 0 ? chain.length : nextIndex;
  const nearby = chain.slice(Math.max(0, index - EDGE_GLYPH_COUNT), index + EDGE_GLYPH_COUNT);
  const top = getQuantile(
    nearby.map(box => box.top),
    0.15,
  );
  const bottom = getQuantile(
    nearby.map(box => box.bottom),
    0.85,
  );
  const band = describeBand(fragment.slice(0, EDGE_GLYPH_COUNT));
  const center = (band.top + band.bottom) / 2;
  return (
    center > top &&
    center < bottom &&
    band.height < 1.6 * (bottom - top) &&
    gap < MAX_FRAGMENT_GAP * (bottom - top) &&
    band.contrast > 0.4 * describeBand(nearby).contrast
  );
}

/** Blur and script typefaces join the letters of a word into one glyph. */
function isJoinedWord({width, height, area}) {
  return (
    height >= MIN_JOINED_WORD_HEIGHT &&
    width > MIN_JOINED_WORD_ASPECT_RATIO * height &&
    area < MAX_JOINED_WORD_DENSITY * width * height
  );
}

/** Joins the fragments of lines that broken hairlines, signs and old-style digits have split. */
function mergeFragments(chains) {
  const pending = [...chains].sort((first, second) => second.length - first.length);
  const lines = [];
  while (pending[0]?.length >= 2) {
    const line = pending.shift();
    const findFragmentIndex = () =>
      line.length > 3 ? pending.findIndex(other => isFragmentOf(other, line)) : -1;
    for (let index = findFragmentIndex(); index >= 0; index = findFragmentIndex()) {
      line.push(...pending.splice(index, 1)[0]);
      line.sort((first, second) => first.left - second.left);
    }
    lines.push(line);
  }
  return [...lines, ...pending.filter(([box]) => isJoinedWord(box))];
}

/**
 * Chains glyphs into words and words into lines along `angle`.
 * @returns {object[][]} Per line, its glyph boxes from left to right in the rotated frame.
 */
export function chainGlyphs(glyphs, angle) {
  const boxes = glyphs
    .map(glyph => projectGlyph(glyph, angle))
    .filter(box => box.height >= MIN_GLYPH_HEIGHT && box.width < 12 * box.height)
    .filter(box => box.area > 0.1 * box.width * box.height)
    .sort((first, second) => first.left - second.left);
  const words = linkGroups(
    boxes.map(box => [box]),
    MAX_GLYPH_GAP,
  );
  return mergeFragments(linkGroups(words, MAX_WORD_GAP));
}
