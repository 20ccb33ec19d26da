import {
  CONTACT_FIELDS,
  getContactFieldError,
  hasPhoneExtension,
  normalizeContactField,
  resolveMobileExtension,
  splitPhoneExtension,
} from '@fairjot/domain';
import {removeImplausibleValues} from './qr/removeImplausibleValues.js';
import {foldText, getSimilarity, hasAccent, isUpperCase, listAsciiSpellings} from './text.js';

const REPLACEMENT_CHARACTER = '\ufffd';
const MIN_SIMILARITY = 0.7;
// The national and the international notation of a number end in the same digits.
const COMPARED_DIGIT_COUNT = 7;
// A single character changes what these mean.
const EXACT_FIELDS = ['email', 'phone', 'mobile', 'postcode'];
const NUMBER_FIELDS = ['phone', 'mobile'];
const NAME_FIELDS = ['firstName', 'lastName'];
// Each group describes one person or one office, so two that differ must not be mixed.
const FIELD_GROUPS = [NAME_FIELDS, ['street', 'postcode', 'city', 'country']];

/** Returns every lead field, normalized, with '' for an absent, invalid or undecodable value. */
function getValidValues(sourceValues) {
  const values = {...sourceValues, ...resolveMobileExtension(sourceValues)};
  const getValidValue = (field, value = '') =>
    getContactFieldError(field, value) || value.includes(REPLACEMENT_CHARACTER)
      ? ''
      : normalizeContactField(field, value);
  return Object.fromEntries(
    CONTACT_FIELDS.map(field => [field, getValidValue(field, values[field])]),
  );
}

function getComparisonKey(field, value) {
  if (NUMBER_FIELDS.includes(field)) {
    return foldText(splitPhoneExtension(value).phone).slice(-COMPARED_DIGIT_COUNT);
  }
  if (field === 'email') {
    return value.toLowerCase();
  }
  return foldText(field === 'website' ? value.replace(/^https?:\/\/(www\.)?/i, '') : value);
}

const getDigits = text => text.replace(/\D/g, '');

function hasDifferentExtensions(...phones) {
  const [first, second] = phones.map(phone => splitPhoneExtension(phone).phoneExtension);
  return phones.every(hasPhoneExtension) && first !== second;
}

/** Tells whether two values differ by more than their notation or a doubtful reading. */
function isDisagreement(field, codeValue, printedValue, isPrintUncertain) {
  // A code and a card often name the country in different languages.
  if (!codeValue || !printedValue || field === 'country') {
    return false;
  }
  if (field === 'phone' && hasDifferentExtensions(codeValue, printedValue)) {
    return true;
  }
  const codeKey = getComparisonKey(field, codeValue);
  const printedKey = getComparisonKey(field, printedValue);
  const isSimilar = getSimilarity(codeKey, printedKey) >= MIN_SIMILARITY;
  const hasOtherHouseNumber = field === 'street' && getDigits(codeKey) !== getDigits(printedKey);
  if (EXACT_FIELDS.includes(field) || hasOtherHouseNumber) {
    return codeKey !== printedKey && !(isSimilar && isPrintUncertain);
  }
  return !isSimilar && !codeKey.includes(printedKey) && !printedKey.includes(codeKey);
}

/** Tells whether the code only spells the printed value without its accents: `Mueller`. */
function isAsciiSpelling(codeValue, printedValue) {
  return (
    hasAccent(printedValue) &&
    !hasAccent(codeValue) &&
    listAsciiSpellings(printedValue).includes(foldText(codeValue))
  );
}

/** Tells whether the code only abbreviates the printed name, or has it in capitals: `A.`, `ALEX`. */
function isReducedName(codeValue, printedValue) {
  return isUpperCase(codeValue) && foldText(printedValue).startsWith(foldText(codeValue));
}

/** Returns the field that holds a mobile number which a source has with an extension, if any. */
function findMobileExtensionField(fields, sources) {
  const hasMobileExtension = sources.some(values => hasPhoneExtension(values?.mobile ?? ''));
  return hasMobileExtension ? ['mobile', 'phone'].find(field => fields[field]) : undefined;
}

/**
 * Returns the 12 lead fields, normalized and valid, and `phoneExtension` if there is one. A code's
 * plausible values win, printed text fills the gaps, and a disputed value is uncertain.
 */
export function combineFields(printed, codeFields) {
  const print = getValidValues(printed.fields);
  const code = removeImplausibleValues(getValidValues(codeFields ?? {}), print);
  const isPrintUncertain = field => printed.uncertainFields.includes(field);
  const disputedFields = CONTACT_FIELDS.filter(field =>
    isDisagreement(field, code[field], print[field], isPrintUncertain(field)),
  );
  const codeNumberKeys = NUMBER_FIELDS.map(field => getComparisonKey(field, code[field]));

  function isPrintPreferred(field) {
    if (code[field]) {
      const isPrintMoreComplete =
        isAsciiSpelling(code[field], print[field]) ||
        (NAME_FIELDS.includes(field) && isReducedName(code[field], print[field])) ||
        (field === 'phone' && hasPhoneExtension(print.phone) && !hasPhoneExtension(code.phone));
      return isPrintMoreComplete && !isPrintUncertain(field) && !disputedFields.includes(field);
    }
    if (NUMBER_FIELDS.includes(field)) {
      return !codeNumberKeys.includes(getComparisonKey(field, print[field]));
    }
    const group = FIELD_GROUPS.find(fields => fields.includes(field)) ?? [];
    return !group.some(groupField => disputedFields.includes(groupField));
  }

  const fields = Object.fromEntries(
    CONTACT_FIELDS.map(field => [field, isPrintPreferred(field) ? print[field] : code[field]]),
  );
  const extensionField = findMobileExtensionField(fields, [printed.fields, codeFields]);
  const isUncertain = field =>
    code[field] ? disputedFields.includes(field) : fields[field] && isPrintUncertain(field);
  const uncertainFields = CONTACT_FIELDS.filter(
    field => field === extensionField || isUncertain(field),
  );
  const {phone, phoneExtension} = splitPhoneExtension(fields.phone);
  return {fields: phoneExtension ? {...fields, phone, phoneExtension} : fields, uncertainFields};
}
