import {inheritCompany} from '@fairjot/domain';
import {writeLeads} from './leadWriter.js';

/** @param {{teamId: string, links: {leadId: string, sourceId: string}[]}} job see awaitedCompanies.js */
export async function copyAwaitedCompanies({teamId, links}) {
  const leadIds = links.flatMap(({leadId, sourceId}) => [leadId, sourceId]);
  await writeLeads({teamId, leadIds}, workspace => {
    for (const {leadId, sourceId} of links) {
      const lead = workspace.getLead(leadId);
      const source = workspace.getSurvivor(sourceId);
      if (lead && source) {
        workspace.setLead(inheritCompany(lead, source));
      }
    }
  });
}
