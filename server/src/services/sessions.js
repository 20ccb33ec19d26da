import {Op} from 'sequelize';
import {sequelize} from '../config/database.js';
import {HttpError} from '../errors/HttpError.js';
import {Member, Session, Team} from '../models/index.js';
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

const MESSAGES_BY_END_REASON = {
  SESSION_EXPIRED: 'The session has ended',
  MEMBER_REMOVED: 'The member no longer belongs to the team',
  ACCOUNT_DELETED: 'The account is deleted',
};

function createSessionEndError(endReason) {
  return new HttpError(401, endReason, MESSAGES_BY_END_REASON[endReason]);
}

function getSessionExpiry() {
  return new Date(Date.now() + SESSION_IDLE_LIFETIME_MS);
}

async function createTokenResponse({id: sessionId, memberId}, refreshToken, transaction) {
  const {teamId, email} = await Member.findByPk(memberId, {raw: true, transaction});
  const {restoreId} = await Team.findByPk(teamId, {raw: true, transaction});
  const accessToken = signAccessToken({memberId, sessionId, teamId, email});
  return {accessToken, refreshToken, memberId, ...(restoreId && {restoreId})};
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
  return createTokenResponse(session, refreshToken, transaction);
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
    if (session?.endReason) {
      throw createSessionEndError(session.endReason);
    }
    // A removed member's session loses its member when the team is deleted.
    if (!session?.memberId || session.expiresAt < new Date()) {
      throw createSessionEndError('SESSION_EXPIRED');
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
    return createTokenResponse(session, nextRefreshToken, transaction);
  });
}

const querySessionMember = prepareQuery(
  'sessionMember',
  `SELECT members.id, members.team_id AS "teamId", members.role, members.active,
          sessions.id AS "sessionId", teams.revision AS "teamRevision"
   FROM members
   JOIN teams ON teams.id = members.team_id
   JOIN sessions ON sessions.member_id = members.id
   WHERE members.id = $1 AND sessions.id = $2 AND sessions.end_reason IS NULL`,
);

/** An unknown session can belong to a member whom a restored backup lacks, so it is no removal. */
async function getEndReason({sessionId}) {
  const session = await Session.findByPk(sessionId);
  return session?.endReason ?? (session?.memberId === null ? 'MEMBER_REMOVED' : 'SESSION_EXPIRED');
}

async function getSessionMember(claims) {
  const [member] = await querySessionMember(claims.memberId, claims.sessionId);
  if (!member) {
    throw createSessionEndError(await getEndReason(claims));
  }
  return member;
}

function requireActiveMember(member) {
  if (!member.active) {
    throw createSessionEndError('MEMBER_REMOVED');
  }
  return member;
}

/** Also accepts the session that a removed member started after the removal. */
export async function authenticateAccount(accessToken) {
  return getSessionMember(verifyAccessToken(accessToken));
}

/** Reads membership, role and session on every call, so that a change applies at once. */
export async function authenticateAccessToken(accessToken) {
  return requireActiveMember(await authenticateAccount(accessToken));
}

/** Repeats that check during a long request, whose access token may have expired meanwhile. */
export async function reloadSessionMember({id: memberId, sessionId}) {
  return requireActiveMember(await getSessionMember({memberId, sessionId}));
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
    where: {memberId, endReason: null, ...(exceptSessionId && {id: {[Op.ne]: exceptSessionId}})},
    transaction,
  });
  await disconnectMember(memberId, {exceptSessionId, transaction});
}

/**
 * Keeps the sessions with their `endReason`, so that the member's devices learn what to delete.
 * @param {'MEMBER_REMOVED' | 'ACCOUNT_DELETED'} endReason
 */
export async function revokeMemberSessions(memberId, endReason, {transaction}) {
  await Session.update({endReason}, {where: {memberId}, transaction});
  await disconnectMember(memberId, {transaction});
}
