import {onTestFinished, vi} from 'vitest';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Shifts `Date` by `durationMs` until the test ends. Timers and the database's clock are unaffected. */
export function advanceClock(durationMs) {
  vi.useFakeTimers({toFake: ['Date'], now: Date.now() + durationMs});
  onTestFinished(() => vi.useRealTimers());
}
