import {FIELD_CHOICES, PERSON_FIELDS} from './contact.js';
import {getFieldValue} from './leadFields.js';
import {normalizePhone, splitPhoneExtension} from './phones.js';
import {readAnswers} from './readAnswers.js';
import {foldAccents, foldUmlauts, normalizeLine} from './text.js';

const NAME_FIELDS = ['firstName', 'lastName', 'company'];
const PHONE_FIELDS = ['phone', 'mobile'];
const DETAIL_FIELDS = [
  ...PERSON_FIELDS.filter(field => !NAME_FIELDS.includes(field) && !FIELD_CHOICES[field]),
  'nextStep',
];
const TEXT_ANSWER_TYPES = ['single', 'multi', 'text'];

const APOSTROPHES = /['‘`´ʼ]/g;
const UMLAUT = /[äöü]/i;
const PHONE_FRAGMENT = /^[\d+()/.-]+$/;
const INTERNATIONAL_NUMBER = /^(?:\+|00)([\d -]{8,})$/;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];
const EXCERPT_LEADING_WORD_COUNT = 1;

/** Returns the form of `text` that a matcher searches. It holds both spellings of an umlaut. */
export function foldSearchText(text) {
  const umlautWords = UMLAUT.test(text) ? text.split(' ').filter(word => UMLAUT.test(word)) : [];
  return `${foldAccents(text)} ${foldUmlauts(umlautWords.join(' '))}`.replace(APOSTROPHES, '');
}

const getDigits = text => text.replace(/\D/g, '');

/** The length of a country code is unknown, so each one yields a national form. */
function listNationalForms(internationalDigits) {
  return COUNTRY_CODE_LENGTHS.map(length => `0${internationalDigits.slice(length)}`);
}

function listNumberForms(number) {
  const digits = getDigits(INTERNATIONAL_NUMBER.exec(number)?.[1] ?? '');
  return digits ? [`00${digits}`, ...listNationalForms(digits)] : [`0${getDigits(number)}`];
}

/** Returns each term of `query` as the list of its spellings. */
function parseQuery(query) {
  const line = normalizeLine(query);
  const digits = getDigits(INTERNATIONAL_NUMBER.exec(normalizePhone(line))?.[1] ?? '');
  if (digits) {
    return [[digits, ...listNationalForms(digits), line]];
  }
  return line.split(/[ ,]+/).map(word => {
    const spellings = [foldAccents(word), foldUmlauts(word)].map(spelling =>
      spelling.replace(APOSTROPHES, ''),
    );
    const wordDigits = PHONE_FRAGMENT.test(word) ? getDigits(word) : '';
    return [...new Set(wordDigits ? [...spellings, wordDigits] : spellings)];
  });
}

function createTermMatchers(query, prefix = '') {
  const terms = parseQuery(query).map(spellings => spellings.map(spelling => prefix + spelling));
  return terms.map(spellings =>
    spellings.length === 1
      ? text => text.includes(spellings[0])
      : text => spellings.some(spelling => text.includes(spelling)),
  );
}

/**
 * Returns a predicate on results of `foldSearchText`: every word of `query` must occur, directly
 * after `prefix`.
 */
export function createSearchMatcher(query, prefix) {
  const termMatchers = createTermMatchers(query, prefix);
  return text => termMatchers.every(matchesTerm => matchesTerm(text));
}

/** Returns `{field, text, questionText?}` for each searchable value beyond name and company. */
function listDetails(lead, questions) {
  const readings = lead.answers.length > 0 ? readAnswers(lead.answers, questions).readings : [];
  return [
    ...DETAIL_FIELDS.filter(field => lead[field]).map(field => ({
      field,
      text: getFieldValue(lead, field),
    })),
    ...lead.notes.map(({text}) => ({field: 'note', text})),
    ...readings
      .filter(({type, status}) => TEXT_ANSWER_TYPES.includes(type) && status !== 'withdrawn')
      .map(({text, value}) => ({
        field: 'answer',
        questionText: text,
        text: Array.isArray(value) ? value.join(', ') : value,
      })),
  ];
}

function getDetailText({field, text}) {
  return PHONE_FIELDS.includes(field)
    ? [text, ...listNumberForms(splitPhoneExtension(text).phone)].join(' ')
    : text;
}

const getNameText = lead => foldSearchText(NAME_FIELDS.map(field => lead[field]).join(' '));

/** Returns what `createLeadSearch` ranks. `questions` is the guide of the lead's event. */
export function getSearchTexts(lead, questions) {
  return {
    nameText: getNameText(lead),
    detailText: foldSearchText(listDetails(lead, questions).map(getDetailText).join(' ')),
  };
}

/** Starts `text` shortly before its first matching word, since a list row shows one line. */
function createExcerpt(text, isMatch) {
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex(word => isMatch(foldSearchText(word)));
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  return `${startIndex > 0 ? '… ' : ''}${words.slice(startIndex).join(' ')}`;
}

export function createLeadSearch(query) {
  const termMatchers = createTermMatchers(query);

  return {
    /** Counts the terms that only a detail holds, so 0 ranks first. Returns null for no match. */
    getRank({nameText, detailText}) {
      let rank = 0;
      for (const matchesTerm of termMatchers) {
        if (!matchesTerm(nameText)) {
          if (!matchesTerm(detailText)) {
            return null;
          }
          rank += 1;
        }
      }
      return rank;
    },

    /** Returns the detail that explains a match, or null if name and company explain it. */
    findMatchedDetail(lead, questions) {
      const nameText = getNameText(lead);
      const isMatch = termMatchers.find(matchesTerm => !matchesTerm(nameText));
      const detail =
        isMatch &&
        listDetails(lead, questions).find(other => isMatch(foldSearchText(getDetailText(other))));
      if (!detail) {
        return null;
      }
      const isContactField = PERSON_FIELDS.includes(detail.field);
      return isContactField ? detail : {...detail, text: createExcerpt(detail.text, isMatch)};
    },
  };
}
