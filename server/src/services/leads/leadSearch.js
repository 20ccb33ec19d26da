import {listLeadAddresses} from '@fairjot/domain';
import {getCanonicalAddress} from '../mail/optOuts.js';
import {getTeamKey} from '../teamKeys.js';
import {decryptLead} from './leadDocuments.js';
import {readLeadRows} from './readLeadRows.js';

function summarizeLead({id, eventId, firstName, lastName, company, email, createdAt, deleted}) {
  return {id, eventId, firstName, lastName, company, email, createdAt, deleted};
}

/**
 * Returns the leads of all events that have or had `address`, soft-deleted ones too, newest first.
 * `lead_addresses` omits earlier addresses, so this reads every lead of the team.
 */
export async function findLeadsByAddress(teamId, address) {
  const teamKey = await getTeamKey(teamId);
  const canonicalAddress = getCanonicalAddress(address);
  const hasAddress = lead =>
    listLeadAddresses(lead).map(getCanonicalAddress).includes(canonicalAddress);
  // A lead that changes meanwhile appears again in a later batch.
  const matchesById = new Map();
  for await (const rows of readLeadRows(teamId)) {
    for (const lead of rows.map(row => decryptLead(teamKey, row))) {
      if (!lead.erased && hasAddress(lead)) {
        matchesById.set(lead.id, summarizeLead(lead));
      } else {
        matchesById.delete(lead.id);
      }
    }
  }
  return [...matchesById.values()].sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
}
