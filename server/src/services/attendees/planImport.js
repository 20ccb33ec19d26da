import {hash, randomUUID} from 'node:crypto';
import {
  ATTENDEE_FIELDS,
  createAttendeeIndex,
  hasCompatibleName,
  listAttendeesByBadge,
  listAttendeesByContact,
} from '@fairjot/domain';

function hashContent(attendee) {
  const values = ATTENDEE_FIELDS.map(field => attendee[field] ?? '');
  return hash('sha256', values.join('\t'), 'base64');
}

function containsValues(stored, attendee) {
  return Object.keys(attendee).every(field => stored[field] === attendee[field]);
}

/**
 * Yields functions from a row's attendee to the stored attendees that it may be, most certain
 * first. Each runs over all rows before the next, so that no row takes another row's better match.
 */
function* createMatchers(attendees) {
  const attendeesByContent = new Map(attendees.map(stored => [hashContent(stored), stored]));
  yield attendee => [attendeesByContent.get(hashContent(attendee))].filter(Boolean);

  const attendeeIndex = createAttendeeIndex(attendees);
  const listByBadge = attendee => listAttendeesByBadge(attendeeIndex, attendee);
  const listByContact = attendee => listAttendeesByContact(attendeeIndex, attendee);
  const keepUnchanged = listCandidates => attendee =>
    listCandidates(attendee).filter(stored => containsValues(stored, attendee));
  yield* [
    keepUnchanged(listByBadge),
    listByBadge,
    keepUnchanged(listByContact),
    // A second code is a second ticket, and each must still find its holder.
    attendee => listByContact(attendee).filter(stored => !stored.badgeCode || !attendee.badgeCode),
  ];
}

/** Pairs entries with stored attendees. Entries share one only if none of them changes it. */
function pairEntries(entries, storedAttendees) {
  const storedByEntry = new Map();
  const pairedIds = new Set();
  const changedIds = new Set();
  for (const listCandidates of createMatchers(storedAttendees)) {
    for (const entry of entries.filter(other => !storedByEntry.has(other))) {
      const candidates = listCandidates(entry.attendee).filter(({id}) => !changedIds.has(id));
      const unchanged = candidates.find(stored => containsValues(stored, entry.attendee));
      const unpaired = candidates.filter(({id}) => !pairedIds.has(id));
      const stored = unchanged ?? (unpaired.length === 1 ? unpaired[0] : null);
      if (stored) {
        storedByEntry.set(entry, stored);
        pairedIds.add(stored.id);
      }
      if (stored && !unchanged) {
        changedIds.add(stored.id);
      }
    }
    if (storedByEntry.size === entries.length) {
      break;
    }
  }
  return storedByEntry;
}

/** A corrected or new last name leaves the first name and the address as they were. */
function isSamePerson(attendee, stored) {
  const isUnchanged = field => field in attendee && attendee[field] === stored[field];
  return hasCompatibleName(attendee, stored) || ['firstName', 'email'].every(isUnchanged);
}

function planEntry({rowNumber, attendee}, stored) {
  if (!stored) {
    return {rowNumber, action: 'create', attendee: {id: randomUUID(), ...attendee}};
  }
  if (containsValues(stored, attendee)) {
    return {rowNumber, action: 'none', attendee: stored};
  }
  // A ticket that was passed on keeps nothing of its first holder.
  const baseValues = isSamePerson(attendee, stored) ? stored : {id: stored.id};
  return {rowNumber, action: 'update', attendee: {...baseValues, ...attendee}};
}

/**
 * Returns `{rowNumber, action, attendee}` for each entry of a file. `action` is `create`, `update`
 * or `none`, and `attendee` is the result. An empty cell clears no stored value.
 */
export function planImport(entries, storedAttendees) {
  const storedByEntry =
    storedAttendees.length > 0 ? pairEntries(entries, storedAttendees) : new Map();
  return entries.map(entry => planEntry(entry, storedByEntry.get(entry)));
}
