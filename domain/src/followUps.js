export function hasFollowUp(lead) {
  return Boolean(lead.nextStep || lead.assigneeId || lead.dueDate);
}

/**
 * @param {string} today the current day as `YYYY-MM-DD`
 * @returns {'none' | 'open' | 'overdue' | 'done'}
 */
export function getFollowUpStatus(lead, today) {
  if (!hasFollowUp(lead)) {
    return 'none';
  }
  if (lead.isFollowUpDone) {
    return 'done';
  }
  return lead.dueDate !== null && lead.dueDate < today ? 'overdue' : 'open';
}

/** Returns the assigned member, or null when nobody is assigned or the member has left. */
export function findAssignee(lead, members) {
  return members.find(member => member.id === lead.assigneeId && member.active) ?? null;
}
