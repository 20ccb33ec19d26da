// What the words of a segment say about its kind.
import {isCapitalized, isUpperCase, splitTokens, splitWords} from '../text.js';
import {
  commonWords,
  connectors,
  firstNames,
  industries,
  jobTitles,
  organizations,
} from '../vocabulary/index.js';
import {hasLegalForm} from './legalForms.js';

const MAX_PROPER_NAME_TOKEN_COUNT = 5;

export const isOrganization = text =>
  hasLegalForm(text) || (organizations.occursIn(text) && !jobTitles.occursIn(text));

/** Tells whether `text` has a word such as "Hotel" or "Haustechnik". */
export const hasBusinessWord = text => organizations.occursIn(text) || industries.occursIn(text);

export const countSloganWords = text =>
  splitWords(text).filter(word => commonWords.has(word) && !connectors.has(word)).length;

/** Tells whether `text` starts with a known first name, as "Hans-Peter Probe" does. */
export const startsWithFirstName = text => firstNames.has(splitWords(text)[0] ?? '');

/** Tells whether `text` is in capitals, or a few capitalized words. */
export function isProperName(text) {
  const tokens = splitTokens(text);
  const isShortPhrase = tokens.length >= 2 && tokens.length <= MAX_PROPER_NAME_TOKEN_COUNT;
  return (
    (isShortPhrase || isUpperCase(text)) &&
    tokens.every(token => isCapitalized(token) || /^\d/.test(token) || connectors.has(token))
  );
}

/** Tells whether `text` must continue on the next line, as "University of" and "Sales &" do. */
export const endsWithConnector = text =>
  /[&-]$/.test(text) || (connectors.has(splitTokens(text).at(-1)) && /\p{L}{2}$/u.test(text));

export const startsWithConnector = text => /^(of|for|and|und|für|de|di|du|&) /i.test(text);
