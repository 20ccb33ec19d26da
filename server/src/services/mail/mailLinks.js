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

export async function createLink(teamId, purpose, claims, options) {
  const token = jwt.sign(claims, await getSigningKey(teamId, purpose), {
    algorithm: 'HS256',
    noTimestamp: true,
    ...options,
  });
  return `${config.publicUrl}/api/v1/mail/${purpose}/${teamId}.${token}`;
}

export function createDocumentLink(teamId, mediaId, language) {
  return createLink(
    teamId,
    'documents',
    {mediaId, language},
    {expiresIn: `${LIMITS.documentLinkDays}d`},
  );
}

export function createOptInLink(teamId, {leadId, mailId, addressHash}, language) {
  const options = {expiresIn: `${LIMITS.optInLinkDays}d`};
  return createLink(teamId, 'opt-in', {leadId, mailId, addressHash, language}, options);
}

export function createOptOutLink(teamId, addressHash, language) {
  return createLink(teamId, 'opt-out', {addressHash, language});
}

/**
 * Resolves to `{team, claims, language}`, where `claims` is null for an expired link, or to null for
 * a link that this server did not issue or whose team is deleted.
 * @param {string} purpose the path segment after `/mail/`
 */
export async function verifyLinkToken(purpose, linkToken) {
  const [teamId, ...tokenParts] = linkToken.split('.');
  const team = isUuid(teamId) ? await Team.findByPk(teamId) : null;
  if (!team) {
    return null;
  }
  const key = await getSigningKey(teamId, purpose);
  const token = tokenParts.join('.');
  try {
    const claims = jwt.verify(token, key, {algorithms: ['HS256']});
    return {team, claims, language: claims.language};
  } catch (error) {
    // The signature is checked before the expiry.
    return error instanceof jwt.TokenExpiredError
      ? {team, claims: null, language: jwt.decode(token).language}
      : null;
  }
}
