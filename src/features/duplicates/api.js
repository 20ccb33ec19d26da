import {expandLead} from '@fairjot/domain';

/** Resolves to the survivor and the source's tombstone. */
export async function postMerge(api, survivorId, sourceLeadId, sourceFields) {
  const {data} = await api.post(`/leads/${survivorId}/merge`, {sourceLeadId, sourceFields});
  return data.leads.map(expandLead);
}
