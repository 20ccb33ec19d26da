/** The leads of one write transaction: their stored state and the changes made so far. */
export class LeadWorkspace {
  #storedLeads;
  #changedLeads = new Map();
  #appliedOperations = [];
  #eventIds;
  #outOfScopeLeadIds;
  #omittedLeadIds;

  constructor({storedLeads, eventIds, outOfScopeLeadIds, omittedLeadIds, transaction}) {
    this.#storedLeads = storedLeads;
    this.#eventIds = eventIds;
    this.#outOfScopeLeadIds = outOfScopeLeadIds;
    this.#omittedLeadIds = omittedLeadIds;
    this.transaction = transaction;
    this.timestamp = new Date().toISOString();
  }

  /** Returns the lead or tombstone, or null when the team has none with this id. */
  getLead(leadId) {
    return this.#changedLeads.get(leadId) ?? this.#storedLeads.get(leadId) ?? null;
  }

  /** Like `getLead`, but follows a merged-away lead to the end of its chain of merges. */
  getSurvivor(leadId) {
    const lead = this.getLead(leadId);
    return lead?.mergedIntoId ? this.getSurvivor(lead.mergedIntoId) : lead;
  }

  #isLoaded(leadId) {
    const mergedIntoId = this.getLead(leadId)?.mergedIntoId;
    return mergedIntoId ? this.#isLoaded(mergedIntoId) : !this.#omittedLeadIds.has(leadId);
  }

  /**
   * Returns the `items` before the first one that names a lead, or a lead's survivor, which the
   * load limit has omitted. `getLead` is wrong about such a lead.
   */
  takeLoadedItems(items, listLeadIds) {
    const index = items.findIndex(item => !listLeadIds(item).every(id => this.#isLoaded(id)));
    return index === -1 ? items : items.slice(0, index);
  }

  setLead(lead) {
    if (lead !== this.getLead(lead.id)) {
      this.#changedLeads.set(lead.id, lead);
    }
  }

  /** @param {{id: string, leadId: string, memberId: string, deviceId: string}} record */
  recordOperation(record) {
    this.#appliedOperations.push(record);
  }

  /** Returns the recorded operations under their surviving leads, without those of erased leads. */
  listAppliedOperations() {
    return this.#appliedOperations.flatMap(record => {
      const survivor = this.getSurvivor(record.leadId);
      return survivor.erased ? [] : [{...record, leadId: survivor.id}];
    });
  }

  hasEvent(eventId) {
    return this.#eventIds.includes(eventId);
  }

  /** Tells whether the id belongs to a row that this transaction may neither read nor write. */
  isOutOfScope(leadId) {
    return this.#outOfScopeLeadIds.has(leadId);
  }

  /** Returns `{before, after}` for each lead changed so far. `before` is null for a new lead. */
  listChanges() {
    return [...this.#changedLeads.values()].map(after => ({
      before: this.#storedLeads.get(after.id) ?? null,
      after,
    }));
  }

  /** Gives each changed lead its next version, and returns `{before, after}` for each. */
  finishChanges(signTombstone) {
    return this.listChanges().map(({before, after: lead}) => {
      const version = (before?.version ?? 0) + 1;
      const after = lead.erased
        ? signTombstone({...lead, version})
        : {...lead, version, updatedAt: this.timestamp};
      this.#changedLeads.set(lead.id, after);
      return {before, after};
    });
  }

  /** Returns the existing leads among `leadIds`, and each lead along their chains of merges. */
  listWithSurvivors(leadIds) {
    const leads = new Set();
    for (const leadId of leadIds) {
      for (let lead = this.getLead(leadId); lead; lead = this.getLead(lead.mergedIntoId)) {
        leads.add(lead);
      }
    }
    return [...leads];
  }

  /** Returns every lead and tombstone that was loaded or created. */
  listLeads() {
    return [...new Map([...this.#storedLeads, ...this.#changedLeads]).values()];
  }
}
