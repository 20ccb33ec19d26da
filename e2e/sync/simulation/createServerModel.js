import {
  applyOperationToLeads,
  applyRecognition,
  compactLead,
  completeLead,
  expandLead,
  getAwaitedCardId,
  getOperationLeadIds,
  getSurvivorId,
  inheritCompany,
  listCompanySourceIds,
  markMediaUploaded,
  validateOperation,
} from '@fairjot/domain';
import {ATTENDEES} from '../attendeeList.mjs';
import {getCardFields} from '../images.mjs';

/** The server's use of the domain's rules, in memory. A refused operation throws. */
export function createServerModel() {
  const leadsById = new Map();
  const imageNumbersById = new Map();
  const appliedOperationIds = new Set();
  const getLead = id => leadsById.get(id) ?? null;
  let time = Date.parse('2027-04-20T10:00:00.000Z');

  function completeFromList(lead) {
    const storedLead = getLead(lead.id);
    const hasNewCode = storedLead?.deleted || storedLead?.badgeCode !== lead.badgeCode;
    const attendee = ATTENDEES.find(({badgeCode}) => badgeCode === lead.badgeCode);
    return attendee && hasNewCode && !lead.deleted ? completeLead(lead, attendee) : lead;
  }

  function commitLead(lead) {
    const version = (getLead(lead.id)?.version ?? 0) + 1;
    leadsById.set(lead.id, expandLead(compactLead({...completeFromList(lead), version})));
  }

  function copyAwaitedCompanies() {
    for (const lead of leadsById.values()) {
      const sources = listCompanySourceIds(lead).map(id => getLead(getSurvivorId(getLead, id)));
      const changedLead = sources.filter(Boolean).reduce(inheritCompany, lead);
      if (changedLead !== lead) {
        commitLead(changedLead);
      }
    }
  }

  function listWithSurvivors(leadId) {
    const lead = getLead(leadId);
    return lead.mergedIntoId ? [lead, ...listWithSurvivors(lead.mergedIntoId)] : [lead];
  }

  const server = {
    getTimestamp: () => new Date(++time).toISOString(),
    listLeads: () => [...leadsById.values()],

    /** Applies a batch in one transaction, and returns the leads that it names. */
    pushOperations(operations, sender) {
      const context = {...sender, timestamp: server.getTimestamp()};
      const changedLeadsById = new Map();
      const getChangedLead = id => changedLeadsById.get(id) ?? getLead(id);
      for (const operation of operations.filter(({id}) => !appliedOperationIds.has(id))) {
        validateOperation(operation);
        for (const lead of applyOperationToLeads(getChangedLead, operation, context)) {
          changedLeadsById.set(lead.id, lead);
        }
        appliedOperationIds.add(operation.id);
      }
      changedLeadsById.forEach(commitLead);
      copyAwaitedCompanies();
      return operations.flatMap(getOperationLeadIds).flatMap(listWithSurvivors);
    },

    storeUpload({id, leadId, imageNumber}) {
      imageNumbersById.set(id, imageNumber);
      commitLead(markMediaUploaded(getLead(getSurvivorId(getLead, leadId)), id));
    },

    /** Returns whether a card was waiting. */
    recognizeNextCard() {
      const lead = server.listLeads().find(getAwaitedCardId);
      if (lead) {
        const cardImageId = getAwaitedCardId(lead);
        const fields = getCardFields(imageNumbersById.get(cardImageId));
        commitLead(applyRecognition(lead, {cardImageId, fields, uncertainFields: ['title']}));
        copyAwaitedCompanies();
      }
      return Boolean(lead);
    },
  };
  return server;
}
