import {
  ATTENDEE_COLUMN_FIELDS,
  ATTENDEE_FIELDS,
  ATTENDEE_LIMITS,
  CONTACT_FIELDS,
  EMPTY_ATTENDEE,
  exceedsLength,
  getNormalizedFieldError,
  hasPhoneExtension,
  LIMITS,
  normalizeContactField,
  normalizeLine,
  normalizeParagraphs,
  removeDigitGrouping,
  resolveMobileExtension,
} from '@fairjot/domain';
import {parseFullName, parseNameParts, splitHonorifics} from './parseName.js';

const PLACEHOLDER = /^(?:[-–—?.]{1,3}|#?[nN]\/[aA]|#NV|NULL|Info Requested|k\. ?A\.|0\.0\.00)$/;
// `="0123"` and `'+49` keep a spreadsheet from converting a text.
const TEXT_GUARD = /^="(.*)"$|^'(?=[=+@\d-])/;
const SCIENTIFIC_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;
const ZERO_FRACTION = /(?<=^[1-9]\d{0,20})[.,]00?$/;
const IDENTIFIER_FIELDS = ['badgeCode', 'secondBadgeCode', 'postcode'];
const PHONE_FIELDS = ['phone', 'mobile'];
const NUMBER_FIELDS = [...IDENTIFIER_FIELDS, ...PHONE_FIELDS, 'customerNumber'];
const PLAIN_FIELDS = [
  ...new Set([...CONTACT_FIELDS, ...NUMBER_FIELDS, 'academicTitle', 'accountOwner']),
];
const EMPTY_TEXTS = Object.fromEntries(ATTENDEE_COLUMN_FIELDS.map(field => [field, '']));
const CANCELLED_STATUS =
  /^(?:not attending|refunded|cancell?ed|declined|expired|deleted|storniert|(?:rück)?erstattet|abgesagt|absage|abgelaufen|nimmt nicht teil)$/i;
const LANGUAGES = {de: /^(?:de(?:[-_].+)?|deutsch|german)$/i, en: /^(?:en(?:[-_].+)?|englisc?h)$/i};
// What Müller and Michał become in a wrong encoding: MÃ¼ller, MŸller, Micha³.
const GARBLED_TEXT = /\ufffd|Ã[\u00a0-\u00bfŸœ]|\p{L}[Ÿ§³¹±]/u;
const GERMANY = /^(?:de?|deu|deutschland|germany)$/i;

function removeNumberFormat(field, text) {
  const integerText = text.replace(ZERO_FRACTION, '');
  return IDENTIFIER_FIELDS.includes(field) ? removeDigitGrouping(integerText) : integerText;
}

function readCells(cells, mapping) {
  const texts = {...EMPTY_TEXTS};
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
function readName({salutation, academicTitle, firstName, lastName, fullName}, isLastNameFirst) {
  const name =
    fullName && !lastName
      ? parseFullName(fullName.slice(0, LIMITS.contactFieldLength + 1), {isLastNameFirst})
      : parseNameParts(firstName, lastName);
  const sources = [...[academicTitle, salutation].filter(Boolean).map(splitHonorifics), name];
  return {
    firstName: name.firstName || splitHonorifics(firstName).remainder,
    lastName: name.lastName,
    salutation: sources.find(source => source.salutation)?.salutation ?? '',
    academicTitle: sources.find(source => source.academicTitle)?.academicTitle ?? '',
  };
}

function readAddress({street, houseNumber, postcode, country}) {
  const hasLostZero = /^\d{4}$/.test(postcode) && GERMANY.test(country);
  return {
    street: street && houseNumber ? `${street} ${houseNumber}` : street,
    postcode: hasLostZero ? `0${postcode}` : postcode,
  };
}

function readPhones(texts, addWarning) {
  if (texts.phone && hasPhoneExtension(texts.mobile)) {
    addWarning('INVALID_PHONE_EXTENSION', 'mobile');
  }
  return resolveMobileExtension(texts);
}

const getRuleField = field => (field === 'secondBadgeCode' ? 'badgeCode' : field);

function readPlainFields(texts, addWarning) {
  const values = {...EMPTY_ATTENDEE};
  for (const field of PLAIN_FIELDS.filter(name => texts[name])) {
    const text = texts[field];
    const value = normalizeContactField(getRuleField(field), text);
    const isRounded = NUMBER_FIELDS.includes(field) && SCIENTIFIC_NUMBER.test(text);
    const error = isRounded
      ? 'ROUNDED_NUMBER'
      : getNormalizedFieldError(getRuleField(field), value);
    values[field] = error ? '' : value;
    if (error) {
      addWarning(error.startsWith('INVALID_PHONE') ? 'INVALID_PHONE' : error, field);
    } else if (PHONE_FIELDS.includes(field) && /^[1-9]\d+$/.test(text)) {
      addWarning('MISSING_PREFIX', field);
    } else if (GARBLED_TEXT.test(text)) {
      addWarning('GARBLED_TEXT', field);
    }
  }
  return values;
}

function readNote({note}, addWarning) {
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

/** A last name without a letter, such as a row number, names nobody. */
function hasPlausibleName({lastName = '', company = ''}) {
  return /\p{L}/u.test(lastName) || /[\p{L}\d]/u.test(company);
}

/**
 * Returns `{attendee, warnings}`, or `{skipReason}`. A warning names a value that was left out or
 * is doubtful: `{code, field, text}`.
 */
export function parseRow(cells, {mapping, isLastNameFirst, parseMeeting}) {
  const texts = readCells(cells, mapping);
  if (CANCELLED_STATUS.test(texts.status)) {
    return {skipReason: 'CANCELLED'};
  }
  const warnings = [];
  const addWarning = (code, field) => warnings.push({code, field, text: texts[field]});
  // Object spread would double the time per row.
  Object.assign(
    texts,
    readName(texts, isLastNameFirst),
    readAddress(texts),
    readPhones(texts, addWarning),
  );
  const values = Object.assign(
    readPlainFields(texts, addWarning),
    readMeeting(texts, parseMeeting, addWarning),
    {
      salutation: texts.salutation,
      language: Object.keys(LANGUAGES).find(code => LANGUAGES[code].test(texts.language)),
      note: readNote(texts, addWarning),
    },
  );
  const attendee = {};
  for (const field of ATTENDEE_FIELDS.filter(name => values[name])) {
    attendee[field] = values[field];
  }
  return hasPlausibleName(attendee) ? {attendee, warnings} : {skipReason: 'NO_NAME'};
}
