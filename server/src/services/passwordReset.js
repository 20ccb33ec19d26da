import {Op} from 'sequelize';
import {HttpError} from '../errors/HttpError.js';
import {Member, PasswordReset} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {findAccountMember, replacePassword} from './credentials.js';
import {markEmailConfirmed} from './emailConfirmation.js';
import {
  enqueueCodeJob,
  generateCode,
  getCodeExpiry,
  hashCode,
  sendCodeMail,
} from './mailedCodes.js';
import {hashPassword} from './passwords.js';
import {countAttempt, getClientNetwork, limiters, limitFailures} from './rateLimits.js';
import {createSession} from './sessions.js';

const purpose = 'password-reset';

/** A job sends the mail, so that the response does not reveal whether the account exists. */
export async function requestPasswordReset({email, language, ipAddress}) {
  await countAttempt(limiters.resetRequestsByEmail, email);
  // Anyone with an invite code can register strangers' addresses, and then mail codes to them.
  await countAttempt(limiters.resetRequestsByNetwork, getClientNetwork(ipAddress));
  const member = await findAccountMember(email);
  if (member) {
    await enqueueCodeJob('sendPasswordResetCode', {memberId: member.id, language});
  }
}

/** Replaces any earlier code. */
export async function sendPasswordResetCode({memberId, language}) {
  const member = await Member.findByPk(memberId);
  if (!member) {
    return;
  }
  const {email} = member;
  const code = generateCode();
  const codeHash = hashCode({purpose, email, code});
  await PasswordReset.upsert({memberId, codeHash, expiresAt: getCodeExpiry()});
  await sendCodeMail({purpose, email, code, language});
}

/** Deletes the code, so that it works once, and returns its member. */
async function redeemCode(email, code) {
  const member = await findAccountMember(email);
  const deletedCount = await PasswordReset.destroy({
    where: {
      memberId: member?.id ?? null,
      codeHash: hashCode({purpose, email, code}),
      expiresAt: {[Op.gt]: new Date()},
    },
  });
  if (deletedCount === 0) {
    throw new HttpError(400, 'RESET_CODE_INVALID', 'code is incorrect or expired', {field: 'code'});
  }
  return member;
}

export async function confirmPasswordReset({email, code, password}) {
  const member = await limitFailures(limiters.resetCodesByEmail, email, () =>
    redeemCode(email, code),
  );
  const passwordHash = await hashPassword(password);
  return changeTeam(member.teamId, async ({transaction}) => {
    await replacePassword(email, passwordHash, {transaction});
    await markEmailConfirmed(member, email, transaction);
    return {...(await createSession(member.id, {transaction})), isRemoved: !member.active};
  });
}
