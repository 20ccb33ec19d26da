import {getFieldValue, LIST_WRITER, writeField} from '../leadFields.js';
import {foldUmlauts} from '../text.js';
import {ATTENDEE_CONTACT_FIELDS} from './attendee.js';

const ADDRESS_FIELDS = ['street', 'postcode', 'city', 'country'];

/** Parts of two different addresses would make a third one. */
function hasOtherAddress(lead, attendee) {
  return ['street', 'postcode', 'city'].some(
    field =>
      lead[field] && attendee[field] && foldUmlauts(lead[field]) !== foldUmlauts(attendee[field]),
  );
}

/**
 * Returns the attendee's values for the lead's empty fields, by field. A field that a member has
 * cleared stays empty.
 */
export function getMissingFields(lead, attendee) {
  const excludedFields = hasOtherAddress(lead, attendee) ? ADDRESS_FIELDS : [];
  const isOpen = field =>
    getFieldValue(lead, field) === '' &&
    !lead.fieldWrites[field] &&
    !excludedFields.includes(field);
  const fields = ATTENDEE_CONTACT_FIELDS.filter(field => attendee[field] && isOpen(field));
  return Object.fromEntries(fields.map(field => [field, attendee[field]]));
}

/**
 * Writes the missing fields as the server does. Like recognition, this never causes a conflict.
 * Returns `lead` itself if nothing is missing.
 */
export function completeLead(lead, attendee) {
  return Object.entries(getMissingFields(lead, attendee)).reduce(
    (currentLead, [field, value]) => writeField(currentLead, field, value, LIST_WRITER),
    lead,
  );
}
