import {CONTACT_FIELDS} from './contact.js';
import {foldAccents, foldUmlauts, normalizeLine} from './text.js';

/** Returns the text that `createSearchMatcher` searches. It holds both spellings of an umlaut. */
export function getSearchText(lead) {
  const text = CONTACT_FIELDS.map(field => lead[field]).join(' ');
  const phoneDigits = `${lead.phone},${lead.mobile}`.replace(/[ -]/g, '');
  const spelledOutText = /[äöü]/i.test(text) ? foldUmlauts(text) : '';
  return `${foldAccents(text)} ${spelledOutText} ${phoneDigits}`;
}

/** Returns a predicate on search texts: every word of `query` must occur, in any order. */
export function createSearchMatcher(query) {
  const wordSpellings = normalizeLine(query)
    .split(/[ ,]+/)
    .map(word => [...new Set([foldAccents(word), foldUmlauts(word)])]);
  return searchText =>
    wordSpellings.every(spellings => spellings.some(spelling => searchText.includes(spelling)));
}
