// Turns leads into the flat items of GET /feed. Integrations map these keys, so never rename one.
import {
  CONTACT_FIELDS,
  findAssignee,
  GREETING_FIELDS,
  isNewScan,
  readConsent,
  readRatings,
} from '@fairjot/domain';
import {standardizeContact} from '../../exports/crm/standardizeContact.js';
import {getRatedScore, listCountedAnswers} from '../../exports/leadRecords.js';
import {numberRepeatedNames} from '../../exports/numberRepeatedNames.js';

// `badgeCode` is left out, because it can be the visitor's entry ticket.
const TEXT_FIELDS = [
  ...GREETING_FIELDS,
  ...CONTACT_FIELDS,
  'countryCode',
  'phoneExtension',
  'profileUrl',
];

/** Returns `{'prefix:label': value}`. A repeated label gets a number, so that no value is lost. */
function createLabelledValues(prefix, pairs) {
  const keys = numberRepeatedNames(pairs.map(([label]) => `${prefix}:${label}`));
  return Object.fromEntries(pairs.map(([, value], index) => [keys[index], value]));
}

function describeContact(lead) {
  const contact = {...lead, ...standardizeContact(lead)};
  return Object.fromEntries(TEXT_FIELDS.map(field => [field, contact[field] || null]));
}

/** A purpose is keyed by its id, so that renaming it cannot hide a withdrawal from an integration. */
function describeConsent(lead, {getOptOutTime, consentPurposes}) {
  const consent = readConsent(lead, getOptOutTime, consentPurposes);
  const purposeEntries = consent.purposes.flatMap(({id, ...purpose}) =>
    ['name', 'channel', 'status', 'signedAt', 'confirmedAt', 'withdrawnAt'].map(property => [
      `purpose:${id}:${property}`,
      purpose[property],
    ]),
  );
  return {
    consentStatus: consent.status,
    consentSignedAt: consent.signatures.at(-1)?.signedAt ?? null,
    consentWithdrawnAt: consent.withdrawnAt,
    optedOutAt: consent.optedOutAt,
    ...Object.fromEntries(purposeEntries),
  };
}

function describeConversation(lead, {questions, criteria}) {
  const guide = questions.filter(question => question.eventId === lead.eventId);
  const formatAnswer = ({value}) => (Array.isArray(value) ? value.join('; ') : value);
  return {
    favorite: lead.favorite,
    score: getRatedScore(lead, criteria),
    notes: lead.notes.map(note => note.text).join('\n\n') || null,
    ...createLabelledValues(
      'rating',
      readRatings(lead.ratings, criteria).map(({name, stars}) => [name, stars]),
    ),
    ...createLabelledValues(
      'answer',
      listCountedAnswers(lead, guide).map(answer => [answer.text, formatAnswer(answer)]),
    ),
  };
}

function describeLead(lead, context) {
  const {events, members} = context;
  const owner = members.find(member => member.id === lead.ownerId && member.active);
  return {
    eventName: events.find(event => event.id === lead.eventId).name,
    capturedAt: lead.createdAt,
    updatedAt: lead.updatedAt,
    ownerEmail: owner?.email ?? null,
    ...describeContact(lead),
    nextStep: lead.nextStep || null,
    assigneeEmail: findAssignee(lead, members)?.email ?? null,
    dueDate: lead.dueDate,
    isFollowUpDone: lead.isFollowUpDone,
    ...describeConsent(lead, context),
    ...describeConversation(lead, context),
  };
}

function createFeedItem(lead, context) {
  const ids = {id: lead.id, eventId: lead.eventId};
  if (lead.mergedIntoId) {
    return {type: 'merged', ...ids, mergedIntoId: lead.mergedIntoId};
  }
  if (lead.erased || lead.deleted) {
    return {type: lead.erased ? 'erased' : 'deleted', ...ids};
  }
  // Unchecked values wait for the review, but a withdrawal or an opt-out must not.
  return lead.isReviewed
    ? {type: 'lead', ...ids, ...describeLead(lead, context)}
    : {type: 'inReview', ...ids, ...describeConsent(lead, context)};
}

/** Leaves out the scans that were never reviewed. `context` is a result of `loadFeedContext`. */
export function createFeedItems(leads, context) {
  return leads
    .filter(lead => lead.erased || !isNewScan(lead))
    .map(lead => createFeedItem(lead, context));
}
