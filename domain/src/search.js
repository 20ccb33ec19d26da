import {CONTACT_FIELDS} from './contact.js';
import {foldAccents, foldUmlauts, normalizeLine} from './text.js';

/** Returns the text that `createSearchMatcher` searches. It holds both spellings of an umlaut. */
export function getSearchText(lead) {
  const text = CONTACT_FIELDS.map(field => lead[field]).join(' ');
  const phoneDigits = `${lead.phone},${lead.mobile}`.replace(/[ -]/g, '');
  const spelledOutText = /[äöü]/i.test(text) ? foldUmlauts(text) : '';
  return [foldAccents(text), spelledOutText, phoneDigits].join(' ');
}

function createWordMatcher(word) {
  const [foldedWord, spelledOutWord] = [foldAccents(word), foldUmlauts(word)];
  const hasUmlaut = foldedWord !== spelledOutWord;
  return searchText =>
    searchText.includes(foldedWord) || (hasUmlaut && searchText.includes(spelledOutWord));
}

/** Returns a predicate on search texts: every word of `query` must occur, in any order. */
export function createSearchMatcher(query) {
  const wordMatchers = normalizeLine(query).split(/[ ,]+/).map(createWordMatcher);
  return searchText => wordMatchers.every(matchesWord => matchesWord(searchText));
}
