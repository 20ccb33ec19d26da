import {createHash, randomBytes} from 'node:crypto';
import {sequelize} from '../../config/database.js';
import {HttpError} from '../../errors/HttpError.js';
import {ApiToken, Member, Team} from '../../models/index.js';
import {countAttempt, limiters} from '../rateLimits.js';
import {assertQuotaAvailable} from '../teamQuotas.js';

// The prefix lets secret scanners and people recognize a token.
const SECRET_PREFIX = 'fjt_';
const SECRET_BYTE_COUNT = 32;

/** The secret is too long to be guessed, so a plain hash suffices and outlives TOKEN_SECRET. */
function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('base64url');
}

function describeToken({id, name, memberId, createdAt, lastUsedAt}) {
  return {id, name, memberId, createdAt, lastUsedAt: lastUsedAt ?? null};
}

export async function listApiTokens(teamId) {
  const tokens = await ApiToken.findAll({where: {teamId}, order: ['createdAt', 'id']});
  return tokens.map(describeToken);
}

export function createApiToken({id: memberId, teamId}, name) {
  return sequelize.transaction(async transaction => {
    // A change of role holds the same lock, so no token is created after its admin's were deleted.
    await Team.findByPk(teamId, {lock: transaction.LOCK.NO_KEY_UPDATE, transaction});
    if (!(await Member.findOne({where: {id: memberId, role: 'admin'}, transaction}))) {
      throw new HttpError(403, 'FORBIDDEN', `Member ${memberId} is no longer an admin`);
    }
    await assertQuotaAvailable(ApiToken, teamId, transaction);
    const secret = SECRET_PREFIX + randomBytes(SECRET_BYTE_COUNT).toString('hex');
    const attributes = {teamId, memberId, name, secretHash: hashSecret(secret)};
    return {token: describeToken(await ApiToken.create(attributes, {transaction})), secret};
  });
}

/** A repeated call changes nothing. */
export async function revokeApiToken(teamId, id) {
  await ApiToken.destroy({where: {teamId, id}});
}

/** Counts one request against the token's rate limit, and returns the id of its team. */
export async function authenticateApiToken(secret = '') {
  const token = await ApiToken.findOne({where: {secretHash: hashSecret(secret)}});
  if (!token) {
    const message = 'The API token is missing, unknown or revoked; an admin can create a new one';
    throw new HttpError(401, 'API_TOKEN_INVALID', message);
  }
  await countAttempt(limiters.feedRequestsByToken, token.id);
  await token.update({lastUsedAt: new Date()});
  return token.teamId;
}
