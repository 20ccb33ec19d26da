import {selectPreference} from './state/teamSelectors';

const OFFSET_PREFERENCE = 'clockOffsetMs';
// The `Date` header is rounded down to a second.
const DATE_RESOLUTION_MS = 1000;
// A smaller error is not worth a storage write.
const TOLERANCE_MS = 2000;

function selectClockOffset(state) {
  return selectPreference(state, OFFSET_PREFERENCE) ?? 0;
}

/** Returns the current time by the server's clock, or by the device's until the offset is known. */
export function getServerTime(state) {
  return new Date(Date.now() + selectClockOffset(state)).toISOString();
}

/**
 * The server wrote `serverTime` between the device times `sentAt` and `receivedAt`, which bounds
 * the offset. An offset within these bounds stays, so a slow response does not spoil it.
 */
export function estimateClockOffset(currentOffset, {serverTime, sentAt, receivedAt}) {
  const minOffset = serverTime - receivedAt;
  const maxOffset = serverTime + DATE_RESOLUTION_MS - sentAt;
  const isPossible = offset =>
    offset >= minOffset - TOLERANCE_MS && offset <= maxOffset + TOLERANCE_MS;
  return [currentOffset, 0].find(isPossible) ?? Math.round((minOffset + maxOffset) / 2);
}

/** Stores the offset that a response's `timing` shows, so that it also applies offline. */
export function updateClockOffset({store, savePreference}, timing) {
  const currentOffset = selectClockOffset(store.getState());
  const offset = estimateClockOffset(currentOffset, timing);
  if (offset !== currentOffset) {
    // After a failed write, the next response tries again.
    savePreference(OFFSET_PREFERENCE, offset).catch(() => {});
  }
}
