import {applyReplacements, countDigits} from '../text.js';
import {identifierLabels} from '../vocabulary/index.js';
import {classifyLabel, getLabelLength} from './phoneLabels.js';

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 16;
// Beyond this, a run of digits may be two numbers.
const MAX_USUAL_DIGIT_COUNT = 14;
const MAX_UNPREFIXED_DIGIT_COUNT = 13;
const MIN_SPLIT_DIGIT_COUNT = 8;
const MIN_DIGIT_COUNT_INSIDE_TEXT = 10;
const MAX_LABEL_LENGTH = 30;
const MAX_IDENTIFIER_DISTANCE = 16;

// (+49) 351 / 555 012-10
const NUMBER = /(?:\( ?)?(?:\+ ?)?(?:\( ?)?\d(?:[ ()./·•:–—-]{0,4}\d){5,40}/g;
// ", ext. 11", ";ext=102", " | Extension 11", and " Durchwahl 11" unless a whole number follows
const EXTENSION =
  /^[ ,;(|–-]{0,3}(?:(?:ext(?:ension)?|x|poste|int|dw)[.:=# ]{0,3}\d{1,6}|durchwahl:? \d{1,4}(?![ /.-]{0,3}\d))\)?/i;
// Up to three words ahead of a number: "Direct line: "
const LEADING_LABEL = /(?:\p{L}{1,14}[ ./&-]{0,3}){1,3}[ .:#|)\]>-]{0,5}$/u;
// One word after a number, and nothing else: " (fax)"
const TRAILING_LABEL = /^[ |]{0,3}[([]?\p{L}{1,12}[.)\]]?(?=[ |•·,/*+-]*$)/u;
// 94305-4020, 1200-014
const POSTCODE_SHAPE = /^(\d{5}-\d{3,4}|\d{4}-\d{3})$/;
// 24.12.2027, 10.00 - 18.00, 1984-2024
const DATE_OR_HOURS =
  /^\d\d?[.:]\d\d(\.\d{4}$| ?[-–—] ?\d\d?[.:]\d\d)|^(19|20)\d\d ?[-–] ?(19|20)\d\d$/;
// The "12 01067" of "Hafenweg 12 01067 Dresden"
const HOUSE_NUMBER_AND_POSTCODE = /^\d{1,4}(-\d{1,3})?[ ·•.–—/-]{1,3}(\d{4,5}|\d\d-\d{3})$/;
// What a VAT number starts and ends with: DE 294555012, CHE-123.456.789 MWST
const VAT_PREFIX = /\b(CHE|ATU|DE|GB|FR|IT|PL|NL|BE|CZ)[ -]?$/;
const VAT_SUFFIX = /^ ?(MWST|TVA|IVA|VAT)\b/i;
// Between two numbers in one run, from the most to the least likely.
const RUN_SEPARATORS = [/ [·•/:–—.-] /g, /[·•/]/g, / (?=\(|0)/g, / /g];

// Each replacement has the length of its match, so that offsets into the line stay valid.
const DIGIT_REPAIRS = [
  // O30 555O12
  [/(?<=[\d(+][ .-]?)[Oo](?=[ .)-]?\d)|(?<!\p{L})O(?=\d\d)/gu, '0'],
  // 030 5550l2
  [/(?<=[\d+])[lI](?=[ .)-]?\d)|(?<=\d[ .-])[lI](?=\d)/g, '1'],
  // 030 5S5012
  [/(?<=\d{2}[ .-]?)[S$](?=\d)|(?<=\d[ .-]?)[S$](?=\d\d)/g, '5'],
  // 030 55B012
  [/(?<=\d{2}[ .-]?)B(?=\d)/g, '8'],
  // An icon: 9 0171 5550123
  [/(?<=^|[|] )[0O8B9] (?=[0+]|\d{3} ?\d\d ?\d\d ?\d\d$)/g, '  '],
  // The label "o.": 0. 415 555 0123
  [/(?<=^|[| ])[08](?=[.:] ?\(?[2-9]\d\d\)?[ .-]{1,2}\d{3}[ .-]\d{4}(?!\d))/g, 'O'],
  // The label "c": ¢ 415 555 0123
  [/c¢|¢c/g, ' c'],
  [/¢/g, 'c'],
  // A speck: 030] 555012
  [/(?<=\d{3}(?<![{[(]\d{1,5}))\](?= ?\d)/g, ' '],
  // A speck: 030 555,012
  [/(?<=\d \d{2,4}|\d\) \d{2,4}),(?=\d{2,4}(?: \d|$))/g, ' '],
  // 555012~10
  [/(?<=\d{2})['‘’~=_](?=\d{2})/g, '-'],
  // *49 351
  [/(?<=^|[ :])\*(?=[1-9]\d{1,2} \d)/g, '+'],
  // {415] 555
  [/[{[](?=\d{1,5}[)}\]])/g, '('],
  [/(?<=\(\d{1,5})[}\]]/g, ')'],
  // +49 (0189 555012
  [/(?<=\+\d{2,3} ?\(0)[1lI|](?=\d{2,4} [^)]*$)/g, ')'],
  // +41 44 555 01 23 with its first "1" as a bracket: +4) 44
  [/(?<=(?<!\( ?)\+\d)\)(?= \d)/g, '1'],
];

/** Splits a run of digits that is too long for one number at its most likely separator. */
function splitRun(text, start) {
  const digitCount = countDigits(text);
  const isBalanced = ({index}) =>
    [text.slice(0, index), text.slice(index)].every(
      part => countDigits(part) >= MIN_SPLIT_DIGIT_COUNT,
    );
  const patterns = digitCount > MAX_DIGIT_COUNT ? RUN_SEPARATORS : RUN_SEPARATORS.slice(0, 1);
  const separator =
    digitCount > MAX_USUAL_DIGIT_COUNT &&
    patterns.flatMap(pattern => [...text.matchAll(pattern)]).find(isBalanced);
  if (!separator) {
    return [{text, start, end: start + text.length}];
  }
  const restIndex = separator.index + separator[0].length;
  return [
    ...splitRun(text.slice(0, separator.index), start),
    ...splitRun(text.slice(restIndex), start + restIndex),
  ];
}

/** Tells whether the digits are an identifier, an ordinal, a labelled postcode, a date or hours. */
function isOtherNumber({text, kind, before, after}) {
  const isLabelledPostcode =
    /\bP\.? ?C\W*$/.test(before) || (/cep\W*$/i.test(before) && POSTCODE_SHAPE.test(text));
  const isIdentifier =
    kind === 'identifier' ||
    (!kind && identifierLabels.occursIn(before.slice(-MAX_IDENTIFIER_DISTANCE))) ||
    (/^[1-9]/.test(text) && (VAT_PREFIX.test(before) || VAT_SUFFIX.test(after)));
  const isOrdinal = /^(st|nd|rd|th)\b/i.test(after);
  return isIdentifier || isLabelledPostcode || isOrdinal || DATE_OR_HOURS.test(text);
}

function isPlausibleWithoutLabel({text, before, after}) {
  const digitCount = countDigits(text);
  if (digitCount < MIN_DIGIT_COUNT || POSTCODE_SHAPE.test(text)) {
    return false;
  }
  if (/^\(?\+/.test(text)) {
    return true;
  }
  const isTooLong = digitCount > MAX_UNPREFIXED_DIGIT_COUNT && !/^[(0]/.test(text);
  const isInsideText = /\p{L}{3}[., ]{0,2}$/u.test(before) || /^[ ,]{0,2}\p{L}{3}/u.test(after);
  const isPartOfAddress = HOUSE_NUMBER_AND_POSTCODE.test(text) && /^ \p{L}/u.test(after);
  const isPartOfCode = /\b[A-Z]{2,3}$/.test(before);
  return (
    !isTooLong &&
    !isPartOfAddress &&
    !isPartOfCode &&
    (!isInsideText || digitCount >= MIN_DIGIT_COUNT_INSIDE_TEXT)
  );
}

function isPlausible(number) {
  const {text, kind, before} = number;
  const digitCount = countDigits(text);
  // A row of dots or rings comes out as zeros.
  if (isOtherNumber(number) || !/[1-9]/.test(text) || digitCount > MAX_DIGIT_COUNT) {
    return false;
  }
  const hasDistinctLabel = /\p{L}{3}|:/u.test(before);
  const isLabelled = kind && (digitCount > MIN_DIGIT_COUNT || hasDistinctLabel);
  return isLabelled || isPlausibleWithoutLabel(number);
}

/**
 * Finds the phone and fax numbers in one line.
 * @returns {{text, extension, kind, label, start, end}[]} `start` and `end` include the label.
 */
export function findPhoneNumbers(lineText) {
  const text = applyReplacements(lineText, DIGIT_REPAIRS);
  const runs = [...text.matchAll(NUMBER)]
    .flatMap(match => splitRun(match[0], match.index))
    .map(run => {
      const extension = EXTENSION.exec(text.slice(run.end))?.[0] ?? '';
      return {...run, extension, end: run.end + extension.length};
    });
  const getBefore = index => text.slice(runs[index - 1]?.end ?? 0, runs[index].start);
  const getAfter = index => text.slice(runs[index].end, runs[index + 1]?.start);
  const getLeadingLabel = index =>
    LEADING_LABEL.exec(getBefore(index).slice(-MAX_LABEL_LENGTH))?.[0] ?? '';
  const getTrailingLabel = index => TRAILING_LABEL.exec(getAfter(index))?.[0] ?? '';
  const hasTrailingLabels =
    runs.length > 0 &&
    !/\p{L}{2}/u.test(getBefore(0)) &&
    classifyLabel(getTrailingLabel(runs.length - 1));

  return runs
    .map((run, index) => {
      const label = hasTrailingLabels ? getTrailingLabel(index) : getLeadingLabel(index);
      // One label heads a list: "Mobile: 98120 55012, 94160 55013"
      const isListed = index > 0 && getBefore(index) === ', ';
      const kind = classifyLabel(isListed ? getLeadingLabel(index - 1) : label);
      return {
        text: run.text,
        extension: run.extension,
        kind,
        label,
        before: getBefore(index),
        after: getAfter(index),
        start: run.start - (kind && !hasTrailingLabels ? getLabelLength(label) : 0),
        end: run.end + (kind && hasTrailingLabels ? label.length : 0),
      };
    })
    .filter(isPlausible);
}
