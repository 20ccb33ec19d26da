import {HttpError} from '../errors/HttpError.js';
import {Member} from '../models/index.js';
import {verifyPassword} from './passwords.js';
import {limiters, limitFailures} from './rateLimits.js';
import {createMemberRemovedError, createSession} from './sessions.js';

async function getMemberByCredentials(email, password) {
  // An address has at most one active member, and may have removed ones.
  const member = await Member.findOne({
    where: {email},
    order: [
      ['active', 'DESC'],
      ['joinedAt', 'DESC'],
    ],
  });
  if (!(await verifyPassword(password, member?.passwordHash))) {
    throw new HttpError(401, 'INVALID_CREDENTIALS', 'email or password is incorrect');
  }
  return member;
}

export async function logIn({email, password, ipAddress}) {
  const member = await limitFailures(limiters.loginsByEmailAndIp, `${email} ${ipAddress}`, () =>
    limitFailures(limiters.loginsByEmail, email, () => getMemberByCredentials(email, password)),
  );
  if (!member.active) {
    throw createMemberRemovedError();
  }
  return createSession(member.id);
}
