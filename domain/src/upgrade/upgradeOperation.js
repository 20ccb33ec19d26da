import {upgradeAnswerPayload} from './upgradeAnswers.js';

/**
 * Converts an unsent operation of format version 1 to version 2. The result keeps the operation's
 * id, because the server may have applied it already.
 *
 * @param {import('./upgradeTeamSnapshot.js').UpgradeContext} context
 */
export function upgradeOperation(version1Operation, context) {
  const {op, payload} = version1Operation;
  if (op === 'answer.set') {
    return {...version1Operation, payload: upgradeAnswerPayload(payload, context.questions)};
  }
  if (op === 'conflict.resolve') {
    const {noteId: earlierValueId, resolution} = payload;
    return {
      ...version1Operation,
      op: 'earlierValue.resolve',
      payload: {earlierValueId, resolution},
    };
  }
  return version1Operation;
}
