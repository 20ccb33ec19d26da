/**
 * What the users did and saw in one scenario. An item is `{field, value}`, and has the `leadId`
 * under which the user saw it, unless it belongs to the team's configuration.
 */
export function createJournal() {
  let lastNumber = 0;
  return {
    /** Makes every text, date and image unique. */
    createNumber: () => ++lastNumber,
    /** The ids of all leads that were created, oldest first, whatever they were merged into. */
    captureIds: [],
    capturerIdsByLeadId: new Map(),
    /** Pairs of lead ids, of which the second was added as a colleague of the first. */
    links: [],
    /** The items that a user was told had been saved. */
    entries: [],
    /** The items that a user replaced or deleted while they were displayed. */
    replacements: [],
    /** The items that a user reviewed or restored. */
    confirmations: [],
    /** `{id, leadId, number, isCard}` */
    files: [],
    /** The content of each signature, withdrawal and mail as it was saved, by id. */
    contentsById: new Map(),
    /** `{op, memberId, captureIds, items}`: a deletion or discard, with what was displayed. */
    removals: [],
    /** The ids of the mails that were cancelled, or that name a missing material. */
    undeliverableMailIds: [],
  };
}
