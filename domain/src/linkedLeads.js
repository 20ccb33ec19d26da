// Leads from one conversation are linked by `conversationIds`: the ids of the leads that a lead was
// added to, or has absorbed in a merge. Only the new lead is written, so a link causes no conflict,
// and two colleagues stay linked when the lead that both name is erased.
import {normalizeAnswer} from './answers.js';
import {LIMITS} from './limits.js';
import {copyFieldValue} from './merge.js';
import {readAnswers} from './readAnswers.js';

export const listConversationIds = lead => [lead.id, ...lead.conversationIds];

/** Groups the leads of one event by conversation id, in linear time. */
export function createLinkIndex(leads) {
  const leadsById = new Map(leads.flatMap(lead => lead.conversationIds).map(id => [id, []]));
  for (const lead of leads) {
    listConversationIds(lead).forEach(id => leadsById.get(id)?.push(lead));
  }
  return leadsById;
}

/** Returns the other leads of the index that were met in the same conversation as `lead`. */
export function listLinkedLeads(linkIndex, lead) {
  const leads = new Set(listConversationIds(lead).flatMap(id => linkIndex.get(id) ?? []));
  return [...leads].filter(other => other.id !== lead.id);
}

export function hasReport(lead) {
  return lead.answers.length > 0 || lead.ratings.length > 0;
}

/** Returns the changes that copy the answers and the rating of `source`, and nothing else. */
export function createReportCopyChanges(source, leadId, questions) {
  const withdrawnIds = readAnswers(source.answers, questions)
    .readings.filter(({status}) => status === 'withdrawn')
    .map(({questionId}) => questionId);
  return [
    ...source.answers
      .filter(({questionId}) => !withdrawnIds.includes(questionId))
      .map(answer => ({op: 'answer.set', leadId, payload: normalizeAnswer(answer)})),
    ...source.ratings.map(rating => ({op: 'rating.set', leadId, payload: rating})),
  ];
}

/** Turns the `lead.create` change `creation` into those that add a colleague of `source`. */
export function createColleagueChanges(source, creation, questions) {
  const payload = {
    ...creation.payload,
    eventId: source.eventId,
    fields: {company: source.company, ...creation.payload.fields},
    conversationIds: listConversationIds(source).slice(0, LIMITS.conversationIdCount),
  };
  // Only a recorded write keeps the server from filling a cleared company in.
  const isCompanyCleared = source.company !== '' && payload.fields.company === '';
  const clearing = {op: 'lead.update', leadId: creation.leadId, payload: {fields: {company: ''}}};
  return [
    {...creation, payload},
    ...(isCompanyCleared ? [clearing] : []),
    ...createReportCopyChanges(source, creation.leadId, questions),
  ];
}

/** Returns the ids of the leads whose company `lead` awaits: it was added before they had one. */
export function listCompanySourceIds(lead) {
  const isAwaiting = !lead.erased && lead.company === '' && !lead.fieldWrites.company;
  return isAwaiting ? lead.conversationIds : [];
}

/** An unreviewed company puts `lead` under review too. Returns `lead` itself if it takes none. */
export function inheritCompany(lead, source) {
  return listCompanySourceIds(lead).length > 0 && source.company
    ? copyFieldValue(lead, source, 'company', null)
    : lead;
}
