import {expandLead, getMediaIds} from '@fairjot/domain';
import {catchRefusal} from '../../api/HttpRequestError';
import {fetchNeededLeadIds, postLeadCopies} from '../api';
import {selectIsLeadErased} from '../state/leadSelectors';
import {takeBatch} from '../takeBatch';

const VERSIONS_PER_REQUEST = 1000;
const MAX_BATCH_LEAD_COUNT = 100;

/** Returns the leads with each survivor before the tombstones that name it. */
function sortSurvivorsFirst(leads) {
  const leadsById = new Map(leads.map(lead => [lead.id, lead]));
  const getDepth = lead =>
    lead?.mergedIntoId ? getDepth(leadsById.get(lead.mergedIntoId)) + 1 : 0;
  return [...leads].sort((first, second) => getDepth(first) - getDepth(second));
}

/** After a refusal each lead is sent alone, so that one invalid copy holds back no other. */
async function sendBatch(api, restoreId, leads) {
  const results = await catchRefusal(postLeadCopies(api, restoreId, leads), null);
  if (results || leads.length === 1) {
    return results ?? [{isComplete: false}];
  }
  const singleResults = [];
  for (const lead of leads) {
    singleResults.push(...(await sendBatch(api, restoreId, [lead])));
  }
  return singleResults;
}

/** A copy can outlast the erasure of its lead, and has then kept the files. */
async function removeCopies({copies, store, mediaFiles}, leads) {
  await copies.removeLeads(leads);
  const erasedLeads = leads.filter(lead => selectIsLeadErased(store.getState(), lead.id));
  await mediaFiles.deleteCachedFiles(erasedLeads.map(expandLead).flatMap(getMediaIds));
}

async function sendLeads(context, restoreId, leads) {
  const {api} = context;
  const neededIds = await catchRefusal(fetchNeededLeadIds(api, restoreId, leads), null);
  if (!neededIds) {
    return;
  }
  await removeCopies(
    context,
    leads.filter(lead => !neededIds.includes(lead.id)),
  );
  let remainingLeads = leads.filter(lead => neededIds.includes(lead.id));
  while (remainingLeads.length > 0) {
    const batch = takeBatch(remainingLeads, MAX_BATCH_LEAD_COUNT);
    const results = await sendBatch(api, restoreId, batch);
    await removeCopies(
      context,
      batch.filter((_lead, index) => results[index]?.isComplete),
    );
    remainingLeads = remainingLeads.slice(results.length);
  }
}

/**
 * Sends those of `leadCopies` that the server needs, and removes each one that it then has whole.
 * @param {{restoreId: string | null, lead: object}[]} leadCopies
 */
export async function sendLeadCopies(context, leadCopies) {
  for (const restoreId of new Set(leadCopies.map(copy => copy.restoreId))) {
    const leads = sortSurvivorsFirst(
      leadCopies.filter(copy => copy.restoreId === restoreId).map(copy => copy.lead),
    );
    for (let index = 0; index < leads.length; index += VERSIONS_PER_REQUEST) {
      await sendLeads(context, restoreId, leads.slice(index, index + VERSIONS_PER_REQUEST));
    }
  }
}
