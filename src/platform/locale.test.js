import {findBestLanguageTag} from 'react-native-localize';
import {locale} from './locale';

jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));

test.each([
  [{languageTag: 'de', isRTL: false}, 'de'],
  [undefined, 'en'],
])('maps the best match %p to %s', (match, expected) => {
  findBestLanguageTag.mockReturnValue(match);
  expect(locale.getLanguage()).toBe(expected);
});
