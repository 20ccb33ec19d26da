import {HttpRequestError} from '../api/HttpRequestError';
import {isDue, recordFailedAttempt, INITIAL_RETRY_STATE} from './retryPolicy';

const createError = (code, status) => new HttpRequestError(code, code, {status});

function recordAttempts(error, count) {
  return Array.from({length: count}).reduce(
    item => recordFailedAttempt({...item, nextAt: Date.now()}, error),
    INITIAL_RETRY_STATE,
  );
}

beforeAll(() => jest.useFakeTimers({now: 0}));

test.each([
  [1, 5_000],
  [2, 30_000],
  [3, 120_000],
  [4, 600_000],
  [9, 600_000],
])('waits after failure %i for %i ms', (count, delayMs) => {
  expect(recordAttempts(createError('INTERNAL_ERROR', 500), count)).toMatchObject({
    status: 'queued',
    nextAt: delayMs,
  });
});

test('marks an item as failed after 10 failures', () => {
  expect(recordAttempts(createError('INTERNAL_ERROR', 500), 10).status).toBe('failed');
});

test('keeps the count and the schedule after a server error during the backoff', () => {
  const error = createError('INTERNAL_ERROR', 500);
  const item = recordAttempts(error, 2);
  expect(recordFailedAttempt({...item, isBackoffSkipped: true}, error)).toEqual(item);
});

test('marks an item as failed after a refusal during the backoff', () => {
  const item = recordAttempts(createError('INTERNAL_ERROR', 500), 2);
  expect(recordFailedAttempt(item, createError('FORBIDDEN', 403)).status).toBe('failed');
});

test.each([
  [400, 'failed'],
  [403, 'failed'],
  [401, 'queued'],
  [408, 'queued'],
  [429, 'queued'],
])('leaves an item that got status %i as %s', (status, expected) => {
  expect(recordAttempts(createError('ANY', status), 1).status).toBe(expected);
});

test.each(['NETWORK_UNREACHABLE', 'TIMEOUT'])('never fails an item because of %s', code => {
  expect(recordAttempts(createError(code), 50).status).toBe('queued');
});

test('backs off after a timeout', () => {
  expect(recordAttempts(createError('TIMEOUT'), 1).nextAt).toBe(5_000);
});

test('retries an item that was delayed before the clock was set back a day', () => {
  expect(isDue({...INITIAL_RETRY_STATE, nextAt: 24 * 60 * 60 * 1000})).toBe(true);
});

test('waits for the longest backoff delay', () => {
  expect(isDue(recordAttempts(createError('INTERNAL_ERROR', 500), 9))).toBe(false);
});

test.each(['STORAGE_FULL', 'DISK_FULL'])('uses up no retry on %s', code => {
  expect(recordAttempts(createError(code, 507), 20)).toMatchObject({
    status: 'queued',
    failureCount: 0,
  });
});
