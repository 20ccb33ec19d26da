import {createInstance} from 'i18next';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

function readNamespaces(language) {
  const directoryUrl = new URL(`../../src/i18n/${language}/`, import.meta.url);
  const fileNames = readdirSync(directoryUrl).filter(fileName => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(new URL(fileName, directoryUrl), 'utf8')),
    ]),
  );
}

/** Returns `t('namespace:key', values)` over the app's texts. An unknown key throws. */
export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    resources: {[language]: readNamespaces(language)},
    lng: language,
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    interpolation: {escapeValue: false},
    parseMissingKeyHandler(key) {
      throw new Error(`Translation key "${key}" does not exist in language "${language}"`);
    },
  });
  return i18n.t;
}
