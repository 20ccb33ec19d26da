import {FOLLOW_UP_FIELDS, PERSON_FIELDS} from '@fairjot/domain';
import {removeSupersededValues, selectOperationItems} from '../../sync';

const FIELDS_BY_FORM = {contact: PERSON_FIELDS, followUp: FOLLOW_UP_FIELDS};

/**
 * @typedef {object} RefusedEdit What a form needs to correct a failed outbox item.
 * @property {string} itemId
 * @property {string} errorCode
 * @property {'contact' | 'followUp'} form
 * @property {object} values
 * @property {{id: string, version: number} | null} origin the lead that the user saw when editing
 */

/** Returns the fields of `item` that no later edit on this device has overwritten. */
function getCurrentFields(state, item) {
  return removeSupersededValues(state, item, selectOperationItems(state))?.payload.fields ?? {};
}

/** @returns {RefusedEdit | null} null if no form can correct `item` */
export function getRefusedEdit(state, item) {
  const {op, version} = item.operation ?? {};
  const failure = {itemId: item.id, errorCode: item.errorCode};
  if (op === 'lead.create') {
    // The lead itself shows the values of its creation.
    return {...failure, form: 'contact', values: {}, origin: null};
  }
  const entries = op === 'lead.update' ? Object.entries(getCurrentFields(state, item)) : [];
  for (const [form, fields] of Object.entries(FIELDS_BY_FORM)) {
    const formEntries = entries.filter(([field]) => fields.includes(field));
    if (formEntries.length > 0) {
      const values = Object.fromEntries(formEntries);
      return {...failure, form, values, origin: {id: item.leadId, version}};
    }
  }
  return null;
}
