// ical.js is not used to write: it leaves `;` unescaped in FN, TITLE and NOTE, against RFC 2426.
import {getTitledName} from './contact.js';
import {joinPhoneExtension} from './phones.js';

const MAX_LINE_OCTETS = 75;
const LINE_END = '\r\n';
const NON_ASCII_CHARACTER = /[^ -~]/;

/** RFC 2426, section 4. */
function escapeText(text) {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

function getOctetCount(codePoint) {
  if (codePoint < 0x800) {
    return codePoint < 0x80 ? 1 : 2;
  }
  return codePoint < 0x10000 ? 3 : 4;
}

/** Folds between characters. The space that starts a continuation counts towards its length. */
function foldLine(line) {
  if (line.length <= MAX_LINE_OCTETS && !NON_ASCII_CHARACTER.test(line)) {
    return line;
  }
  const segments = [];
  let segmentStart = 0;
  let index = 0;
  let octetCount = 0;
  for (const character of line) {
    const characterOctetCount = getOctetCount(character.codePointAt(0));
    if (octetCount + characterOctetCount > MAX_LINE_OCTETS) {
      segments.push(line.slice(segmentStart, index));
      segmentStart = index;
      octetCount = 1;
    }
    octetCount += characterOctetCount;
    index += character.length;
  }
  return [...segments, line.slice(segmentStart)].join(`${LINE_END} `);
}

function createProperty(name, ...components) {
  return `${name}:${components.map((text = '') => escapeText(text)).join(';')}`;
}

function createOptionalProperty(name, ...components) {
  return components.some(Boolean) ? createProperty(name, ...components) : null;
}

/**
 * Returns a vCard 3.0. `contact` has a lead's contact fields, of which only `firstName` and
 * `lastName` must be present.
 *
 * @param {{fallbackName?: string, note?: string, category?: string, uid?: string}} [options]
 *   `fallbackName` names a contact without a name and a company
 */
export function createVCard(contact, {fallbackName, note, category, uid} = {}) {
  const {firstName, lastName, academicTitle, company, street, city, postcode, country} = contact;
  const name = getTitledName(contact);
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    createProperty('N', lastName, firstName, '', academicTitle, ''),
    createProperty('FN', name || company || fallbackName),
    createOptionalProperty('ORG', company),
    company && !name && 'X-ABShowAs:COMPANY',
    createOptionalProperty('TITLE', contact.title),
    createOptionalProperty('EMAIL;TYPE=INTERNET,WORK', contact.email),
    createOptionalProperty('TEL;TYPE=WORK,VOICE', joinPhoneExtension(contact)),
    createOptionalProperty('TEL;TYPE=CELL,VOICE', contact.mobile),
    createOptionalProperty('ADR;TYPE=WORK', '', '', street, city, '', postcode, country),
    // A URI value is not escaped. A stored address holds no whitespace.
    contact.website && `URL:${contact.website}`,
    contact.profileUrl && `URL:${contact.profileUrl}`,
    createOptionalProperty('CATEGORIES', category),
    createOptionalProperty('NOTE', note),
    createOptionalProperty('UID', uid),
    'END:VCARD',
  ];
  return lines.filter(Boolean).map(foldLine).join(LINE_END) + LINE_END;
}

/** A member has one name, whose last word is taken as the family name. */
export function createMemberVCard({displayName, position, phone, email}, team) {
  const words = displayName.split(' ');
  return createVCard({
    firstName: words.slice(0, -1).join(' '),
    lastName: words.at(-1),
    title: position,
    company: team.name,
    email,
    phone,
  });
}
