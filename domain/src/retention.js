const DAYS_PER_YEAR = 365;

/** The values of a team's `retentionDays`, besides null, which erases nothing. */
export const RETENTION_PERIODS = Object.freeze([90, 180, 365, 730, 1095, 1825]);

/** The least time between a notice to the admins and the erasure that it announces. */
export const RETENTION_NOTICE_DAYS = 14;

/** @returns {{unit: 'days' | 'years', count: number}} */
export function describeRetentionPeriod(retentionDays) {
  return retentionDays % DAYS_PER_YEAR === 0
    ? {unit: 'years', count: retentionDays / DAYS_PER_YEAR}
    : {unit: 'days', count: retentionDays};
}
