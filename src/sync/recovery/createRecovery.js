import {catchRefusal} from '../../api/HttpRequestError';
import {fetchTeam} from '../api';
import {compareErasures} from '../attendeeErasures';
import {INITIAL_RETRY_STATE} from '../retryPolicy';
import {createSerialQueue} from '../scheduling';
import {selectConfirmedLeadsById} from '../state/leadSelectors';
import {selectIsAdmin, selectMemberId} from '../state/teamSelectors';
import {sendLeadCopies} from './sendLeadCopies';

// The errors of an outbox item whose lead or event the server did not have yet.
const NOT_FOUND_CODES = ['LEAD_NOT_FOUND', 'EVENT_NOT_FOUND', 'NOT_FOUND'];
// After this many, a copy that the server cannot process stops holding back the rest of the sync.
const MAX_SERVER_ERROR_COUNT = 10;
const INTERNAL_ERROR_STATUS = 500;

function isErasureApplied({attendeeLists, attendeeErasures}, erasure) {
  const isOfEvent = ({eventId}) => eventId === erasure.eventId;
  const {newIds, hasNewRange} = compareErasures(erasure, attendeeErasures.find(isOfEvent));
  return !attendeeLists.some(isOfEvent) || (newIds.length === 0 && !hasNewRange);
}

function getRecoveryPath({event, attendeeErasure}) {
  if (attendeeErasure) {
    return '/recovery/attendee-erasures';
  }
  return event ? '/recovery/events' : '/recovery/opt-outs';
}

function isInSnapshot(snapshot, {event, optOuts, attendeeErasure}) {
  if (attendeeErasure) {
    return isErasureApplied(snapshot, attendeeErasure);
  }
  return event
    ? snapshot.events.some(({id}) => id === event.id)
    : optOuts.every(({hash}) => snapshot.optOuts?.timesByHash[hash]);
}

/** The fetched snapshot is not stored, so that an admin's current event never disappears. */
async function sendTeamEntries({api, store, copies}, entries) {
  const {snapshot} = await fetchTeam(api);
  const memberId = selectMemberId(store.getState());
  const isAdmin = snapshot.members.some(({id, role}) => id === memberId && role === 'admin');
  const storedEntries = [];
  for (const entry of entries) {
    const path = getRecoveryPath(entry);
    if (isInSnapshot(snapshot, entry) || (isAdmin && (await catchRefusal(api.post(path, entry))))) {
      storedEntries.push(entry);
    }
  }
  await copies.removeTeamEntries(storedEntries);
}

/** The server's answer to a copy can change only when the result of this function does. */
function getPrecondition(state, {lead, ...entry}) {
  const {snapshot} = state.team;
  const leadsById = selectConfirmedLeadsById(state);
  return JSON.stringify([
    selectIsAdmin(state),
    snapshot && isInSnapshot(snapshot, lead ? {event: {id: lead.eventId}} : entry),
    leadsById.get(lead?.id)?.version,
    leadsById.get(lead?.mergedIntoId)?.version,
  ]);
}

/**
 * Returns a task that sends the archived copies back to a restored server. It precedes every other
 * sync task, because unsent operations and files depend on what the copies hold. A copy that only
 * an admin may return stays, and is sent again when its lead, its event or the member's role changes.
 */
export function createRecovery(context) {
  const {store, copies, outbox} = context;
  const enqueueTask = createSerialQueue();
  const sentPreconditions = new WeakMap();
  let serverErrorCount = 0;

  async function sendDueCopies() {
    const state = store.getState();
    const isDue = copy => sentPreconditions.get(copy.lead ?? copy) !== getPrecondition(state, copy);
    const teamEntries = copies.listTeamEntries().filter(isDue);
    const leadCopies = copies.listLeadCopies().filter(isDue);
    if (teamEntries.length + leadCopies.length === 0) {
      return;
    }
    try {
      if (teamEntries.length > 0) {
        await sendTeamEntries(context, teamEntries);
      }
      await sendLeadCopies(context, leadCopies);
    } catch (error) {
      if (error.status !== INTERNAL_ERROR_STATUS || ++serverErrorCount < MAX_SERVER_ERROR_COUNT) {
        throw error;
      }
    }
    for (const copy of [...teamEntries, ...leadCopies]) {
      sentPreconditions.set(copy.lead ?? copy, getPrecondition(state, copy));
    }
    await outbox.updateItems(item =>
      NOT_FOUND_CODES.includes(item.errorCode) ? {...item, ...INITIAL_RETRY_STATE} : item,
    );
  }

  return () => enqueueTask(sendDueCopies);
}
