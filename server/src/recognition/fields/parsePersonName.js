import {applyReplacements, countLetters, isUpperCase, splitTokens, splitWords} from '../text.js';
import {degrees, firstNames, honorifics, lastNames, nameParticles} from '../vocabulary/index.js';

const MAX_TOKEN_COUNT = 6;
const TEXT_REPAIRS = [
  // Alex (they/them) "Al" Probe
  [/\([^()]{0,30}\)|["“][^"“”]{0,20}["”]/g, ' '],
  // Inhaberin: Alex Probe
  [/^(inhaber(in)?|inh\.|owner|proprietor):? /i, 'Inh. '],
  // A comma read as a dot: Alex Probe. Ph.D.
  [/\. (?=(P\.? ?E|Ph\.? ?D|M\.? ?[BDS]))/, '., '],
  // Alex und Maria Probe
  [
    /^(\p{L}{2,30}) (?:und|and|et|&) (\p{L}{2,30})(?= \p{L})/u,
    (match, first, second) => (firstNames.has(second) ? first : match),
  ],
  // Call Alex Probe
  [/^(call|ask for|contact) /i, ''],
  // The initial of a second last name: Alex Probe R.
  [/(?<=\p{L}{2} \p{L}{3,30}) \p{Lu}\.$/u, ''],
  // i. A. Alex Probe
  [/^i\. ?[AV]\. ?/, 'iA '],
  // Dr. h. c. Alex Probe
  [/\bh\. ?c\./g, 'hc'],
  // Dr.Alex Probe
  [/(?<=\p{L}\.)(?=\p{Lu}\p{Ll}{2})/gu, ' '],
  // Hans - Peter
  [/(?<=\p{L}) ?- ?(?=\p{L})/gu, '-'],
];
// What icons and card edges leave at either end: "Q) Alex Probe |"
const STRAY_MARKS = /^[^\p{L}]{0,2}\p{L}?[^\p{L}\d. '’-]{1,3} | [^\p{L}\d]{1,3}$/gu;
// Probe, O'Probe, J.-P., 't
const NAME_TOKEN = /^(\p{L}[\p{L}'’.-]*|['’][ts])$/u;
// J, J.R., J.-P.
const INITIALS = /^(\p{Lu}\.?-?){1,3}$/u;
// Ing., Dott.
const CAPITALIZED_ABBREVIATION = /^\p{L}[\p{L}\d]{2,7}\.$/u;
// n., sc., lic.oec.
const LOWERCASE_ABBREVIATION = /^(\p{Ll}{1,8}\.){1,4}$/u;
// "III" read as Ill or 1II
const MISREAD_GENERATION = /^[Il1][Il1T]{1,2}$/;
// CFE, MEd, and small capitals read as lowercase: msc
const UNLISTED_DEGREE = /^(\p{Lu}{2,3}(\p{Lu}|\p{Ll}{1,3})?|\p{Ll}{2,3})$/u;
// Dipl.-Ing., Ph.D., Dr., lic.oec.
const DEGREE_START = /^(Dipl|Ph\.|Dr\.|(dipl|lic|mag|eidg)\.)/;
// "Ma" and "Ba" are names, "MA" and "B.A." are degrees. These are degrees in any case.
const CAPITALIZED_DEGREE = /^(Jr|Sr|Esq|Phd)$/;
const ACADEMIC_TITLES = [
  {title: 'Prof.', pattern: /^prof(essor(in)?)?$/i},
  {title: 'Dr.', pattern: /^(dr|dra|mudr|judr)$/i},
];

const SALUTATIONS = [
  {salutation: 'ms', pattern: /^(frau|ms|mrs|miss)$/i},
  {salutation: 'mr', pattern: /^(herr|mr)$/i},
];

const isInitial = token => INITIALS.test(token) && (token.includes('.') || token.length === 1);

function isHonorific(token) {
  const isDotted = token.includes('.');
  if ((firstNames.has(token) && !isDotted) || isInitial(token)) {
    return false;
  }
  return honorifics.has(token) || (isDotted && honorifics.has(splitWords(token)[0] ?? ''));
}

const isDegree = token =>
  degrees.has(token) && (!/^\p{Lu}\p{Ll}+$/u.test(token) || CAPITALIZED_DEGREE.test(token));

/** Returns how many of the first `tokens` are honorifics, listed or not. */
function countHonorifics(tokens) {
  const isAbbreviation = (token, index) =>
    index < tokens.length - 2 &&
    (LOWERCASE_ABBREVIATION.test(token) ||
      (CAPITALIZED_ABBREVIATION.test(token) && !firstNames.has(token)));
  const nameIndex = tokens.findIndex(
    (token, index) => !isHonorific(token) && !isAbbreviation(token, index),
  );
  return nameIndex < 0 ? tokens.length : nameIndex;
}

function removeDegrees(tokens) {
  const isUnlistedDegree = (token, previous) =>
    UNLISTED_DEGREE.test(token) &&
    /^\p{Lu}.*\p{Ll}/u.test(previous) &&
    !firstNames.has(previous) &&
    ![token, previous].some(nameParticles.has);
  const end = tokens.findIndex(
    (token, index) =>
      index >= 2 &&
      (isDegree(token) ||
        DEGREE_START.test(token) ||
        MISREAD_GENERATION.test(token) ||
        isUnlistedDegree(token, tokens[index - 1])),
  );
  return end < 0 ? tokens : tokens.slice(0, end);
}

/** `academicTitle` is "Prof.", "Dr.", "Prof. Dr." or '', and `salutation` 'ms', 'mr' or ''. */
export function interpretHonorifics(honorificTokens) {
  const words = honorificTokens.flatMap(splitWords);
  const isPresent = ({pattern}) => words.some(word => pattern.test(word));
  const salutations = SALUTATIONS.filter(isPresent);
  return {
    academicTitle: ACADEMIC_TITLES.filter(isPresent)
      .map(({title}) => title)
      .join(' '),
    salutation: salutations.length === 1 ? salutations[0].salutation : '',
  };
}

/** Tells whether `tokens` start with the last name, as "TANAKA Hiroshi" and "Huber Alois" do. */
function startsWithLastName(tokens) {
  const [first, last] = [tokens[0], tokens.at(-1)];
  if (firstNames.has(first) || isInitial(first)) {
    return false;
  }
  const isOnlyWordInCapitals =
    isUpperCase(first) && countLetters(first) > 2 && !/\p{Lu}{2}/u.test(last);
  return isOnlyWordInCapitals || (lastNames.has(first) && firstNames.has(last));
}

/** Returns the index of the first token of the last name. */
function findLastNameStart(tokens, hasTwoSurnames) {
  const lastIndex = tokens.length - 1;
  // The particle may follow a hyphen: Proef-De Wit
  const endsWithParticle = token =>
    nameParticles.has(token) ||
    (token.includes('-') &&
      !firstNames.has(token.split('-')[0]) &&
      nameParticles.has(token.split('-').at(-1)));
  const particleIndex = tokens.findIndex(
    (token, index) =>
      index > 0 && index < lastIndex && endsWithParticle(token) && !isInitial(token),
  );
  if (particleIndex > 0) {
    return particleIndex;
  }
  const capitalsIndex = tokens.findIndex(token => isUpperCase(token) && !isInitial(token));
  if (capitalsIndex > 0 && !isUpperCase(tokens[0])) {
    return capitalsIndex;
  }
  const middle = tokens[lastIndex - 1];
  const isFirstSurname =
    lastIndex >= 2 &&
    (hasTwoSurnames || lastNames.has(middle)) &&
    !firstNames.has(middle) &&
    !isInitial(middle);
  return isFirstSurname ? lastIndex - 1 : lastIndex;
}

const canBeName = tokens =>
  tokens.length >= 2 &&
  tokens.length <= MAX_TOKEN_COUNT &&
  tokens.every(token => NAME_TOKEN.test(token)) &&
  countLetters(tokens.at(-1)) >= 2;

/**
 * Splits a printed name, without its honorifics, degrees and middle initials.
 * @param {{hasTwoSurnames?: boolean}} options `hasTwoSurnames` is true on a Spanish card.
 * @returns {{firstName, lastName, academicTitle, salutation, hasHonorific} | null} Null when
 *   `text` cannot be a name.
 */
export function parsePersonName(text, {hasTwoSurnames = false} = {}) {
  const [namePart, ...suffixes] = applyReplacements(text, TEXT_REPAIRS).split(',');
  const allTokens = splitTokens(namePart.replace(STRAY_MARKS, ''));
  const honorificTokens = allTokens.slice(0, countHonorifics(allTokens));
  const tokens = removeDegrees(allTokens.slice(honorificTokens.length));
  // Probe, Alex
  if (tokens.length === 1 && firstNames.has(splitWords(suffixes[0] ?? '')[0] ?? '')) {
    return parsePersonName([...honorificTokens, suffixes[0], tokens[0]].join(' '));
  }
  if (!canBeName(tokens)) {
    return null;
  }
  const ordered = startsWithLastName(tokens) ? [...tokens.slice(1), tokens[0]] : tokens;
  const lastNameStart = findLastNameStart(ordered, hasTwoSurnames);
  const givenNames = ordered.slice(0, lastNameStart);
  const spelledNames = givenNames.filter(token => !isInitial(token));
  return {
    firstName: (spelledNames.length > 0 ? spelledNames : givenNames).join(' '),
    lastName: ordered.slice(lastNameStart).join(' ').replace(/\.$/, ''),
    ...interpretHonorifics(honorificTokens),
    hasHonorific:
      honorificTokens.some(isHonorific) ||
      allTokens.slice(2).some(isDegree) ||
      suffixes.some(degrees.has),
  };
}
