export const MAX_RESPONSE_LEAD_BYTES = 2 * 1024 * 1024;

/**
 * Returns `{results, leads}` for the first items, up to the one whose leads cross the size limit.
 * The device sends the later items again, as after a lost response.
 *
 * @param {({result: object, leads: object[]} | undefined)[]} outcomes one per item; undefined for
 *   an item that was not applied
 */
export function createPushResponse(outcomes) {
  const results = [];
  const includedLeads = new Set();
  let byteCount = 0;
  const endIndex = outcomes.includes(undefined) ? outcomes.indexOf(undefined) : outcomes.length;
  for (const {result, leads} of outcomes.slice(0, endIndex)) {
    const newLeads = leads.filter(lead => !includedLeads.has(lead));
    if (newLeads.length > 0 && byteCount >= MAX_RESPONSE_LEAD_BYTES) {
      break;
    }
    results.push(result);
    for (const lead of newLeads) {
      includedLeads.add(lead);
      byteCount += Buffer.byteLength(JSON.stringify(lead));
    }
  }
  return {results, leads: [...includedLeads]};
}
