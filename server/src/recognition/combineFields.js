import {CONTACT_FIELDS, getContactFieldError, normalizeContactField} from '@fairjot/domain';

function getValidValue(field, value = '') {
  return getContactFieldError(field, value) ? '' : normalizeContactField(field, value);
}

/**
 * Returns the 12 lead fields, normalized and valid. A QR code's values win, and printed text
 * fills the gaps.
 */
export function combineFields(printed, codeFields) {
  const fields = {};
  const uncertainFields = [];
  for (const field of CONTACT_FIELDS) {
    const codeValue = getValidValue(field, codeFields?.[field]);
    fields[field] = codeValue || getValidValue(field, printed.fields[field]);
    if (fields[field] && !codeValue && printed.uncertainFields.includes(field)) {
      uncertainFields.push(field);
    }
  }
  return {fields, uncertainFields};
}
