import {parseMeCard} from './parseMeCard.js';
import {parseVCard} from './parseVCard.js';

/** Returns the lead fields in the text of a QR code, or null when it holds no contact. */
export function parseContactCode(text) {
  const content = text.trim();
  if (/^BEGIN:VCARD/i.test(content)) {
    return parseVCard(content);
  }
  if (/^MECARD:/i.test(content)) {
    return parseMeCard(content);
  }
  return null;
}
