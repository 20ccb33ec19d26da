import {PERSON_FIELDS} from '../contact.js';
import {writeField} from '../leadFields.js';

/**
 * Returns `lead` with the writes by which a member has cleared a field of `copy`. Such a field does
 * not differ from one that was never set, but only its write keeps a card, a visitor list or a
 * linked lead from filling it again.
 */
export function recoverClearedFields(lead, {copy, memberId, isAdmin}) {
  const isCleared = field => copy[field] === '' && field in copy.fieldWrites;
  const isUnset = field => lead[field] === '' && !(field in lead.fieldWrites);
  const isPermitted = field => isAdmin || copy.fieldWrites[field].memberId === memberId;
  return PERSON_FIELDS.filter(
    field => isCleared(field) && isUnset(field) && isPermitted(field),
  ).reduce((result, field) => writeField(result, field, '', copy.fieldWrites[field]), lead);
}
