import {i18n} from '.';
import de from './de';
import en from './en';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

// A singular form may spell out its count in one language only.
function listPlaceholders(messages) {
  return flattenMessages(messages)
    .flatMap(([key, text]) => [...new Set(text.match(/{{\w+/g))].map(name => `${key} ${name}`))
    .filter(entry => !entry.endsWith('_one {{count'))
    .sort();
}

describe.each(Object.keys(en))('namespace %s', namespace => {
  test('has the same keys in English and German', () => {
    expect(listKeys(de[namespace])).toEqual(listKeys(en[namespace]));
  });

  test('has the same placeholders in English and German', () => {
    expect(listPlaceholders(de[namespace])).toEqual(listPlaceholders(en[namespace]));
  });
});

test.each([
  ['Messe', /Veranstaltung|\bEvent/],
  ['Leitfaden', /Fragebogen/],
  ['Bewertung', /\bScore|Punktzahl/],
  ['Einwilligung', /Zustimmung|Einverständnis/],
  ['Badge-Code', /Badge-(Nummer|ID)/],
])('German has no synonym for %s', (word, synonymPattern) => {
  expect(flattenMessages(de).filter(([, text]) => synonymPattern.test(text))).toEqual([]);
});

test.each(Object.entries({en, de}))('every count in %s has thousands separators', (_, messages) => {
  expect(flattenMessages(messages).filter(([, text]) => text.includes('{{count}}'))).toEqual([]);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const {PluralRules} = Intl;
  beforeAll(() => {
    delete Intl.PluralRules;
  });
  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    ['en', 1, '1 star'],
    ['en', 0, '0 stars'],
    ['de', 1, '1 Stern'],
    ['de', 2, '2 Sterne'],
  ])('selects the %s plural form for %i', (lng, count, expectedText) => {
    expect(i18n.t('starCount', {lng, count})).toBe(expectedText);
  });
});

test('interpolates user text literally', () => {
  const name = 'A & B <GmbH> {{count}} $t(save)';
  expect(i18n.t('greeting', {defaultValue: 'Hello {{name}}', name})).toBe(`Hello ${name}`);
});
