import {createLead} from '../lead.js';

/**
 * Converts a lead or tombstone of format version 1 to a whole one of version 2. A property that
 * version 1 lacks gets its empty value.
 *
 * @param {import('./upgradeTeamSnapshot.js').UpgradeContext} _context
 */
export function upgradeLead(version1Lead, _context) {
  return version1Lead.erased ? version1Lead : {...createLead(version1Lead), ...version1Lead};
}
