// A title often shares its line with the name or the employer.
import {foldText, isCapitalized, splitTokens} from '../text.js';
import {
  businessAreas,
  connectors,
  degrees,
  firstNames,
  jobTitles,
  lastNames,
  nameParticles,
  titleModifiers,
} from '../vocabulary/index.js';
import {isEnglishWord, isPersonName} from '../vocabulary/wordLists.js';
import {sliceBox} from './geometry.js';
import {hasLegalForm} from './legalForms.js';
import {parsePersonName} from './parsePersonName.js';
import {isSpelledIn} from './respell.js';
import {scoreDomainMatch} from './scoreDomainMatch.js';
import {hasBusinessWord, isOrganization, startsWithFirstName} from './wording.js';

// Librarian, Probe School; Engineer at Probe; Alex Probe / Owner
const SEPARATED_PAIR = /^(.{2,60}?)(, | at | @ | bei | \/ )(.{3,80})$/;
// The ends of "Attorney at Law" and "Editor at Large"
const TITLE_IDIOM = /^(law|large)$/i;
const MIN_DOMAIN_MATCH = 0.8;

function isEmployer(head, tail, segments, {domainNames}) {
  // "Baker, Lowe & Associates" starts with a name, not with a title.
  const isSeparateOrganization =
    isOrganization(tail) && splitTokens(tail).length >= 2 && !isPersonName(head);
  return (
    isSeparateOrganization ||
    domainNames.some(domainName => scoreDomainMatch(tail, domainName) >= MIN_DOMAIN_MATCH) ||
    segments.some(other => foldText(other.text) === foldText(tail))
  );
}

/** Returns the lengths of the head and the separator if punctuation sets a title apart. */
function findSeparator(text, segments, context) {
  const [, head, separator, tail] = SEPARATED_PAIR.exec(text) ?? [];
  if (!head) {
    return undefined;
  }
  const isPreposition = /\p{L}|@/u.test(separator);
  const endsWithEmployer = isPreposition
    ? isCapitalized(tail) && !TITLE_IDIOM.test(tail)
    : isEmployer(head, tail, segments, context);
  const endsWithTitle = separator === ' / ' && (jobTitles.occursIn(tail) || degrees.has(tail));
  const isSplit = jobTitles.occursIn(head) ? endsWithEmployer : endsWithTitle;
  return isSplit ? {headLength: head.length, separatorLength: separator.length} : undefined;
}

const isTitleWord = token =>
  !lastNames.has(token) &&
  [jobTitles, titleModifiers, businessAreas].some(vocabulary => vocabulary.occursIn(token));

function isName(tokens, {localPart}) {
  const name = parsePersonName(tokens.join(' '));
  if (
    !name ||
    hasBusinessWord(name.firstName) ||
    isTitleWord(name.firstName) ||
    nameParticles.has(name.lastName)
  ) {
    return false;
  }
  const words = [name.firstName, name.lastName];
  // Rose Garden Florist
  const isDictionaryPhrase = words.every(isEnglishWord);
  return (
    name.hasHonorific ||
    (startsWithFirstName(name.firstName) && !isDictionaryPhrase) ||
    (name.lastName.length > 2 && isSpelledIn(name.lastName, [localPart])) ||
    words.every(word => isPersonName(word) && !isEnglishWord(word))
  );
}

/** Finds the space between the name and the title of "Paul Renner Founder & CEO". */
function findSpace(text, context) {
  if (/[,\d]/.test(text) || hasLegalForm(text)) {
    return undefined;
  }
  const tokens = splitTokens(text);
  const isTitle = titleTokens => jobTitles.occursIn(titleTokens.join(' '));
  const index = tokens.findIndex((token, other) => {
    const [head, tail] = [tokens.slice(0, other), tokens.slice(other)];
    // The mailbox shows that the "Baumeister" of "Hans Peter Baumeister" is the last name.
    const isNameFirst =
      isTitleWord(token) &&
      isTitle(tail) &&
      isName(head, context) &&
      !isSpelledIn(token, [context.localPart]);
    const isTitleFirst =
      firstNames.has(token) &&
      isTitle(head) &&
      !connectors.has(head.at(-1)) &&
      !parsePersonName(text)?.hasHonorific &&
      !tail.some(isTitleWord) &&
      isName(tail, context);
    return isNameFirst || isTitleFirst;
  });
  return index > 0
    ? {headLength: tokens.slice(0, index).join(' ').length, separatorLength: 1}
    : undefined;
}

/** Splits `segment` so that a title in it stands alone. `segments` are all those of the card. */
export function splitAroundTitle(segment, segments, context) {
  const {text} = segment;
  const split = findSeparator(text, segments, context) ?? findSpace(text, context);
  if (!split) {
    return [segment];
  }
  const tail = sliceBox(segment, split.headLength + split.separatorLength, text.length);
  return [sliceBox(segment, 0, split.headLength), ...splitAroundTitle(tail, segments, context)];
}
