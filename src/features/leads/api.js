import {selectLeadById} from '../../sync';

/** @typedef {import('../../api/schema').components['schemas']['LeadMatch']} LeadMatch */

/** Erases a lead on the server and on this device, with the export copies that may hold it. */
export async function eraseLead({session, platform}, leadId) {
  const {data} = await session.api.post(`/leads/${leadId}/erasure`);
  // The tombstone of a lead from another event would make the device download that whole event.
  if (selectLeadById(session.store.getState(), leadId)) {
    await session.storeLeads(data.leads);
  }
  await platform.share.deleteSharedFiles();
}

/** @returns {Promise<{matches: LeadMatch[], attendees: object[]}>} leads, and listed people */
export async function searchByEmail(api, email) {
  return (await api.post('/lead-search', {email})).data;
}
