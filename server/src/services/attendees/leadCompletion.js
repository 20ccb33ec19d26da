import {completeLead, listBadgeHolders} from '@fairjot/domain';
import {decryptLead} from '../leads/leadDocuments.js';
import {writeLeads} from '../leads/leadWriter.js';
import {readEventLeadRows} from '../leads/readLeadRows.js';
import {getTeamKey} from '../teamKeys.js';

const BATCH_LEAD_COUNT = 100;

const isLive = lead => !lead.erased && !lead.deleted;
// A deleted lead keeps its row, which completes it when it is restored.
const isRetained = lead => !lead.erased && !lead.isDiscarded;

/**
 * Finds the event's leads with a badge code of `attendeeIndex`. Returns the `attendeeIds` that they
 * match, and the `incompleteLeadIds` of the live ones to which the attendee adds a value.
 */
export async function matchBadgeLeads({teamId, eventId}, attendeeIndex) {
  const teamKey = await getTeamKey(teamId);
  const attendeeIds = new Set();
  const incompleteLeadIds = new Set();
  for await (const rows of readEventLeadRows(eventId)) {
    for (const lead of rows.map(row => decryptLead(teamKey, row)).filter(isRetained)) {
      const [attendee] = listBadgeHolders(attendeeIndex, lead);
      if (attendee) {
        attendeeIds.add(attendee.id);
      }
      if (attendee && isLive(lead) && completeLead(lead, attendee) !== lead) {
        incompleteLeadIds.add(lead.id);
      }
    }
  }
  return {attendeeIds, incompleteLeadIds: [...incompleteLeadIds]};
}

/** Completes the event's badge leads once the attendees are stored, and returns their number. */
export async function completeBadgeLeads({teamId, eventId}, attendeeIndex) {
  // Waits for the event's lock: a write that began before the list was stored has not seen it.
  await writeLeads({teamId, leadIds: [], eventIds: [eventId]}, () => {});
  const {incompleteLeadIds} = await matchBadgeLeads({teamId, eventId}, attendeeIndex);
  let completedCount = 0;
  for (let index = 0; index < incompleteLeadIds.length; index += BATCH_LEAD_COUNT) {
    const leadIds = incompleteLeadIds.slice(index, index + BATCH_LEAD_COUNT);
    const committedWorkspace = await writeLeads({teamId, leadIds}, workspace => {
      for (const lead of workspace.listLeads().filter(isLive)) {
        const [attendee] = listBadgeHolders(attendeeIndex, lead);
        workspace.setLead(attendee ? completeLead(lead, attendee) : lead);
      }
    });
    completedCount += committedWorkspace.listChanges().length;
  }
  return completedCount;
}
