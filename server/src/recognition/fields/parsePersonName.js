import {countLetters, isUpperCase, splitTokens, splitWords} from '../text.js';
import {degrees, firstNames, honorifics, nameParticles} from '../vocabulary/index.js';

const MAX_TOKEN_COUNT = 6;
const NAME_TOKEN = /^(\p{L}[\p{L}'’.-]*|['’][ts])$/u;

const isInitial = token =>
  /^(\p{Lu}\.?-?){1,3}$/u.test(token) && (token.includes('.') || token.length === 1);

function isHonorific(token) {
  if (firstNames.has(token) && !token.includes('.')) {
    return false;
  }
  const words = splitWords(token);
  if (isInitial(token)) {
    return false;
  }
  return (
    honorifics.has(token) || (words.length > 1 && token.includes('.') && honorifics.has(words[0]))
  );
}

// "Ma" and "Ba" are names, "MA" and "B.A." are degrees.
const isDegree = token =>
  degrees.has(token) && (!/^\p{Lu}\p{Ll}+$/u.test(token) || /^(Jr|Sr|Esq|Phd)$/.test(token));

function removeHonorifics(tokens) {
  // A dotted word ahead of two more words is an honorific, even if it is unlisted or misread.
  const isAbbreviation = (token, index) =>
    /^\p{L}[\p{L}\d]{2,7}\.$/u.test(token) && index < tokens.length - 2 && !firstNames.has(token);
  const start = tokens.findIndex(
    (token, index) => !isHonorific(token) && !isAbbreviation(token, index),
  );
  return start < 0 ? [] : tokens.slice(start);
}

function removeDegrees(tokens) {
  // A misread "III", or an unlisted abbreviation after a name in mixed case.
  const isSuffix = (token, index) =>
    /^[Il1][Il1T]{1,2}$/.test(token) ||
    (/^\p{Lu}{2,3}(\p{Lu}|\p{Ll}{1,3})?$/u.test(token) &&
      !isUpperCase(tokens[index - 1]) &&
      !firstNames.has(tokens[index - 1]) &&
      !nameParticles.has(tokens[index - 1]) &&
      !nameParticles.has(token));
  const end = tokens.findIndex(
    (token, index) =>
      index >= 2 && (isDegree(token) || isSuffix(token, index) || /^(Dipl|Ph\.|Dr\.)/.test(token)),
  );
  return end < 0 ? tokens : tokens.slice(0, end);
}

/** Returns the index of the first token of the last name. */
function findLastNameStart(tokens, hasTwoSurnames) {
  const lastIndex = tokens.length - 1;
  const particleIndex = tokens.findIndex(
    (token, index) =>
      index > 0 && index < lastIndex && nameParticles.has(token) && !isInitial(token),
  );
  if (particleIndex > 0) {
    return particleIndex;
  }
  const capitalsIndex = tokens.findIndex(token => isUpperCase(token) && !isInitial(token));
  if (capitalsIndex > 0 && !isUpperCase(tokens[0])) {
    return capitalsIndex;
  }
  const middle = tokens[lastIndex - 1];
  return hasTwoSurnames && lastIndex >= 2 && !firstNames.has(middle) && !isInitial(middle)
    ? lastIndex - 1
    : lastIndex;
}

/**
 * Splits a printed name, without its honorifics, degrees and middle initials.
 * @param {{hasTwoSurnames?: boolean}} options True for Spanish and Portuguese names.
 * @returns {{firstName, lastName, hasHonorific} | null} Null when `text` cannot be a name.
 */
export function parsePersonName(text, {hasTwoSurnames = false} = {}) {
  const [namePart, ...suffixes] = text
    .replace(/\([^()]{0,30}\)|["“][^"“”]{0,20}["”]/g, ' ')
    .replace(/^(inhaber(in)?|inh\.|owner|proprietor):? /i, 'Inh. ')
    .replace(/\. (?=(P\.? ?E|Ph\.? ?D|M\.? ?[BDS]))/, '., ')
    .replace(/^(call|ask for|contact) /i, '')
    .replace(/(?<=\p{L}{2} \p{L}{3,30}) \p{Lu}\.$/u, '')
    .replace(/^i\. ?[AV]\. ?/, 'iA ')
    .replace(/\bh\. ?c\./g, 'hc')
    .replace(/(?<=\p{L}\.)(?=\p{Lu}\p{Ll}{2})/gu, ' ')
    .replace(/(?<=\p{L}) ?- ?(?=\p{L})/gu, '-')
    .split(',');
  // Stray marks at either end come from icons and card edges.
  const allTokens = splitTokens(
    namePart.replace(/^[^\p{L}]{0,2}\p{L}?[^\p{L}\d. '’-]{1,3} | [^\p{L}\d]{1,3}$/gu, ''),
  );
  const tokens = removeDegrees(removeHonorifics(allTokens));
  const hasHonorific =
    isHonorific(allTokens[0] ?? '') ||
    allTokens.slice(2).some(isDegree) ||
    suffixes.some(degrees.has);
  if (tokens.length === 1 && firstNames.has(splitWords(suffixes[0] ?? '')[0] ?? '')) {
    return parsePersonName(`${suffixes[0]} ${tokens[0]}`);
  }
  if (tokens.length < 2 || tokens.length > MAX_TOKEN_COUNT) {
    return null;
  }
  if (!tokens.every(token => NAME_TOKEN.test(token)) || countLetters(tokens.at(-1)) < 2) {
    return null;
  }

  // "TANAKA Hiroshi" and "DUPONT Marie" print the last name first.
  const isLastNameFirst =
    isUpperCase(tokens[0]) &&
    countLetters(tokens[0]) > 2 &&
    !isInitial(tokens[0]) &&
    !/\p{Lu}{2}/u.test(tokens.at(-1)) &&
    !firstNames.has(tokens[0]);
  const ordered = isLastNameFirst ? [...tokens.slice(1), tokens[0]] : tokens;
  const lastNameStart = findLastNameStart(ordered, hasTwoSurnames);
  const givenNames = ordered.slice(0, lastNameStart);
  const spelledNames = givenNames.filter(token => !isInitial(token));
  return {
    firstName: (spelledNames.length > 0 ? spelledNames : givenNames).join(' '),
    lastName: ordered.slice(lastNameStart).join(' ').replace(/\.$/, ''),
    hasHonorific,
  };
}
