// A copy is one revision of an event's visitor list on this device. Its entries are
// `attendees:<eventId>:<revision>:state` and `attendees:<eventId>:<revision>:<chunk index>`.
const KEY_PREFIX = 'attendees:';
const STATE_KEY_SUFFIX = ':state';
// A chunk is decrypted, parsed and indexed in one task, during which no tap is handled.
const MAX_CHUNK_ATTENDEE_COUNT = 250;
const MAX_CHUNK_CHARACTERS = 256 * 1024;

/**
 * @typedef {object} AttendeeCopy
 * @property {string} eventId
 * @property {string} revision
 * @property {object | null} erasure the snapshot's erasure record that this copy reflects
 * @property {number} chunkCount
 * @property {number} attendeeCount
 * @property {string | null} [nextCursor] absent before the first page, and null after the last
 */

const getKeyPrefix = ({eventId, revision}) => `${KEY_PREFIX}${eventId}:${revision}:`;
const isStateKey = key => key.startsWith(KEY_PREFIX) && key.endsWith(STATE_KEY_SUFFIX);
const getChunkKey = (copy, chunkIndex) => `${getKeyPrefix(copy)}${chunkIndex}`;
const getStateKey = copy => `${getKeyPrefix(copy)}state`;

/** Also bounds a chunk's text, since Android cannot read an entry of more than 2 MB. */
function splitIntoChunks(attendees) {
  const isSmall =
    attendees.length <= MAX_CHUNK_ATTENDEE_COUNT &&
    JSON.stringify(attendees).length <= MAX_CHUNK_CHARACTERS;
  if (isSmall || attendees.length === 1) {
    return [attendees];
  }
  const middle = Math.ceil(attendees.length / 2);
  return [attendees.slice(0, middle), attendees.slice(middle)].flatMap(splitIntoChunks);
}

export function createEmptyCopy({eventId, revision}, erasure) {
  return {eventId, revision, erasure, chunkCount: 0, attendeeCount: 0};
}

export const isCompleteCopy = copy => copy.nextCursor === null;

/** @returns {Promise<AttendeeCopy[]>} */
export async function readCopies(storage) {
  return Object.values(await storage.readEntries(isStateKey));
}

export async function readChunk(storage, copy, chunkIndex) {
  const key = getChunkKey(copy, chunkIndex);
  return (await storage.readKeys([key]))[key];
}

/** Stores a page with its cursor in one write, and returns the extended copy. */
export async function appendPage(storage, copy, {attendees, nextCursor}) {
  const chunks = splitIntoChunks(attendees);
  const extendedCopy = {
    ...copy,
    chunkCount: copy.chunkCount + chunks.length,
    attendeeCount: copy.attendeeCount + attendees.length,
    nextCursor,
  };
  const chunkEntries = chunks.map((chunk, index) => [
    getChunkKey(copy, copy.chunkCount + index),
    chunk,
  ]);
  await storage.writeEntries({
    ...Object.fromEntries(chunkEntries),
    [getStateKey(copy)]: extendedCopy,
  });
  return extendedCopy;
}

/** Rewrites the chunks that hold one of `erasedIds`, and then records `erasure` as applied. */
export async function eraseFromCopy(storage, copy, {erasedIds, erasure}) {
  const idSet = new Set(erasedIds);
  for (let chunkIndex = 0; chunkIndex < copy.chunkCount; chunkIndex += 1) {
    const attendees = await readChunk(storage, copy, chunkIndex);
    const remainingAttendees = attendees.filter(({id}) => !idSet.has(id));
    if (remainingAttendees.length < attendees.length) {
      await storage.writeEntries({[getChunkKey(copy, chunkIndex)]: remainingAttendees});
    }
  }
  await storage.writeEntries({[getStateKey(copy)]: {...copy, erasure}});
}

/** Deletes the states first, so that an interruption leaves no copy that lacks chunks. */
export async function deleteOtherCopies(storage, retainedCopies) {
  const prefixes = retainedCopies.map(getKeyPrefix);
  const keys = (await storage.listKeys()).filter(
    key => key.startsWith(KEY_PREFIX) && !prefixes.some(prefix => key.startsWith(prefix)),
  );
  if (keys.length > 0) {
    await storage.removeEntries([
      ...keys.filter(isStateKey),
      ...keys.filter(key => !isStateKey(key)),
    ]);
  }
}
