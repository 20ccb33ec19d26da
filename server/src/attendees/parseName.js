import {degrees, firstNames, honorifics, nameParticles} from '../recognition/vocabulary/index.js';

const SALUTATIONS = {
  ms: /^(frau|fr\.|ms\.?|mrs\.?|miss|madam|mme\.?)$/i,
  mr: /^(herrn?|hr\.|mr\.?|sir)$/i,
};
const ACADEMIC_TITLE = /^(dr|prof|professor|professorin|pd)(\.|$)/i;
const GENERATION = /^(jr\.?|sr\.?|jun\.|sen\.|ii|iii|iv)$/i;
// `MÜLLER`, `McDONALD` and `WU`, but no initials such as `JP`.
const UPPERCASE_WORD = /[\p{Lu}ß]{3}$|^\p{Lu}[AEIOU]$/u;

function getSalutation(token) {
  return Object.keys(SALUTATIONS).find(code => SALUTATIONS[code].test(token));
}

/** Dipl.-Ing., rer., Mag. An initial such as `M.` is none. */
function isOtherHonorific(token) {
  return /^\p{L}{2,12}\./u.test(token) && honorifics.has(token.split('.')[0]);
}

/** Splits `Frau Prof. Dr. Jana Berg` into `ms`, `Prof. Dr.` and the remainder `Jana Berg`. */
export function splitHonorifics(text) {
  const tokens = text.split(' ').filter(Boolean);
  const isHonorific = token =>
    getSalutation(token) || ACADEMIC_TITLE.test(token) || isOtherHonorific(token);
  const nameIndex = tokens.findIndex(token => !isHonorific(token));
  const honorificTokens = nameIndex === -1 ? tokens : tokens.slice(0, nameIndex);
  return {
    salutation: honorificTokens.map(getSalutation).find(Boolean),
    academicTitle: honorificTokens.filter(token => ACADEMIC_TITLE.test(token)).join(' '),
    remainder: tokens.slice(honorificTokens.length).join(' '),
  };
}

function isSuffix(text) {
  return GENERATION.test(text) || (degrees.has(text) && !firstNames.has(text));
}

const isLowercaseParticle = token => /^\p{Ll}/u.test(token) && nameParticles.has(token);

/** The last name starts at a particle such as `von`, or else is the last word. */
function splitAtLastName(text) {
  const tokens = text.split(' ');
  const lastIndex = tokens.length - (tokens.length > 2 && GENERATION.test(tokens.at(-1)) ? 2 : 1);
  const isParticle = (token, index) =>
    index < lastIndex && nameParticles.has(token) && (index > 0 || /^\p{Ll}+ \p{Lu}/u.test(text));
  const particleIndex = tokens.findIndex(isParticle);
  const startIndex = particleIndex === -1 ? lastIndex : particleIndex;
  return {
    firstName: tokens.slice(0, startIndex).join(' '),
    lastName: tokens.slice(startIndex).join(' '),
  };
}

/** The last name is the first word, with the particles before it. */
function splitAfterLastName(text) {
  const tokens = text.split(' ');
  const wordCount = tokens.findIndex(token => !isLowercaseParticle(token)) + 1 || tokens.length;
  return {
    firstName: tokens.slice(wordCount).join(' '),
    lastName: tokens.slice(0, wordCount).join(' '),
  };
}

/**
 * Splits `MÜLLER Hans` or `Elena PRUEBA RIVAS`, where capitals mark the last name. Returns null if
 * they mark nothing, or only a first name as in `HANS Müller`.
 */
function splitAtUppercaseName(text) {
  const tokens = text.split(' ');
  const isMarked = token => UPPERCASE_WORD.test(token) && !isSuffix(token);
  const endIndex = tokens.findLastIndex(isMarked) + 1;
  let startIndex = tokens.findIndex(isMarked);
  while (startIndex > 0 && isLowercaseParticle(tokens[startIndex - 1])) {
    startIndex -= 1;
  }
  const isAtEdge = startIndex === 0 || endIndex === tokens.length;
  if (endIndex === 0 || !isAtEdge) {
    return null;
  }
  const lastName = tokens.slice(startIndex, endIndex).join(' ');
  const firstName = tokens.toSpliced(startIndex, endIndex - startIndex).join(' ');
  const isFirstNameMarked =
    startIndex === 0 && firstNames.has(lastName) && !firstNames.occursIn(firstName);
  return /\p{Lu}\p{Ll}/u.test(firstName) && !isFirstNameMarked ? {firstName, lastName} : null;
}

function combineParts(parts, name) {
  return {
    firstName: name.firstName,
    lastName: name.lastName,
    salutation: parts.find(part => part.salutation)?.salutation,
    academicTitle: parts.find(part => part.academicTitle)?.academicTitle,
  };
}

/** Moves the honorifics out of two name columns. `Herr` alone is a last name. */
export function parseNameParts(firstName, lastName) {
  const firstPart = splitHonorifics(firstName);
  const lastPart = splitHonorifics(lastName);
  return lastPart.remainder === ''
    ? combineParts([firstPart], {firstName: firstPart.remainder, lastName})
    : combineParts([firstPart, lastPart], {
        firstName: firstPart.remainder,
        lastName: lastPart.remainder,
      });
}

/**
 * Splits `Dr. Jana von Berg` or `von Berg, Dr. Jana`. Unlike `parsePersonName`, which repairs
 * recognized print, it keeps every word of the name. `isLastNameFirst` is the order where neither
 * a comma nor capitals mark the last name.
 */
export function parseFullName(text, {isLastNameFirst}) {
  const parts = text
    .replace(/\.(?=\p{Lu}\p{Ll}{2})/gu, '. ')
    .split(',')
    .map(part => part.trim())
    .filter((part, index) => part !== '' && (index === 0 || !isSuffix(part)))
    .map(splitHonorifics);
  const [firstPart = '', ...otherParts] = parts.map(part => part.remainder).filter(Boolean);
  if (otherParts.length > 0) {
    return combineParts(parts, {lastName: firstPart, firstName: otherParts.join(' ')});
  }
  const splitName = isLastNameFirst ? splitAfterLastName : splitAtLastName;
  const {firstName, lastName} = splitAtUppercaseName(firstPart) ?? splitName(firstPart);
  // In `Berg Dr. Jana`, the honorific follows the last name.
  const firstNamePart = splitHonorifics(firstName);
  return combineParts([...parts, firstNamePart], {firstName: firstNamePart.remainder, lastName});
}
