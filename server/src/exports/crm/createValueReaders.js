import {
  findAssignee,
  getDisplayName,
  getFullName,
  HIGH_SCORE,
  memoizeByLead,
  PERSON_FIELDS,
} from '@fairjot/domain';
import {formatAddress} from '../createFormatter.js';
import {getRatedScore} from '../leadRecords.js';
import {describeConsent, describeLead} from './describeLead.js';
import {readOptOut} from './readOptOut.js';
import {standardizeContact} from './standardizeContact.js';

const WARM_SCORE = 50;
const SALUTATIONS = {ms: 'Ms.', mr: 'Mr.'};

function getRating(score) {
  if (score === null) {
    return null;
  }
  if (score >= HIGH_SCORE) {
    return 'Hot';
  }
  return score >= WARM_SCORE ? 'Warm' : 'Cold';
}

/** A removed member has no address. */
function getOwnerEmail(lead, members) {
  return (findAssignee(lead, members) ?? members.find(({id}) => id === lead.ownerId))?.email;
}

/** Returns a function `lead => value` for each of `CRM_LEAD_SOURCES`. */
export function createValueReaders(report, formatter) {
  const {event, members, criteria} = report;
  const getContact = memoizeByLead(standardizeContact);
  const getConsentText = memoizeByLead(lead => describeConsent(lead, formatter));
  const getScore = lead => getRatedScore(lead, criteria);
  const getOptOut = (lead, channel) => readOptOut(formatter.getConsent(lead), channel);
  const storedFields = [...PERSON_FIELDS, 'phoneExtension', 'favorite', 'nextStep', 'dueDate'];
  return {
    ...Object.fromEntries(storedFields.map(field => [field, lead => lead[field]])),
    salutation: lead => SALUTATIONS[lead.salutation],
    phone: lead => getContact(lead).phone,
    mobile: lead => getContact(lead).mobile,
    country: lead => getContact(lead).country,
    countryCode: lead => getContact(lead).countryCode,
    name: getFullName,
    address: lead => formatAddress({...lead, country: getContact(lead).country}, ', '),
    topic: lead => `${lead.company || getDisplayName(lead)} · ${event.name}`,
    // The consent is first, so that no length limit cuts it.
    description: lead => `${getConsentText(lead)}\n\n${describeLead(lead, report, formatter)}`,
    notes: lead => lead.notes.map(note => note.text).join('\n\n'),
    score: getScore,
    rating: lead => getRating(getScore(lead)),
    owner: lead => getOwnerEmail(lead, members),
    event: () => event.name,
    captureDate: lead => formatter.getDay(lead.createdAt),
    consent: getConsentText,
    emailConsent: lead => getOptOut(lead, 'email') === false,
    emailOptOut: lead => getOptOut(lead, 'email'),
    phoneOptOut: lead => getOptOut(lead, 'phone'),
    leadId: lead => lead.id,
  };
}
