// An account is the set of members with one email address. They share one password, each belongs
// to a different team, and at most one is active.
import {HttpError} from '../errors/HttpError.js';
import {Member, PasswordReset} from '../models/index.js';
import {verifyPassword} from './passwords.js';
import {limiters, limitFailures} from './rateLimits.js';
import {endMemberSessions} from './sessions.js';

/** Returns the member that `email` signs in as: the active one, or else the most recent one. */
export function findAccountMember(email) {
  return Member.findOne({
    where: {email},
    order: [
      ['active', 'DESC'],
      ['joinedAt', 'DESC'],
    ],
  });
}

export function listAccountMembers(email, {transaction} = {}) {
  return Member.findAll({where: {email}, transaction});
}

/** Failures count against the current password hash, so a new password lifts every lock. */
function getFailureKey(email, member) {
  return `${email} ${member?.passwordHash}`;
}

/** Returns the account's member if `password` is correct, and otherwise throws `error`. */
export async function verifyCredentials({email, password, ipAddress}, error) {
  const member = await findAccountMember(email);
  const key = getFailureKey(email, member);
  await limitFailures(limiters.loginsByEmail, key, () =>
    limitFailures(limiters.loginsByEmailAndIp, `${key} ${ipAddress}`, async () => {
      if (!(await verifyPassword(password, member?.passwordHash))) {
        throw error;
      }
    }),
  );
  return member;
}

/** Throws WRONG_PASSWORD for `field` unless one of `passwords` is the signed-in member's. */
export function confirmPassword(member, field, passwords) {
  const key = getFailureKey(member.email, member);
  return limitFailures(limiters.passwordChecksByAccount, key, async () => {
    for (const password of passwords) {
      if (await verifyPassword(password, member.passwordHash)) {
        return;
      }
    }
    throw new HttpError(403, 'WRONG_PASSWORD', `${field} is incorrect`, {field});
  });
}

/** Also invalidates the account's reset codes and its sessions other than `exceptSessionId`. */
export async function replacePassword(email, passwordHash, {exceptSessionId, transaction}) {
  for (const member of await listAccountMembers(email, {transaction})) {
    await member.update({passwordHash}, {transaction});
    await PasswordReset.destroy({where: {memberId: member.id}, transaction});
    await endMemberSessions(member.id, {exceptSessionId, transaction});
  }
}

export function createEmailTakenError() {
  return new HttpError(409, 'EMAIL_TAKEN', 'email belongs to an existing account', {
    field: 'email',
  });
}

/** The unique indexes decide, so that two simultaneous requests cannot take one address. */
export function throwOnEmailConflict(error) {
  const isEmailConflict = ['members_active_email', 'members_email_team_id'].includes(
    error.original?.constraint,
  );
  throw isEmailConflict ? createEmailTakenError() : error;
}
