import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import de from './de';
import en from './en';

export const LANGUAGES = ['en', 'de'];

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then uses its one/other rule, which fits both languages.
i18n.use(initReactI18next).init({
  resources: {en, de},
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: {escapeValue: false},
});

export {default as LanguageProvider} from './LanguageProvider';
export {useErrorMessage, useFieldErrorMessage} from './useErrorMessage';
export {useFormatters} from './useFormatters';
