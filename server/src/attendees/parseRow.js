import {
  ATTENDEE_FIELDS,
  ATTENDEE_LIMITS,
  CONTACT_FIELDS,
  exceedsLength,
  getContactFieldError,
  LIMITS,
  normalizeContactField,
  normalizeLine,
  normalizeParagraphs,
  removeDigitGrouping,
} from '@fairjot/domain';
import {parseFullName, splitHonorifics} from './parseName.js';

const PLACEHOLDER = /^(?:[-–—?.]{1,3}|#?[nN]\/[aA]|#NV|NULL|k\. ?A\.|0\.0\.00)$/;
// `="0123"` and `'+49` keep a spreadsheet from converting a text.
const TEXT_GUARD = /^="(.*)"$|^'(?=[=+@\d-])/;
const SCIENTIFIC_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;
const ZERO_FRACTION = /(?<=^[1-9]\d{0,20})[.,]00?$/;
const CODE_FIELDS = ['badgeCode', 'secondBadgeCode', 'postcode'];
const NUMBER_FIELDS = [...CODE_FIELDS, 'phone', 'mobile', 'customerNumber'];
const PLAIN_FIELDS = [
  ...new Set([...CONTACT_FIELDS, ...NUMBER_FIELDS, 'academicTitle', 'accountOwner']),
];
const CANCELLED_STATUS =
  /^(?:not attending|refunded|cancell?ed|declined|expired|deleted|storniert|(?:rück)?erstattet|abgesagt|absage|abgelaufen|nimmt nicht teil)$/i;
const LANGUAGES = {de: /^(?:de(?:[-_].+)?|deutsch|german)$/i, en: /^(?:en(?:[-_].+)?|englisc?h)$/i};
// What Müller and Michał become in a wrong encoding: MÃ¼ller, MŸller, Micha³.
const GARBLED_TEXT = /\ufffd|Ã[\u00a0-\u00bfŸœ]|\p{L}[Ÿ§³¹±]/u;
const GERMANY = /^(?:de?|deu|deutschland|germany)$/i;

function removeNumberFormat(field, text) {
  const integerText = text.replace(ZERO_FRACTION, '');
  return CODE_FIELDS.includes(field) ? removeDigitGrouping(integerText) : integerText;
}

function readCells(cells, mapping) {
  const texts = {};
  for (const field of Object.keys(mapping)) {
    const normalize = field === 'note' ? normalizeParagraphs : normalizeLine;
    const text = normalize(cells[mapping[field]] ?? '').replace(TEXT_GUARD, '$1');
    if (text !== '' && !PLACEHOLDER.test(text)) {
      texts[field] = NUMBER_FIELDS.includes(field) ? removeNumberFormat(field, text) : text;
    }
  }
  return texts;
}

/** Separate name columns take precedence over the column for the whole name. */
function readName({salutation = '', academicTitle = '', firstName = '', lastName, fullName}) {
  const {remainder, ...firstNameHonorifics} = splitHonorifics(firstName);
  const name =
    fullName && !lastName
      ? parseFullName(fullName.slice(0, LIMITS.contactFieldLength + 1))
      : {...firstNameHonorifics, firstName: remainder, lastName};
  const sources = [splitHonorifics(academicTitle), splitHonorifics(salutation), name];
  return {
    firstName: name.firstName || remainder,
    lastName: name.lastName,
    salutation: sources.map(source => source.salutation).find(Boolean),
    academicTitle: sources.map(source => source.academicTitle).find(Boolean),
  };
}

function readAddress({street, houseNumber, postcode = '', country = ''}) {
  const hasLostZero = /^\d{4}$/.test(postcode) && GERMANY.test(country);
  return {
    street: street && houseNumber ? `${street} ${houseNumber}` : street,
    postcode: hasLostZero ? `0${postcode}` : postcode,
  };
}

const getRuleField = field => (field === 'secondBadgeCode' ? 'badgeCode' : field);

function getValueError(field, text) {
  return NUMBER_FIELDS.includes(field) && SCIENTIFIC_NUMBER.test(text)
    ? 'ROUNDED_NUMBER'
    : getContactFieldError(getRuleField(field), text);
}

function readPlainFields(texts, addWarning) {
  const values = {};
  for (const field of PLAIN_FIELDS.filter(name => texts[name])) {
    const error = getValueError(field, texts[field]);
    values[field] = error ? '' : normalizeContactField(getRuleField(field), texts[field]);
    if (error) {
      addWarning(error.startsWith('INVALID_PHONE') ? 'INVALID_PHONE' : error, field);
    } else if (['phone', 'mobile'].includes(field) && /^[1-9]\d+$/.test(texts[field])) {
      addWarning('MISSING_PREFIX', field);
    } else if (GARBLED_TEXT.test(texts[field])) {
      addWarning('GARBLED_TEXT', field);
    }
  }
  return values;
}

function readNote({note = ''}, addWarning) {
  if (!exceedsLength(note, ATTENDEE_LIMITS.noteLength)) {
    return note;
  }
  addWarning('SHORTENED', 'note');
  const characters = Array.from(note).slice(0, ATTENDEE_LIMITS.noteLength - 1);
  return `${characters.join('')}…`;
}

/** Either column can hold the date, the time or both. */
function readMeeting(texts, parseMeeting, addWarning) {
  const meeting = {};
  for (const field of ['meetingDate', 'meetingTime'].filter(name => texts[name])) {
    const {error, meetingDate, meetingTime} = parseMeeting(texts[field]);
    if (error) {
      addWarning(error, field);
      return meeting;
    }
    meeting.meetingDate ||= meetingDate;
    meeting.meetingTime = meetingTime || meeting.meetingTime;
  }
  return meeting;
}

function hasName({lastName = '', company = ''}) {
  return /\p{L}/u.test(lastName) || /[\p{L}\d]/u.test(company);
}

/**
 * Returns `{attendee, warnings}`, or `{skipReason}`. A warning names a value that was left out or
 * is doubtful: `{code, field, text}`.
 */
export function parseRow(cells, mapping, parseMeeting) {
  const texts = readCells(cells, mapping);
  if (CANCELLED_STATUS.test(texts.status ?? '')) {
    return {skipReason: 'CANCELLED'};
  }
  // Object spread would double the time per row.
  Object.assign(texts, readName(texts), readAddress(texts));
  const warnings = [];
  const addWarning = (code, field) => warnings.push({code, field, text: texts[field]});
  const values = Object.assign(
    readPlainFields(texts, addWarning),
    readMeeting(texts, parseMeeting, addWarning),
    {
      salutation: texts.salutation,
      language: Object.keys(LANGUAGES).find(code => LANGUAGES[code].test(texts.language ?? '')),
      note: readNote(texts, addWarning),
    },
  );
  const attendee = {};
  for (const field of ATTENDEE_FIELDS.filter(name => values[name])) {
    attendee[field] = values[field];
  }
  return hasName(attendee) ? {attendee, warnings} : {skipReason: 'NO_NAME'};
}
