import {FOLLOW_UP_FIELDS} from '../followUps.js';
import {createLead, sortByCreation} from '../lead.js';
import {FOLLOW_UP_FIELD} from '../leadFields.js';
import {markUnreviewed} from '../recognition.js';
import {upgradeAnswers} from './upgradeAnswers.js';
import {upgradeEarlierValues} from './upgradeEarlierValues.js';

function upgradeNotes(notes) {
  return sortByCreation(notes.filter(note => note.kind === 'text').map(({kind, ...note}) => note));
}

/** The follow-up's last write is the latest one among its properties. */
function upgradeFieldWrites(fieldWrites) {
  return Object.fromEntries(
    Object.entries(fieldWrites)
      .sort(([, first], [, second]) => first.version - second.version)
      .map(([field, write]) => [FOLLOW_UP_FIELDS.includes(field) ? FOLLOW_UP_FIELD : field, write]),
  );
}

/** A review cleared `uncertainFields`, so any that remain were recognized after it. */
function upgradeReviewState(lead) {
  return lead.isReviewed && lead.uncertainFields.length === 0
    ? {...lead, recognizedFields: []}
    : markUnreviewed(lead);
}

/**
 * Converts a lead or tombstone of format version 1 to a whole one of version 2. A property that
 * version 1 lacks gets its empty value.
 *
 * @param {import('./upgradeTeamSnapshot.js').UpgradeContext} context
 */
export function upgradeLead(version1Lead, {questions}) {
  if (version1Lead.erased) {
    return version1Lead;
  }
  const lead = upgradeAnswers(version1Lead, questions);
  return upgradeReviewState({
    ...createLead(lead),
    ...lead,
    notes: upgradeNotes(lead.notes),
    earlierValues: upgradeEarlierValues(lead),
    fieldWrites: upgradeFieldWrites(lead.fieldWrites),
  });
}
