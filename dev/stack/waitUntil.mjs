import {setTimeout as delay} from 'node:timers/promises';

// A mail that a killed worker was sending is the slowest to recover, after up to 4 minutes.
const TIMEOUT_MS = 6 * 60_000;

/** Resolves to the first truthy result of `getResult`. */
export async function waitUntil(description, getResult, pollIntervalMs = 50) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await delay(pollIntervalMs);
  }
  throw new Error(`Timeout of ${TIMEOUT_MS} ms while waiting until ${description}`);
}
