import {compactLead, expandLead, isTimestamp, isUuid} from '@fairjot/domain';
import {assertField} from './fields.js';

// The range of the `version` columns.
const MAX_VERSION = 2 ** 31 - 1;

/**
 * Returns the whole form of a compact lead or tombstone that has passed the API's schema.
 * `recoverLead` checks each changed value.
 */
export function parseLeadCopy(compact, index) {
  const field = `leads.${index}`;
  assertField(
    compact.version >= 0 && compact.version <= MAX_VERSION,
    field,
    'has no valid version',
  );
  if (compact.erased) {
    const {mergedIntoId} = compact;
    assertField(mergedIntoId === null || isUuid(mergedIntoId), field, 'has no valid mergedIntoId');
    return compact;
  }
  const lead = expandLead(compact);
  assertField(isTimestamp(lead.createdAt), field, 'has no valid createdAt');
  // An index beyond `memberIds` expands to undefined.
  const memberIds = [lead.ownerId, ...compactLead(lead).memberIds];
  assertField(memberIds.every(isUuid), field, 'has an unknown member index');
  return lead;
}
