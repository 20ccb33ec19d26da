function compareNewestFirst(first, second) {
  if (first.createdAt === second.createdAt) {
    return first.id < second.id ? 1 : -1;
  }
  return first.createdAt < second.createdAt ? 1 : -1;
}

/**
 * Returns `sortedLeads`, which are newest first, with the leads of the map `changedLeadsById` added
 * or replaced, and without those that became tombstones. It sorts only the changed leads, because
 * Hermes sorts an almost sorted array no faster than any other.
 */
export function replaceSortedLeads(sortedLeads, changedLeadsById) {
  if (changedLeadsById.size === 0) {
    return sortedLeads;
  }
  const unchangedLeads = sortedLeads.filter(lead => !changedLeadsById.has(lead.id));
  const newLeads = [...changedLeadsById.values()].filter(lead => !lead.erased);
  const mergedLeads = [];
  let index = 0;
  for (const lead of newLeads.sort(compareNewestFirst)) {
    while (index < unchangedLeads.length && compareNewestFirst(unchangedLeads[index], lead) < 0) {
      mergedLeads.push(unchangedLeads[index]);
      index += 1;
    }
    mergedLeads.push(lead);
  }
  return mergedLeads.concat(unchangedLeads.slice(index));
}
