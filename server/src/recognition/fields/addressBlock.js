// The reading order within a block of address segments.
import {findAbove, findBelow, findLeft, findRight} from './geometry.js';

const MAX_BLOCK_LENGTH = 4;
// In text heights.
const MAX_ROW_GAP = 2.5;
const MAX_NEIGHBOR_GAP = 1.5;
const MAX_BULLET_GAP = 2;
// 03101, 94305-4020
const STANDALONE_POSTCODE = /^\d{4,6}(-\d{4})?$/;

/** Lists the segments that are read before `segment` in its block, nearest first. */
export function listPreceding(segment, segments) {
  const preceding = [];
  let current = segment;
  while (current && preceding.length < MAX_BLOCK_LENGTH) {
    const above = findAbove(current, segments, MAX_ROW_GAP);
    const rowEnd = above && findRight(above, segments, MAX_NEIGHBOR_GAP);
    const nearLeft = findLeft(current, segments, MAX_NEIGHBOR_GAP);
    current = [nearLeft, rowEnd, above, findLeft(current, segments)].find(
      other => other && !preceding.includes(other),
    );
    if (current) {
      preceding.push(current);
    }
  }
  return preceding;
}

export const listFollowing = (segment, segments) =>
  [findRight(segment, segments), findBelow(segment, segments)].filter(Boolean);

export const findNextInRow = (segment, segments) => findRight(segment, segments, MAX_BULLET_GAP);

/** Joins a postcode that stands between bullets to the state or city beside it. */
export function joinStandalonePostcodes(segments) {
  const pairs = segments
    .filter(segment => STANDALONE_POSTCODE.test(segment.text))
    .map(postcode => {
      const left = findLeft(postcode, segments);
      return left && !/\d/.test(left.text)
        ? [left, postcode]
        : [postcode, findNextInRow(postcode, segments)];
    })
    .filter(([, second]) => second);
  return segments.flatMap(segment => {
    const [first, second] = pairs.find(pair => pair.includes(segment)) ?? [];
    if (!first) {
      return [segment];
    }
    return segment === first
      ? [{...first, text: `${first.text} ${second.text}`, right: second.right}]
      : [];
  });
}
