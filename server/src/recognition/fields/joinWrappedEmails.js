import {findBelow, joinBoxes} from './geometry.js';

const MAX_ROW_GAP = 1.5;
const WRAPPED_EMAILS = [
  // alex.probe@ ⏎ nordlicht.example; alex@nord- ⏎ licht.example
  {upper: /\w ?@([\w.-]{1,40}-)?$/, lower: /^(?!www)[\w-]{2,60}\. ?[a-z]{2}[^@]*$/i},
  // alex.probe ⏎ @nordlicht.example
  {upper: /(^|^.{1,7} )(?!www)[a-z][a-z\d._-]{1,40}$/, lower: /^@ ?(?!www)[\w-]{2,60}\. ?[a-z]{2}/},
];

function joinHalves(upper, lower) {
  const getLowerReading = index => lower.readings[index] ?? lower.text;
  return {
    ...joinBoxes(upper, lower),
    text: upper.text + lower.text,
    readings: upper.readings.map((reading, index) => reading + getLowerReading(index)),
    parts: undefined,
  };
}

/** Joins each email address that continues on the next line into one line. */
export function joinWrappedEmails(lines) {
  const lowerByUpper = new Map(
    lines
      .map(upper => [upper, findBelow(upper, lines, MAX_ROW_GAP)])
      .filter(
        ([upper, lower]) =>
          lower &&
          WRAPPED_EMAILS.some(
            patterns => patterns.upper.test(upper.text) && patterns.lower.test(lower.text),
          ),
      ),
  );
  const lowerLines = new Set(lowerByUpper.values());
  return lines
    .filter(line => !lowerLines.has(line))
    .map(line => (lowerByUpper.has(line) ? joinHalves(line, lowerByUpper.get(line)) : line));
}
