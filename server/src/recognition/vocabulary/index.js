// Each .txt file lists entries separated by commas or line breaks; `#` starts a comment line.
// Entries match without regard to case, accents and punctuation. `*weg` also matches the end of
// a compound word, and `manag*` its start.
import {readFileSync} from 'node:fs';
import {foldText, splitWords} from '../text.js';

const MAX_PHRASE_LENGTH = 4;

function readEntries(name) {
  return readFileSync(new URL(`${name}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter(line => !line.startsWith('#'))
    .flatMap(line => line.split(','))
    .map(entry => entry.trim())
    .filter(Boolean);
}

export function createVocabulary(entries) {
  const spellings = new Map(entries.map(entry => [foldText(entry), entry]).reverse());
  const suffixes = entries.filter(entry => entry.startsWith('*')).map(foldText);
  const prefixes = entries.filter(entry => entry.endsWith('*')).map(foldText);

  function has(text) {
    const key = foldText(text);
    return (
      spellings.has(key) ||
      suffixes.some(suffix => key.endsWith(suffix)) ||
      prefixes.some(prefix => key.startsWith(prefix))
    );
  }

  /** Tells whether a word or a run of words of `text` is an entry. */
  function occursIn(text) {
    const words = splitWords(text);
    return words.some((word, start) => {
      const followers = words.slice(start + 1, start + MAX_PHRASE_LENGTH);
      const isPhraseEnd = (follower, index) =>
        spellings.has(foldText(word + followers.slice(0, index + 1).join('')));
      return has(word) || followers.some(isPhraseEnd);
    });
  }

  return {entries, has, occursIn, getSpelling: text => spellings.get(foldText(text))};
}

const loadVocabulary = name => createVocabulary(readEntries(name));

export const addressLabels = loadVocabulary('addressLabels');
export const addressUnits = loadVocabulary('addressUnits');
export const businessAreas = loadVocabulary('businessAreas');
export const cities = loadVocabulary('cities');
export const commonWords = loadVocabulary('commonWords');
export const connectors = loadVocabulary('connectors');
export const degrees = loadVocabulary('degrees');
export const departments = createVocabulary([
  ...readEntries('departments'),
  ...businessAreas.entries,
]);
export const districts = loadVocabulary('districts');
export const eventWords = loadVocabulary('eventWords');
export const faxLabels = loadVocabulary('faxLabels');
export const firstNames = loadVocabulary('firstNames');
export const honorifics = loadVocabulary('honorifics');
export const identifierLabels = loadVocabulary('identifierLabels');
export const industries = loadVocabulary('industries');
export const jobTitles = loadVocabulary('jobTitles');
export const lastNames = loadVocabulary('lastNames');
export const legalForms = loadVocabulary('legalForms');
export const mailProviders = loadVocabulary('mailProviders');
export const mobileLabels = loadVocabulary('mobileLabels');
export const nameParticles = loadVocabulary('nameParticles');
export const nounEndings = loadVocabulary('nounEndings');
export const organizations = loadVocabulary('organizations');
export const otherLabels = loadVocabulary('otherLabels');
export const phoneLabels = loadVocabulary('phoneLabels');
export const roleMailboxes = loadVocabulary('roleMailboxes');
export const socialNetworks = loadVocabulary('socialNetworks');
export const states = loadVocabulary('states');
export const streetTypes = loadVocabulary('streetTypes');
export const titleModifiers = loadVocabulary('titleModifiers');
export const topLevelDomains = loadVocabulary('topLevelDomains');

export const languages = JSON.parse(readFileSync(new URL('languages.json', import.meta.url)));
export const mobilePrefixes = JSON.parse(
  readFileSync(new URL('mobilePrefixes.json', import.meta.url)),
);
