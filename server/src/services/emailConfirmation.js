// A new address replaces the old one only with the code that was mailed to it, so a typing error
// cannot lock a member out.
import {Op} from 'sequelize';
import {HttpError} from '../errors/HttpError.js';
import {EmailConfirmation, Member} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {
  confirmPassword,
  createEmailTakenError,
  findAccountMember,
  throwOnEmailConflict,
} from './credentials.js';
import {releaseWaitingMails} from './mail/mailQueue.js';
import {
  enqueueCodeJob,
  generateCode,
  getCodeExpiry,
  hashCode,
  sendCodeMail,
} from './mailedCodes.js';
import {getMember} from './members.js';
import {countAttempt, limiters, limitFailures} from './rateLimits.js';

const purpose = 'email-confirmation';

async function assertEmailAvailable(member, email) {
  if (email !== member.email && (await findAccountMember(email))) {
    throw createEmailTakenError();
  }
}

/** Mails a code to `email`. An address other than the member's own needs the `password`. */
export async function requestEmailConfirmation({id, teamId}, {email, password = '', language}) {
  const member = await getMember({id});
  if (email !== member.email) {
    await confirmPassword(member, 'password', [password]);
  }
  await assertEmailAvailable(member, email);
  await countAttempt(limiters.confirmationMailsByMember, id);
  await countAttempt(limiters.confirmationMailsByRecipient, email);
  await countAttempt(limiters.confirmationMailsByTeam, teamId);
  await EmailConfirmation.upsert({memberId: id, email, codeHash: null, expiresAt: getCodeExpiry()});
  await enqueueCodeJob('sendEmailConfirmationCode', {memberId: id, language});
}

export async function sendEmailConfirmationCode({memberId, language}) {
  const confirmation = await EmailConfirmation.findByPk(memberId);
  if (!confirmation) {
    return;
  }
  const {email} = confirmation;
  const code = generateCode();
  const codeHash = hashCode({purpose, email, code});
  await confirmation.update({codeHash, expiresAt: getCodeExpiry()});
  await sendCodeMail({purpose, email, code, language});
}

/** The code stays valid until it expires, so a device can repeat a request after a lost response. */
async function getEmailByCode(memberId, code) {
  const confirmation = await EmailConfirmation.findOne({
    where: {memberId, expiresAt: {[Op.gt]: new Date()}},
  });
  if (confirmation?.codeHash !== hashCode({purpose, email: confirmation?.email, code})) {
    throw new HttpError(400, 'CONFIRMATION_CODE_INVALID', 'code is incorrect or expired', {
      field: 'code',
    });
  }
  return confirmation.email;
}

/** Makes `email` the confirmed address of the member's account. Call it inside `changeTeam`. */
export async function markEmailConfirmed(member, email, transaction) {
  await Member.update(
    {email, isEmailConfirmed: true},
    {where: {email: member.email}, transaction},
  ).catch(throwOnEmailConflict);
}

export async function confirmEmail({id, teamId}, code) {
  const email = await limitFailures(limiters.confirmationCodesByMember, id, () =>
    getEmailByCode(id, code),
  );
  const member = await getMember({id});
  await assertEmailAvailable(member, email);
  await changeTeam(teamId, ({transaction}) => markEmailConfirmed(member, email, transaction));
  await releaseWaitingMails({teamId});
}
