/** Returns what the snapshot's `erasure` adds to the `appliedErasure`. Either can be null. */
export function compareErasures(erasure, appliedErasure) {
  const appliedIds = new Set(appliedErasure?.attendeeIds);
  return {
    newIds: (erasure?.attendeeIds ?? []).filter(id => !appliedIds.has(id)),
    hasNewRange: (erasure?.receivedUntil ?? '') > (appliedErasure?.receivedUntil ?? ''),
  };
}
