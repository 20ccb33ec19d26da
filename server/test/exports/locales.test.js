import {expect, test} from 'vitest';
import {de} from '../../src/exports/locales/de.js';
import {en} from '../../src/exports/locales/en.js';
import {SUMMARY_LABELS_BY_LANGUAGE} from '../../src/exports/locales/managementSummary.js';

function listKeys(labels) {
  return Object.entries(labels).map(([key, value]) => [
    key,
    typeof value === 'object' && listKeys(value),
  ]);
}

test.each([
  ['the exports', {de, en}],
  ['the summary', SUMMARY_LABELS_BY_LANGUAGE],
])('each English label of %s has a German one', (_name, labelsByLanguage) => {
  expect(listKeys(labelsByLanguage.de)).toEqual(listKeys(labelsByLanguage.en));
});
