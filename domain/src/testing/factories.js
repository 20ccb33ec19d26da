import {randomUUID} from 'node:crypto';
import {compactLead, expandLead} from '../compactLead.js';
import {createLead} from '../lead.js';
import {createMergeChange} from '../merge.js';
import {applyOperation} from '../operations/applyOperation.js';
import {applyOperationToLeads} from '../operations/applyOperationToLeads.js';
import {applyRecognition} from '../recognition.js';

export const TIMESTAMP = '2027-04-20T10:00:00.000Z';
const EVENT_ID = randomUUID();

function createContext(isAdmin = false) {
  return {memberId: randomUUID(), deviceId: randomUUID(), isAdmin, timestamp: TIMESTAMP};
}

export const OWNER = createContext();
export const COLLEAGUE = createContext();
export const ADMIN = createContext(true);

export function buildLead(overrides) {
  const ids = {id: randomUUID(), eventId: EVENT_ID, ownerId: OWNER.memberId};
  return {
    ...createLead({...ids, createdAt: TIMESTAMP}),
    lastName: 'Probe',
    version: 1,
    ...overrides,
  };
}

export function buildOperation(op, payload = {}, overrides = {}) {
  const envelope = {id: randomUUID(), leadId: randomUUID(), version: 1, createdAt: TIMESTAMP};
  return {...envelope, op, payload, ...overrides};
}

/** Raises the version and passes the compact form, as the server does. */
function commitLead(lead) {
  return expandLead(compactLead({...lead, version: lead.version + 1}));
}

export function commitOperation(lead, operation, context = OWNER) {
  return commitLead(applyOperation(lead, operation, context));
}

/** Returns `leads`, in the same order, after an operation that can involve several of them. */
export function commitToLeads(leads, operation, context = OWNER) {
  const findLead = (candidates, leadId) => candidates.find(lead => lead.id === leadId) ?? null;
  const changedLeads = applyOperationToLeads(id => findLead(leads, id), operation, context);
  return leads.map(lead => findLead(changedLeads.map(commitLead), lead.id) ?? lead);
}

export function buildMerge(survivor, source, sourceFields = []) {
  const {op, payload, ...overrides} = createMergeChange(survivor, source, sourceFields);
  return buildOperation(op, payload, overrides);
}

/** Returns the survivor. */
export function commitMerge(survivor, source, sourceFields, context = ADMIN) {
  return commitToLeads([survivor, source], buildMerge(survivor, source, sourceFields), context)[0];
}

export function buildScan(overrides) {
  return buildLead({lastName: '', cardImageId: randomUUID(), ocrStatus: 'pending', ...overrides});
}

export function commitRecognition(lead, fields, options) {
  const {cardImageId = lead.cardImageId, uncertainFields = []} = options ?? {};
  return commitLead(applyRecognition(lead, {cardImageId, fields, uncertainFields}));
}

/** Commits a `lead.update` by a user who saw `version`. */
export function commitUpdate(lead, fields, context = OWNER, version = 1) {
  return commitOperation(lead, buildOperation('lead.update', {fields}, {version}), context);
}

/** Commits the review of a user who sees `lead`. */
export function commitReview(lead, context = OWNER) {
  return commitUpdate(lead, {isReviewed: true}, context, lead.version);
}
