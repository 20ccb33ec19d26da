/** @typedef {import('../../api/schema').components['schemas']['Tombstone']} Tombstone */

/** @returns {Promise<Tombstone[]>} */
export async function eraseLead(api, leadId) {
  const {data} = await api.post(`/leads/${leadId}/erasure`);
  return data.leads;
}
