import {findBestLanguageTag, getTimeZone} from 'react-native-localize';

export const locale = {
  getLanguage: () => findBestLanguageTag(['en', 'de'])?.languageTag ?? 'en',
  getTimeZone: () => getTimeZone(),
};
