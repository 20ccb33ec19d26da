import {findLead} from './leadReader.js';

/** Like `findLead`, but follows a merged-away lead to the end of its chain of merges. */
export async function findSurvivor(teamId, leadId) {
  const lead = await findLead(teamId, leadId);
  return lead?.mergedIntoId ? findSurvivor(teamId, lead.mergedIntoId) : lead;
}
