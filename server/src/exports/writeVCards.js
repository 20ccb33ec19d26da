// ical.js is not used to write: it leaves `;` unescaped in FN, TITLE and NOTE, against RFC 2426.
import {getFullName, joinPhoneExtension, readConsent} from '@fairjot/domain';
import {createFormatter, joinNonEmpty} from './createFormatter.js';
import {splitIntoBatches} from './splitIntoBatches.js';

const MAX_LINE_OCTETS = 75;
const LINE_END = '\r\n';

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
  if (Buffer.byteLength(line) <= MAX_LINE_OCTETS) {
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
  return `${name}:${components.map(escapeText).join(';')}`;
}

function createOptionalProperty(name, ...components) {
  return components.some(Boolean) ? createProperty(name, ...components) : null;
}

function createNote(lead, event, formatter) {
  const {labels} = formatter;
  const earlierValues = formatter.formatEarlierValues(lead);
  const followUpLines = formatter.listFollowUpFields(lead).map(field => field.join(': '));
  const paragraphs = [
    formatter.listWarnings(lead).join('\n'),
    `${event.name}\n${formatter.formatCapture(lead)}`,
    followUpLines.join('\n'),
    ...lead.notes.map(note => note.text),
    earlierValues && `${labels.earlierValues}\n${earlierValues}`,
  ];
  return joinNonEmpty(paragraphs, '\n\n');
}

function createVCard(lead, {event, getOptOutTime}, formatter) {
  const {street, city, postcode, country} = lead;
  const isCompanyOnly = lead.company !== '' && getFullName(lead) === '';
  const isOptedOut = readConsent(lead, getOptOutTime).status === 'optedOut';
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    createProperty('N', lead.lastName, lead.firstName, '', '', ''),
    createProperty('FN', formatter.getLeadName(lead)),
    createOptionalProperty('ORG', lead.company),
    isCompanyOnly && 'X-ABShowAs:COMPANY',
    createOptionalProperty('TITLE', lead.title),
    createOptionalProperty('EMAIL;TYPE=INTERNET,WORK', lead.email),
    createOptionalProperty('TEL;TYPE=WORK,VOICE', joinPhoneExtension(lead)),
    createOptionalProperty('TEL;TYPE=CELL,VOICE', lead.mobile),
    createOptionalProperty('ADR;TYPE=WORK', '', '', street, city, '', postcode, country),
    // A URI value is not escaped. A stored website holds no whitespace.
    lead.website && `URL:${lead.website}`,
    isOptedOut && createProperty('CATEGORIES', formatter.labels.optedOutCategory),
    createProperty('NOTE', createNote(lead, event, formatter)),
    createProperty('UID', lead.id),
    'END:VCARD',
  ];
  return lines.filter(Boolean).map(foldLine).join(LINE_END) + LINE_END;
}

/** Writes one vCard 3.0 per lead. */
export function* writeVCards(report, {onProgress}) {
  const {leads} = report;
  const formatter = createFormatter(report);
  for (const indexes of splitIntoBatches(leads.length, onProgress)) {
    yield indexes.map(index => createVCard(leads[index], report, formatter)).join('');
  }
}
