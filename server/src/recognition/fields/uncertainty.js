// Decides which values the user is asked to check.
import {splitPhoneExtension} from '@fairjot/domain';
import {getMean} from '../statistics.js';
import {
  foldText,
  getEditDistance,
  hasAccent,
  listAsciiSpellings,
  splitTokens,
  splitWords,
} from '../text.js';
import {isPossibleNumber} from './choosePhoneNumbers.js';
import {parseHost} from './hosts.js';
import {isSpelledIn} from './respell.js';

const MIN_LINE_CONFIDENCE = 80;
const MIN_WORD_CONFIDENCE = 70;
// These are compared as a whole, because their spacing is arbitrary.
const UNSPLIT_FIELDS = ['email', 'website', 'phone', 'mobile', 'postcode'];
const INTERNET_FIELDS = ['email', 'website'];
const NAME_FIELDS = ['firstName', 'lastName', 'company'];
const MIN_COMPARED_LENGTH = 5;
// What remains of ".com" and ".net" when the end of the line is lost.
const TRUNCATED_SUFFIX = /\.(co|ne|or)$/;

const toAddressKey = text =>
  text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/^https?:\/\/|[^\p{L}\d@.'_-]/gu, '');

const toAccentedKey = text => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** Returns the mean confidence that Tesseract had in the words that overlap with `key`. */
function getWordConfidence(key, {readWords, confidence}, toKey) {
  const overlaps = ({text}) =>
    toKey(text) !== '' && (toKey(text).includes(key) || key.includes(toKey(text)));
  const words = readWords.filter(overlaps);
  return words.length > 0 ? getMean(words.map(word => word.confidence)) : confidence;
}

/** Tells whether the readings agree on the accents of `word`. The English one knows only "é". */
function hasStableAccents(word, [englishReading, ...otherReadings]) {
  const key = toAccentedKey(word);
  const hasLostAcute = splitWords(englishReading).some(
    other => other.includes('é') && foldText(other) === foldText(word) && !hasAccent(word),
  );
  const matchCount = otherReadings.filter(reading => toAccentedKey(reading).includes(key)).length;
  return !hasLostAcute && matchCount >= Math.min(2, otherReadings.length);
}

/** Tells whether `line` is read confidently, and with `word` in all of its readings. */
function confirmsWord(line, word, field) {
  const toKey = INTERNET_FIELDS.includes(field) ? toAddressKey : foldText;
  const key = toKey(word);
  // The English model makes anything of an accented letter.
  const readings = hasAccent(word) ? line.readings.slice(1) : line.readings;
  return (
    line.confidence >= MIN_LINE_CONFIDENCE &&
    readings.every(reading => toKey(reading).includes(key)) &&
    getWordConfidence(key, line, toKey) >= MIN_WORD_CONFIDENCE &&
    (UNSPLIT_FIELDS.includes(field) || hasStableAccents(word, line.readings))
  );
}

function isReadReliably(field, value, lines) {
  const words = UNSPLIT_FIELDS.includes(field) ? [value] : splitTokens(value);
  return words.every(word => lines.some(line => confirmsWord(line, word, field)));
}

/** Tells whether a word of `text` and one of `address` differ in one letter: one is misread. */
function differsByOneLetter(text, address) {
  const addressWords = splitWords(address).slice(0, -1);
  return splitWords(text)
    .filter(word => word.length >= MIN_COMPARED_LENGTH && !isSpelledIn(word, [address]))
    .flatMap(listAsciiSpellings)
    .some(spelling => addressWords.some(other => getEditDistance(spelling, other) === 1));
}

/** Mail goes to this address, so any sign of a misreading counts. */
function isEmailDoubtful(fields) {
  const {email, website, firstName = '', lastName = ''} = fields;
  const [localPart, host] = email.split('@');
  const {domain, hasKnownSuffix} = parseHost(host);
  // The dot between two names is what tight type loses first.
  const mayLackDot =
    firstName !== '' &&
    listAsciiSpellings(firstName + lastName).includes(localPart) &&
    lastName !== '';
  return (
    mayLackDot ||
    hasAccent(email) ||
    !hasKnownSuffix ||
    (TRUNCATED_SUFFIX.test(host) && !website?.includes(domain)) ||
    NAME_FIELDS.some(field => differsByOneLetter(fields[field] ?? '', email))
  );
}

/** Tells whether the value of `field` contradicts the other `fields` or its own format. */
function isImplausible(field, fields, region) {
  if (field === 'email') {
    return isEmailDoubtful(fields);
  }
  if (field === 'phone' || field === 'mobile') {
    return !isPossibleNumber(splitPhoneExtension(fields[field]).phone, region);
  }
  return (
    NAME_FIELDS.includes(field) &&
    differsByOneLetter(fields[field], fields.email ?? fields.website ?? '')
  );
}

/**
 * Lists the fields whose evidence is weak, whose readings disagree, or whose value is implausible.
 * @param {{sources: Record<string, {isCertain: boolean}>, lines: object[], region: string}} card
 */
export function listUncertainFields(fields, {sources, lines, region}) {
  return Object.keys(fields).filter(
    field =>
      fields[field] &&
      (sources[field]?.isCertain === false ||
        !isReadReliably(field, fields[field], lines) ||
        isImplausible(field, fields, region)),
  );
}
