import {applyReplacements, countDigits, foldText, getEditDistance, splitWords} from '../text.js';
import {
  faxLabels,
  identifierLabels,
  mobileLabels,
  phoneLabels,
  addressUnits,
} from '../vocabulary/index.js';

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 16;
const NUMBER = /(?:\( ?)?(?:\+ ?)?(?:\( ?)?\d(?:[ ()./·•:–—-]{0,4}\d){5,40}/g;
const EXTENSION = /^[ ,(]{0,3}(?:ext|x|poste|int|dw)\.?:? ?\d{1,5}\)?/i;
const POSTCODE_SHAPE = /^(\d{5}-\d{3,4}|\d{4}-\d{3})$/;
const DATE_OR_HOURS =
  /^\d\d?[.:]\d\d(\.\d{4}$| ?[-–—] ?\d\d?[.:]\d\d)|^(19|20)\d\d ?[-–] ?(19|20)\d\d$/;

function classifyWord(word) {
  if (identifierLabels.has(word) || (addressUnits.has(word) && !phoneLabels.has(word))) {
    return 'identifier';
  }
  if (faxLabels.has(word)) {
    return 'fax';
  }
  if (mobileLabels.has(word)) {
    return 'mobile';
  }
  if (phoneLabels.has(word)) {
    return 'phone';
  }
  const isMisread = label => getEditDistance(foldText(word), label) === 1;
  if (isMisread('telefax') || (word.length === 3 && isMisread('fax'))) {
    return 'fax';
  }
  return isMisread('mobil') || isMisread('mobile') ? 'mobile' : undefined;
}

/** Returns 'phone', 'mobile', 'fax', 'identifier' or undefined. */
function classifyLabel(label) {
  const words = splitWords(label).slice(-3);
  const longWords = words.filter(word => word.length > 1);
  const kinds = [
    ...longWords.map(classifyWord),
    longWords.length === 0 || words.at(-1).length === 1
      ? classifyWord(words.at(-1) ?? '')
      : undefined,
  ];
  // One number for both, as in "Tel/Fax".
  if (kinds.includes('fax') && kinds.includes('phone') && /[/&+]/.test(label)) {
    return 'phone';
  }
  // In "3rd Floor Tel" the last word decides, but in "Mobile Phone" the first does.
  return ['fax', 'mobile'].find(kind => kinds.includes(kind)) ?? kinds.findLast(Boolean);
}

/** Splits a run of digits that is too long for one number at its most likely separator. */
function splitRun(text, start) {
  const whole = [{text, start, end: start + text.length}];
  if (countDigits(text) <= MAX_DIGIT_COUNT - 2) {
    return whole;
  }
  const isBalanced = ({index}) =>
    Math.min(countDigits(text.slice(0, index)), countDigits(text.slice(index))) >= 8;
  const separator = [/ [·•/:–—.-] /g, /[·•/]/g, / (?=\(|0)/g, / /g]
    .slice(0, countDigits(text) > MAX_DIGIT_COUNT ? undefined : 1)
    .flatMap(pattern => [...text.matchAll(pattern)])
    .find(isBalanced);
  if (!separator) {
    return whole;
  }
  const restIndex = separator.index + separator[0].length;
  return [
    ...splitRun(text.slice(0, separator.index), start),
    ...splitRun(text.slice(restIndex), start + restIndex),
  ];
}

// Each replacement has the length of its match, so that offsets into the line stay valid.
const DIGIT_REPAIRS = [
  // Letters inside a number.
  [/(?<=[\d(+][ .-]?)[Oo](?=[ .)-]?\d)|(?<!\p{L})O(?=\d\d)/gu, '0'],
  [/(?<=[\d+])[lI](?=[ .)-]?\d)|(?<=\d[ .-])[lI](?=\d)/g, '1'],
  [/(?<=\d{2}[ .-]?)[S$](?=\d)|(?<=\d[ .-]?)[S$](?=\d\d)/g, '5'],
  [/(?<=\d{2}[ .-]?)B(?=\d)/g, '8'],
  // An icon, and the labels "o." and "c.", read as other characters.
  [/(?<=^|[|] )[0O8B] (?=[0+]|\d{3} ?\d\d ?\d\d ?\d\d$)/g, '  '],
  [/(?<=^|[| ])[08](?=[.:] ?\(?[2-9]\d\d\)?[ .-]{1,2}\d{3}[ .-]\d{4}(?!\d))/g, 'O'],
  [/c¢|¢c/g, ' c'],
  [/¢/g, 'c'],
  // Specks between groups of digits.
  [/(?<=\d{3}(?<![{[(]\d{1,5}))\](?= ?\d)/g, ' '],
  [/(?<=\d \d{2,4}|\d\) \d{2,4}),(?=\d{2,4}(?: \d|$))/g, ' '],
  // Misread signs.
  [/(?<=\d{2})['‘’~=_](?=\d{2})/g, '-'],
  [/(?<=^|[ :])\*(?=[1-9]\d{1,2} \d)/g, '+'],
  [/[{[](?=\d{1,5}[)}\]])/g, '('],
  [/(?<=\(\d{1,5})[}\]]/g, ')'],
];

const repairDigits = text => applyReplacements(text, DIGIT_REPAIRS);

/** Tells whether the digits are an ordinal, a labelled postcode, a date or opening hours. */
function isOtherNumber({text, kind, before, after}) {
  const isLabelledPostcode =
    /\bP\.? ?C\W*$/.test(before) || (/cep\W*$/i.test(before) && POSTCODE_SHAPE.test(text));
  const isIdentifier =
    kind === 'identifier' || (!kind && identifierLabels.occursIn(before.slice(-16)));
  return (
    isIdentifier ||
    isLabelledPostcode ||
    /^(st|nd|rd|th)\b/i.test(after) ||
    DATE_OR_HOURS.test(text)
  );
}

function isPlausible(number) {
  const {text, kind, before, after} = number;
  const digitCount = countDigits(text);
  // A row of dots or rings comes out as zeros.
  if (isOtherNumber(number) || !/[1-9]/.test(text) || digitCount > MAX_DIGIT_COUNT) {
    return false;
  }
  if (kind && (digitCount > MIN_DIGIT_COUNT || /\p{L}{3}|:/u.test(before))) {
    return true;
  }
  if (digitCount < MIN_DIGIT_COUNT || POSTCODE_SHAPE.test(text)) {
    return false;
  }
  if (/^\(?\+/.test(text)) {
    return true;
  }
  if (digitCount > 13 && !/^[(0]/.test(text)) {
    return false;
  }
  const isInsideText = /\p{L}{3}[., ]{0,2}$/u.test(before) || /^[ ,]{0,2}\p{L}{3}/u.test(after);
  // A house number and a postcode in a row look like a phone number.
  const endsWithPostcode =
    /^\d{1,4}(-\d{1,3})?[ ·•.–—/-]{1,3}(\d{4,5}|\d\d-\d{3})$/.test(text) && /^ \p{L}/u.test(after);
  return !endsWithPostcode && (!isInsideText || digitCount >= 10) && !/\b[A-Z]{2,3}$/.test(before);
}

/**
 * Finds the phone and fax numbers in one line.
 * @returns {{text, extension, kind, label, start, end}[]} `start` and `end` include the label.
 */
export function findPhoneNumbers(lineText) {
  const text = repairDigits(lineText);
  const runs = [...text.matchAll(NUMBER)]
    .flatMap(match => splitRun(match[0], match.index))
    .map(run => {
      const extension = EXTENSION.exec(text.slice(run.end))?.[0] ?? '';
      return {...run, extension, end: run.end + extension.length};
    });
  const getBefore = index => text.slice(runs[index - 1]?.end ?? 0, runs[index].start);
  const getAfter = index => text.slice(runs[index].end, runs[index + 1]?.start);
  const getTrailingLabel = index =>
    /^[ |]{0,3}[([]?\p{L}{1,12}[.)\]]?(?=[ |•·,/*+-]*$)/u.exec(getAfter(index))?.[0] ?? '';
  const hasTrailingLabels =
    runs.length > 0 &&
    !/\p{L}{2}/u.test(getBefore(0)) &&
    classifyLabel(getTrailingLabel(runs.length - 1));

  return runs
    .map((run, index) => {
      const leadingLabel =
        /(?:\p{L}{1,14}[ ./&-]{0,3}){1,3}[ .:#|)\]>-]{0,5}$/u.exec(
          getBefore(index).slice(-30),
        )?.[0] ?? '';
      const label = hasTrailingLabels ? getTrailingLabel(index) : leadingLabel;
      const kind = classifyLabel(label);
      const labelLength = kind ? label.length : 0;
      return {
        text: run.text,
        extension: run.extension,
        kind,
        label,
        before: getBefore(index),
        after: getAfter(index),
        start: run.start - (hasTrailingLabels ? 0 : getLabelLength(label, kind)),
        end: run.end + (hasTrailingLabels ? labelLength : 0),
      };
    })
    .filter(isPlausible);
}

/** Returns the length of the end of `label` that consists of label words. */
function getLabelLength(label, kind) {
  const firstLabelWord =
    kind &&
    [...label.matchAll(/\p{L}+/gu)].find(
      match => ![undefined, 'identifier'].includes(classifyWord(match[0])),
    );
  return firstLabelWord ? label.length - firstLabelWord.index : 0;
}
