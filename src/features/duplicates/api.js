/** @typedef {import('../../api/schema').components['schemas']['LeadOrTombstone']} LeadOrTombstone */

/** @returns {Promise<LeadOrTombstone[]>} the survivor and the source's tombstone */
export async function postMerge(api, survivorId, sourceLeadId, sourceFields) {
  const {data} = await api.post(`/leads/${survivorId}/merge`, {sourceLeadId, sourceFields});
  return data.leads;
}
