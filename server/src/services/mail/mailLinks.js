// Links are signed with the team's data key, so that replacing TOKEN_SECRET leaves them valid.
import {createSecretKey} from 'node:crypto';
import {isUuid, LIMITS} from '@fairjot/domain';
import jwt from 'jsonwebtoken';
import {config} from '../../config/index.js';
import {Team} from '../../models/index.js';
import {deriveKey} from '../encryption.js';
import {getTeamKey} from '../teamKeys.js';

async function getSigningKey(teamId, purpose) {
  return createSecretKey(deriveKey(await getTeamKey(teamId), `mail-link-${purpose}`));
}

async function createLink(teamId, purpose, claims, options) {
  const token = jwt.sign(claims, await getSigningKey(teamId, purpose), {
    algorithm: 'HS256',
    noTimestamp: true,
    ...options,
  });
  return `${config.publicUrl}/api/v1/mail/${purpose}/${teamId}.${token}`;
}

export function createDocumentLink(teamId, mediaId) {
  return createLink(teamId, 'documents', {mediaId}, {expiresIn: `${LIMITS.documentLinkDays}d`});
}

export function createOptOutLink(teamId, addressHash) {
  return createLink(teamId, 'opt-out', {addressHash});
}

/**
 * Resolves to `{team, claims}`, where `claims` is null for an expired link, or to null for a link
 * that this server did not issue or whose team is deleted.
 * @param {'documents' | 'opt-out'} purpose
 */
export async function verifyLinkToken(purpose, linkToken) {
  const [teamId, ...tokenParts] = linkToken.split('.');
  const team = isUuid(teamId) ? await Team.findByPk(teamId) : null;
  if (!team) {
    return null;
  }
  const key = await getSigningKey(teamId, purpose);
  try {
    return {team, claims: jwt.verify(tokenParts.join('.'), key, {algorithms: ['HS256']})};
  } catch (error) {
    return error instanceof jwt.TokenExpiredError ? {team, claims: null} : null;
  }
}
