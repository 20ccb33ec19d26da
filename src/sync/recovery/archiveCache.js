// A restore ends every session, so a device learns of it at its next sign-in. Before the session
// syncs, the cache is archived as copies, which stay until the server has all that they hold.
import {isDraftKey} from '../storage/draftStore';
import {isPageKey} from '../storage/leadPages';
import {isOutboxKey} from '../storage/outbox';
import {readStoredSnapshot} from '../storage/teamCache';

const KEY_PREFIX = 'recovery:';
const COPY_KEY_PREFIX = `${KEY_PREFIX}copy:`;
const SERVER_RESTORE_ID_KEY = `${KEY_PREFIX}serverRestoreId`;
const CACHE_RESTORE_ID_KEY = `${KEY_PREFIX}cacheRestoreId`;
const OPT_OUTS_PER_ENTRY = 1000;

export const isRecoveryKey = key => key.startsWith(KEY_PREFIX);
/** Such an entry holds a `restoreId`, and `leads`, `optOuts`, an `attendeeErasure` or an `event`. */
export const isCopyKey = key => key.startsWith(COPY_KEY_PREFIX);

const getCopyKey = (restoreId, name) => `${COPY_KEY_PREFIX}${restoreId}:${name}`;

export function recordServerRestoreId(storage, restoreId) {
  return storage.writeEntries({[SERVER_RESTORE_ID_KEY]: restoreId});
}

/** The restored server counts versions anew. With 0, a device claims to have seen none of them. */
async function archiveLeads(storage, restoreId) {
  const keys = await storage.listKeys();
  const pageKeys = keys.filter(key => isPageKey(key) && !keys.includes(getCopyKey(restoreId, key)));
  for (const pageKey of pageKeys) {
    const {[pageKey]: leads} = await storage.readEntries(key => key === pageKey);
    await storage.writeEntries({
      [getCopyKey(restoreId, pageKey)]: {restoreId, leads},
      [pageKey]: leads.map(lead => ({...lead, version: 0})),
    });
  }
}

function createTeamEntries({events, questions, targets, optOuts, attendeeErasures}, restoreId) {
  const entries = {};
  for (const event of events) {
    const isOfEvent = ({eventId}) => eventId === event.id;
    entries[getCopyKey(restoreId, event.id)] = {
      restoreId,
      event,
      questions: questions.filter(isOfEvent).sort((first, second) => first.order - second.order),
      targets: targets.filter(isOfEvent),
    };
  }
  for (const attendeeErasure of attendeeErasures) {
    const key = getCopyKey(restoreId, `attendeeErasure${attendeeErasure.eventId}`);
    entries[key] = {restoreId, attendeeErasure};
  }
  const rows = Object.entries(optOuts?.timesByHash ?? {}).map(([hash, createdAt]) => ({
    hash,
    createdAt,
  }));
  for (let index = 0; index < rows.length; index += OPT_OUTS_PER_ENTRY) {
    const entry = {restoreId, optOuts: rows.slice(index, index + OPT_OUTS_PER_ENTRY)};
    entries[getCopyKey(restoreId, `optOuts${index}`)] = entry;
  }
  return entries;
}

function resetSeenVersions(item) {
  const {operation} = item;
  const payload = {
    ...operation.payload,
    ...(operation.op === 'lead.merge' && {survivorVersion: 0}),
  };
  return {...item, operation: {...operation, version: 0, payload}};
}

/** Archives the cache if it predates the server's latest restore. After a kill, it continues. */
export async function archiveCache(storage) {
  const {
    [SERVER_RESTORE_ID_KEY]: serverRestoreId = null,
    [CACHE_RESTORE_ID_KEY]: restoreId = null,
  } = await storage.readEntries(key => [SERVER_RESTORE_ID_KEY, CACHE_RESTORE_ID_KEY].includes(key));
  if (restoreId === serverRestoreId) {
    return;
  }
  await archiveLeads(storage, restoreId);
  const snapshot = await readStoredSnapshot(storage);
  const operationEntries = Object.entries(await storage.readEntries(isOutboxKey))
    .filter(([, item]) => item.operation)
    .map(([key, item]) => [key, resetSeenVersions(item)]);
  const draftEntries = Object.entries(await storage.readEntries(isDraftKey)).map(([key, draft]) => [
    key,
    {...draft, version: 0},
  ]);
  await storage.writeEntries({
    ...(snapshot && createTeamEntries(snapshot, restoreId)),
    ...Object.fromEntries([...operationEntries, ...draftEntries]),
    [CACHE_RESTORE_ID_KEY]: serverRestoreId,
  });
}
