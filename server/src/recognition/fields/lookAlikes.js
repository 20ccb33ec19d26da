import {applyReplacements, getEditDistance} from '../text.js';

// Characters that even clean print confuses.
const HOMOGLYPHS = [
  [/rn/g, 'm'],
  [/vv/g, 'w'],
  [/[1i]/g, 'l'],
  [/0/g, 'o'],
];
// Characters that small, blurred or decorative print confuses as well.
const LOOK_ALIKES = [
  ...HOMOGLYPHS,
  [/nn/g, 'm'],
  [/cl/g, 'd'],
  [/[jtf]/g, 'l'],
  [/[aec]/g, 'o'],
  [/[q9]/g, 'g'],
  [/5/g, 's'],
  [/2/g, 'z'],
  [/[b6]/g, 'h'],
  [/y/g, 'v'],
  [/u/g, 'n'],
];
const MAX_SHORT_WORD_LENGTH = 4;
const MAX_EDIT_DISTANCE = {shortWord: 2, longWord: 3};

const hasSameShape = (first, second, confusions) =>
  applyReplacements(first.toLowerCase(), confusions) ===
  applyReplacements(second.toLowerCase(), confusions);

/** Tells whether two words differ only as `h0lrn` and `holm` do. */
export const isHomoglyph = (first, second) => hasSameShape(first, second, HOMOGLYPHS);

/** Tells whether two words differ only in a few letters that look alike, as `prohe` and `probe`. */
export function isLookAlike(first, second) {
  const {shortWord, longWord} = MAX_EDIT_DISTANCE;
  const maxDistance = first.length > MAX_SHORT_WORD_LENGTH ? longWord : shortWord;
  return (
    hasSameShape(first, second, LOOK_ALIKES) &&
    getEditDistance(first.toLowerCase(), second.toLowerCase()) <= maxDistance
  );
}

/** Returns the part of `text` that looks like `spelling`, preferring one of the same length. */
export function findLookAlike(text, spelling, isAlike = isLookAlike) {
  return [0, 1, -1]
    .flatMap(extraLength =>
      Array.from(text, (_, start) => text.slice(start, start + spelling.length + extraLength)),
    )
    .find(part => isAlike(part, spelling));
}
