import {RETENTION_NOTICE_DAYS} from '@fairjot/domain';

const DAY_MS = 24 * 60 * 60 * 1000;

export function shiftByDays(time, dayCount) {
  return new Date(time.getTime() + dayCount * DAY_MS);
}

/** Returns the latest time of receipt whose period ends within the notice time from now. */
export function getNoticeCutoffTime(retentionDays) {
  return shiftByDays(new Date(), RETENTION_NOTICE_DAYS - retentionDays);
}

/** Returns when a record is erased that a notice of `noticeSentAt` covers. */
export function getErasureTime({receivedAt, retentionDays, noticeSentAt}) {
  const periodEnd = shiftByDays(receivedAt, retentionDays);
  return new Date(Math.max(periodEnd, shiftByDays(noticeSentAt, RETENTION_NOTICE_DAYS)));
}
