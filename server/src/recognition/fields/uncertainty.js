import {foldText, hasAccent, splitTokens} from '../text.js';

const MIN_CONFIDENCE = 80;
// These are compared as a whole, because their spacing is arbitrary.
const UNSPLIT_FIELDS = ['email', 'website', 'phone', 'mobile', 'postcode'];

const toAddressKey = text => text.toLowerCase().replace(/^https?:\/\/|[^a-z\d._-]/g, '');

/** Tells whether the readings of a confidently read line agree on each word of `value`. */
export function isConfirmed(field, value, lines) {
  const toKey = ['email', 'website'].includes(field) ? toAddressKey : foldText;
  const words = UNSPLIT_FIELDS.includes(field) ? [value] : splitTokens(value);
  return words.every(word =>
    lines.some(({readings, confidence}) => {
      const matchCount = readings.filter(reading => toKey(reading).includes(toKey(word))).length;
      // The first reading is in English, which has no accents.
      const requiredCount = hasAccent(word) ? Math.min(2, readings.length) : readings.length;
      return confidence >= MIN_CONFIDENCE && matchCount >= requiredCount;
    }),
  );
}
