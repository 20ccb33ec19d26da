import {Member, Team} from '../../models/index.js';
import {getProvenMemberId} from '../tokens.js';

/**
 * Returns the id that the account had in a team whose backup lacks it, or undefined. With that id
 * the member's leads and the data on their devices are theirs again.
 *
 * @param {string[]} expiredTokens access tokens of the device's expired sessions
 */
export async function findLostMemberId({teamId, email, expiredTokens}, transaction) {
  const memberId = expiredTokens
    .map(token => getProvenMemberId(token, {teamId, email}))
    .find(Boolean);
  if (!memberId || (await Member.findByPk(memberId, {transaction}))) {
    return undefined;
  }
  const {restoreId} = await Team.findByPk(teamId, {transaction});
  return restoreId ? memberId : undefined;
}
