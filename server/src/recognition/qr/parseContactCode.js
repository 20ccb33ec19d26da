import {detectLocale} from '../detectLocale.js';
import {interpretNumbers} from './codeProperties.js';
import {parseBizCard, parseMeCard} from './parseDocomoCodes.js';
import {parseVCard} from './parseVCard.js';

const FORMATS = [
  {prefix: /^BEGIN ?: ?VCARD/i, parse: parseVCard},
  {prefix: /^MECARD:/i, parse: parseMeCard},
  {prefix: /^BIZCARD:/i, parse: parseBizCard},
  {prefix: /^mailto:/i, parse: text => ({email: text.split('?')[0]})},
  {prefix: /^tel:/i, parse: (text, region) => interpretNumbers([{text}], region)},
];

/**
 * Returns the lead fields in the text of a code, or null when it holds no contact. Absent fields
 * are undefined or empty.
 */
export function parseContactCode(text) {
  const content = text.trim();
  const format = FORMATS.find(({prefix}) => prefix.test(content));
  return format ? format.parse(content, detectLocale(content).region) : null;
}
