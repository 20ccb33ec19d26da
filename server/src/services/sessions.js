import {Op} from 'sequelize';
import {sequelize} from '../config/database.js';
import {HttpError} from '../errors/HttpError.js';
import {Member, Session} from '../models/index.js';
import {disconnectMember, disconnectSession} from './notifications.js';
import {prepareQuery} from './preparedQueries.js';
import {
  deriveNextRefreshToken,
  generateRefreshToken,
  hashRefreshToken,
  signAccessToken,
  verifyAccessToken,
} from './tokens.js';

const SESSION_IDLE_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

export function createMemberRemovedError() {
  return new HttpError(401, 'MEMBER_REMOVED', 'The member no longer belongs to the team');
}

function createSessionExpiredError() {
  return new HttpError(401, 'SESSION_EXPIRED', 'The session has ended');
}

function getSessionExpiry() {
  return new Date(Date.now() + SESSION_IDLE_LIFETIME_MS);
}

function createTokenResponse({id: sessionId, memberId}, refreshToken) {
  return {accessToken: signAccessToken({memberId, sessionId}), refreshToken, memberId};
}

function matchRefreshToken(refreshToken) {
  const hash = hashRefreshToken(refreshToken);
  return {[Op.or]: [{refreshTokenHash: hash}, {previousRefreshTokenHash: hash}]};
}

export async function createSession(memberId, {transaction} = {}) {
  const refreshToken = generateRefreshToken();
  const session = await Session.create(
    {memberId, refreshTokenHash: hashRefreshToken(refreshToken), expiresAt: getSessionExpiry()},
    {transaction},
  );
  return createTokenResponse(session, refreshToken);
}

/**
 * Rotates the refresh token. The previous token stays valid until its successor is used, because
 * the device may never have received the response.
 */
export function refreshSession(refreshToken) {
  return sequelize.transaction(async transaction => {
    const session = await Session.findOne({
      where: matchRefreshToken(refreshToken),
      lock: true,
      transaction,
    });
    if (!session) {
      throw createSessionExpiredError();
    }
    const member = await Member.findByPk(session.memberId, {transaction});
    if (!member?.active) {
      throw createMemberRemovedError();
    }
    if (session.expiresAt < new Date()) {
      throw createSessionExpiredError();
    }
    const nextRefreshToken = deriveNextRefreshToken(refreshToken);
    await session.update(
      {
        refreshTokenHash: hashRefreshToken(nextRefreshToken),
        previousRefreshTokenHash: hashRefreshToken(refreshToken),
        expiresAt: getSessionExpiry(),
      },
      {transaction},
    );
    return createTokenResponse(session, nextRefreshToken);
  });
}

const querySessionMember = prepareQuery(
  'sessionMember',
  `SELECT members.id, members.team_id AS "teamId", members.role,
          sessions.id AS "sessionId", teams.revision AS "teamRevision"
   FROM members
   JOIN teams ON teams.id = members.team_id
   LEFT JOIN sessions ON sessions.id = $2 AND sessions.member_id = members.id
   WHERE members.id = $1 AND members.active`,
);

/** Reads membership, role and session on every call, so that a change applies at once. */
export async function authenticateAccessToken(accessToken) {
  const {memberId, sessionId} = verifyAccessToken(accessToken);
  const [member] = await querySessionMember(memberId, sessionId);
  if (!member) {
    throw createMemberRemovedError();
  }
  if (!member.sessionId) {
    throw createSessionExpiredError();
  }
  return member;
}

export async function endSession(refreshToken) {
  const session = await Session.findOne({where: matchRefreshToken(refreshToken)});
  if (session) {
    await session.destroy();
    await disconnectSession(session.id);
  }
}

export async function endMemberSessions(memberId, {exceptSessionId, transaction}) {
  await Session.destroy({
    where: {memberId, ...(exceptSessionId && {id: {[Op.ne]: exceptSessionId}})},
    transaction,
  });
  await disconnectMember(memberId, {exceptSessionId, transaction});
}
