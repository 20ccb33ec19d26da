import {v4 as createUuid} from 'uuid';
import {buildLead, buildMember, CURRENT_EVENT} from '../../../app/testing/factories';

/** Defaults to the team's lead target at the current event. */
export function buildTarget(overrides) {
  const target = {eventId: CURRENT_EVENT.id, memberId: null, metric: 'leads', goal: 5};
  return {id: createUuid(), ...target, ...overrides};
}

export function buildLeads(leadCount, overrides) {
  return Array.from({length: leadCount}, () => buildLead(overrides));
}

export function buildMembers(memberCount) {
  return Array.from({length: memberCount}, (_, index) =>
    buildMember({displayName: `Colleague ${index + 1}`, email: `colleague${index}@acme.example`}),
  );
}
