import {compactLead, expandLead} from '@fairjot/domain';

// The cache stores a lead in the form in which it arrived, which saves a pull from rebuilding it.
const compactFormsByLead = new WeakMap();

export function expandReceivedLead(compactForm) {
  const lead = expandLead(compactForm);
  compactFormsByLead.set(lead, compactForm);
  return lead;
}

export function getCompactForm(lead) {
  return compactFormsByLead.get(lead) ?? compactLead(lead);
}
