// A plan says which of the selected leads an action applies to, and why it leaves out the others.
import {getEmailKey, hasName} from './contact.js';
import {hasFollowUp} from './followUps.js';
import {isOutgoingMail} from './mails.js';

export const MAX_SELECTED_LEADS = 200;

/** @typedef {{includedLeads: object[], skippedCounts: Record<string, number>}} Plan */

function createPlan(leads, getSkipReason) {
  const plan = {includedLeads: [], skippedCounts: {}};
  for (const lead of leads) {
    const reason = getSkipReason(lead);
    if (reason) {
      plan.skippedCounts[reason] = (plan.skippedCounts[reason] ?? 0) + 1;
    } else {
      plan.includedLeads.push(lead);
    }
  }
  return plan;
}

/** Returns the lead's latest forward to the recipient that has gone out or will, or null. */
export function findForwardTo(lead, recipient) {
  const forwards = lead.forwards.filter(forward => forward.toEmail === recipient?.email);
  return forwards.filter(isOutgoingMail).at(-1) ?? null;
}

/** A single lead can be forwarded again. @returns {Plan} */
export function planForwards(leads, recipient) {
  return createPlan(leads, lead => {
    if (!hasName(lead)) {
      return 'unnamed';
    }
    return leads.length > 1 && findForwardTo(lead, recipient) ? 'forwarded' : null;
  });
}

/** @returns {Plan} */
export function planAssignments(leads) {
  return createPlan(leads, lead => (hasFollowUp(lead) && lead.isFollowUpDone ? 'done' : null));
}

function hasObjected({status, purposes}) {
  const statuses = purposes.filter(({channel}) => channel === 'email').map(({status}) => status);
  const hasAnyStatus = (...names) => names.some(name => statuses.includes(name));
  return (
    ['optedOut', 'withdrawn'].includes(status) ||
    (hasAnyStatus('declined', 'withdrawn') && !hasAnyStatus('granted', 'pending'))
  );
}

/**
 * Nobody checks each address and text, so this is stricter than a mail to one lead.
 * @param {{templates: object[], getConsent: (lead: object) => object}} team `getConsent` returns
 *   the result of `readConsent`
 * @returns {Plan}
 */
export function planMails(leads, template, {templates, getConsent}) {
  const otherLanguages = templates
    .map(({language}) => language)
    .filter(language => language !== template.language);
  const mailedAddresses = new Set(
    leads
      .flatMap(lead => lead.sentMails)
      .filter(mail => mail.templateId === template.id && isOutgoingMail(mail))
      .map(mail => getEmailKey(mail.toEmail)),
  );
  const objectedAddresses = new Set(
    leads.filter(lead => hasObjected(getConsent(lead))).map(lead => getEmailKey(lead.email)),
  );
  const plannedAddresses = new Set();
  return createPlan(leads, lead => {
    const address = getEmailKey(lead.email);
    const reason = [
      !address && 'noEmail',
      objectedAddresses.has(address) && 'objected',
      !lead.isReviewed && 'unreviewed',
      mailedAddresses.has(address) && 'mailed',
      otherLanguages.includes(lead.language) && 'otherLanguage',
      plannedAddresses.has(address) && 'sameAddress',
    ].find(Boolean);
    if (!reason) {
      plannedAddresses.add(address);
    }
    return reason;
  });
}
