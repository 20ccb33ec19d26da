import {
  getContactFieldError,
  getFieldValue,
  hasIdentity,
  normalizeContactField,
  PERSON_FIELDS,
} from '@fairjot/domain';
import {object, string} from 'yup';

function createFieldSchema(field) {
  return string().test('contact', (value, {parent, options, createError}) => {
    const isNameMissing =
      field === 'lastName' && options.context.isNameRequired && !hasIdentity(parent);
    const code = isNameMissing ? 'NAME_REQUIRED' : getContactFieldError(field, value);
    return code === null || createError({message: code});
  });
}

/** Takes `{isNameRequired}` as its context. Its messages are error codes. */
export const contactSchema = object(
  Object.fromEntries(PERSON_FIELDS.map(field => [field, createFieldSchema(field)])),
);

export function getContactValues(lead) {
  return Object.fromEntries(PERSON_FIELDS.map(field => [field, getFieldValue(lead, field)]));
}

export function getNormalizedValues(values, fields) {
  return Object.fromEntries(
    fields.map(field => [field, normalizeContactField(field, values[field])]),
  );
}

/** Returns the normalized values of those `editedFields` that differ from `lead`. */
export function getChangedValues(lead, values, editedFields) {
  return Object.fromEntries(
    Object.entries(getNormalizedValues(values, editedFields)).filter(
      ([field, value]) => value !== getFieldValue(lead, field),
    ),
  );
}
