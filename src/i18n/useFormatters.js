import {useTranslation} from 'react-i18next';
import {createFormatters} from './createFormatters';

// Shared by all components, because an Intl.NumberFormat per list row is slow on Hermes.
const formattersByLanguage = {};

export function useFormatters() {
  const {i18n} = useTranslation();
  const {language} = i18n;
  formattersByLanguage[language] ??= createFormatters(language, i18n.getFixedT(language));
  return formattersByLanguage[language];
}
