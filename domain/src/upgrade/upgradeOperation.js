/**
 * Converts an unsent operation of format version 1 to version 2. The result keeps the operation's
 * id, because the server may have applied it already.
 *
 * @param {import('./upgradeTeamSnapshot.js').UpgradeContext & {memberId: string}} _context
 *   `memberId` is the operation's author
 */
export function upgradeOperation(version1Operation, _context) {
  if (version1Operation.op === 'conflict.resolve') {
    const {noteId: earlierValueId, resolution} = version1Operation.payload;
    return {
      ...version1Operation,
      op: 'earlierValue.resolve',
      payload: {earlierValueId, resolution},
    };
  }
  return version1Operation;
}
