import {normalizeLine} from './text.js';

export const PLACEHOLDERS = Object.freeze([
  'greeting',
  'firstName',
  'lastName',
  'company',
  'eventName',
  'senderName',
  'senderPosition',
  'senderPhone',
]);

const PLACEHOLDER = /\{\{([^{}]*)\}\}/g;
const WELL_FORMED_TOKEN = /^\{\{[^{}]*\}\}$/;
// A word with the braces around it.
const TOKEN = /\{{1,4}[^{}\n]{0,40}\}+|\{+\w*|\w+\}*|\}+/g;

// `Tel. {{senderPhone}}`: a detail of the sender on its own line, after a label of up to two words.
const SENDER_DETAIL_LINE =
  /^\s*(?:[^\s{}]{1,20} +){0,2}\{\{ *(senderPosition|senderPhone) *\}\}\s*$/;

const SEPARATORS = [...',;:|·/-–—'];
const SENTENCE_ENDS = [...'.!?'];
const ENCLOSURES = ['()', '[]', '""', '“”', '„“'];

/** Returns each distinct name in `{{…}}` that is not in `PLACEHOLDERS`. */
export function findUnknownPlaceholders(text) {
  const names = Array.from(text.matchAll(PLACEHOLDER), match => match[1].trim());
  return [...new Set(names)].filter(name => !PLACEHOLDERS.includes(name));
}

/** Returns each distinct placeholder with missing or surplus braces, as it is written. */
export function findBrokenPlaceholders(text) {
  const isIntendedAsPlaceholder = token =>
    /\{\{|\}\}/.test(token) ||
    (/[{}]/.test(token) && PLACEHOLDERS.includes(token.replace(/[{} ]/g, '')));
  return [...new Set(text.match(TOKEN))].filter(
    token => !WELL_FORMED_TOKEN.test(token) && isIntendedAsPlaceholder(token),
  );
}

/** Joins the text before and after an empty placeholder, without the punctuation around it. */
function joinAroundEmptyValue(before, after) {
  const [left, right] = [before.trimEnd(), after.trimStart()];
  const [lastCharacter, nextCharacter] = [left.at(-1), right[0]];
  if (ENCLOSURES.includes(`${lastCharacter}${nextCharacter}`)) {
    return joinAroundEmptyValue(left.slice(0, -1), right.slice(1));
  }
  const precedesPunctuation = [...SEPARATORS, ...SENTENCE_ENDS].includes(nextCharacter);
  const startsSentence = left === '' || SENTENCE_ENDS.includes(lastCharacter);
  if (startsSentence && precedesPunctuation && right.length > 1) {
    const sentence = right.slice(1).trimStart();
    return `${left} ${sentence.replace(/^\p{Ll}/u, letter => letter.toUpperCase())}`.trimStart();
  }
  if (left === '') {
    return precedesPunctuation ? '' : right;
  }
  if (SEPARATORS.includes(lastCharacter) && (precedesPunctuation || after === '')) {
    return left.slice(0, -1).trimEnd() + after;
  }
  return left + after;
}

/** Removes the placeholders named in `emptyNames` from one line. */
function removePlaceholders(line, emptyNames) {
  const name = `(?:${emptyNames.join('|')})`;
  const placeholder = `\\{\\{ *${name} *\\}\\}`;
  return line.split(new RegExp(`${placeholder}(?: ?${placeholder})*`)).reduce(joinAroundEmptyValue);
}

/**
 * Replaces placeholders with `values`, as plain text on one line. An empty value takes its
 * punctuation along: `Hello {{firstName}},` becomes `Hello,`, and `{{firstName}}, thanks` `Thanks`.
 * An empty position or phone takes its own line along.
 */
export function mergePlaceholders(text, values) {
  const valuesByName = new Map(PLACEHOLDERS.map(name => [name, normalizeLine(values[name] ?? '')]));
  const emptyNames = PLACEHOLDERS.filter(name => valuesByName.get(name) === '');
  return text
    .split('\n')
    .filter(line => !emptyNames.includes(SENDER_DETAIL_LINE.exec(line)?.[1]))
    .map(line => (emptyNames.length > 0 ? removePlaceholders(line, emptyNames) : line))
    .join('\n')
    .replace(PLACEHOLDER, (match, name) => valuesByName.get(name.trim()) ?? match);
}
