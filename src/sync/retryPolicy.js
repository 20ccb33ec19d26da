const BACKOFF_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const MAX_FAILURE_COUNT = 10;
const INSUFFICIENT_STORAGE_STATUS = 507;
const UNCOUNTED_CODES = ['NETWORK_UNREACHABLE', 'SERVER_UNAVAILABLE'];

/** The retry state of an outbox item or upload that has not been tried yet. */
export const INITIAL_RETRY_STATE = Object.freeze({
  status: 'queued',
  tries: 0,
  failureCount: 0,
  nextAt: 0,
  errorCode: null,
  errorField: null,
});

export function markFailed(item, {code, field}) {
  return {...item, status: 'failed', errorCode: code, errorField: field ?? null};
}

function isInBackoff(item) {
  const delayMs = item.nextAt - Date.now();
  // A delay beyond the longest backoff means that the clock has been set back.
  return delayMs > 0 && delayMs <= BACKOFF_DELAYS_MS.at(-1);
}

/**
 * Returns `item` after a request for it failed. Only a response from the API counts as a failure:
 * without a network or a matching server the item stays unchanged, and a timeout or a full storage
 * only delays it. A server error during the backoff changes neither the count nor the schedule.
 */
export function recordFailedAttempt(item, error) {
  if (UNCOUNTED_CODES.includes(error.code) || error.status === 401 || error.isFormatMismatch) {
    return item;
  }
  if (isInBackoff(item) && !error.isRefusal && !error.isUnreachable) {
    return {...item, isBackoffSkipped: false, errorCode: error.code};
  }
  const isFailure = !error.isUnreachable && error.status !== INSUFFICIENT_STORAGE_STATUS;
  const failureCount = item.failureCount + (isFailure ? 1 : 0);
  if (error.isRefusal || failureCount >= MAX_FAILURE_COUNT) {
    return markFailed({...item, failureCount}, error);
  }
  const delayMs = BACKOFF_DELAYS_MS[Math.min(item.tries, BACKOFF_DELAYS_MS.length - 1)];
  return {
    ...item,
    tries: item.tries + 1,
    failureCount,
    nextAt: Date.now() + delayMs,
    isBackoffSkipped: false,
    errorCode: error.code,
  };
}

export function isDue(item) {
  return item.status === 'queued' && (item.isBackoffSkipped || !isInBackoff(item));
}
