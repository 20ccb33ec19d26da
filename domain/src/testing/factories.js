import {randomUUID} from 'node:crypto';
import {compactLead, expandLead} from '../compactLead.js';
import {createLead} from '../lead.js';
import {applyOperation} from '../operations/applyOperation.js';

export const TIMESTAMP = '2027-04-20T10:00:00.000Z';

function createContext(isAdmin = false) {
  return {memberId: randomUUID(), deviceId: randomUUID(), isAdmin, timestamp: TIMESTAMP};
}

export const OWNER = createContext();
export const COLLEAGUE = createContext();
export const ADMIN = createContext(true);

export function buildLead(overrides) {
  const ids = {id: randomUUID(), eventId: randomUUID(), ownerId: OWNER.memberId};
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

/** Applies an operation, raises the version and passes the compact form, as the server does. */
export function commitOperation(lead, operation, context = OWNER) {
  const changedLead = {...applyOperation(lead, operation, context), version: lead.version + 1};
  return expandLead(compactLead(changedLead));
}

/** Commits a `lead.update` by a user who saw `version`. */
export function commitUpdate(lead, fields, context = OWNER, version = 1) {
  return commitOperation(lead, buildOperation('lead.update', {fields}, {version}), context);
}
