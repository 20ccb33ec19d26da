import {randomInt} from 'node:crypto';
import {RESET_CODE_LENGTH} from '@fairjot/domain';
import {Op} from 'sequelize';
import {sequelize} from '../config/database.js';
import {config} from '../config/index.js';
import {HttpError} from '../errors/HttpError.js';
import {Member, PasswordReset} from '../models/index.js';
import {enqueueJob} from './jobQueue.js';
import {mailTransport} from './mailTransport.js';
import {hashPassword} from './passwords.js';
import {countAttempt, limiters, limitFailures} from './rateLimits.js';
import {createSession, endMemberSessions} from './sessions.js';
import {computeHmac} from './tokens.js';

const CODE_LIFETIME_MINUTES = 30;
const MAX_SEND_ATTEMPTS = 6;

const MAIL_CONTENT = {
  en: code => ({
    subject: 'Your Fairjot code',
    text: `Enter this code in Fairjot to choose a new password:\n\n${code}\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email. Your password stays the same.\n`,
  }),
  de: code => ({
    subject: 'Ihr Fairjot-Code',
    text: `Geben Sie diesen Code in Fairjot ein, um ein neues Passwort festzulegen:\n\n${code}\n\nEr ist ${CODE_LIFETIME_MINUTES} Minuten gültig. Falls Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren. Ihr Passwort bleibt unverändert.\n`,
  }),
};

function hashCode(email, code) {
  return computeHmac('password-reset', `${email} ${code.replace(/\D/g, '')}`);
}

/** A job sends the mail, so that the response does not reveal whether the account exists. */
export async function requestPasswordReset({email, language}) {
  await countAttempt(limiters.resetRequestsByEmail, email);
  const member = await Member.findOne({where: {email, active: true}});
  if (member) {
    await enqueueJob(
      'sendPasswordResetCode',
      {memberId: member.id, language},
      {jobKey: `passwordReset:${member.id}`, maxAttempts: MAX_SEND_ATTEMPTS},
    );
  }
}

/** Generates the code here, so that no job payload holds it. It replaces any earlier code. */
export async function sendPasswordResetCode({memberId, language}) {
  const member = await Member.findOne({where: {id: memberId, active: true}});
  if (!member) {
    return;
  }
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  await PasswordReset.upsert({
    memberId,
    codeHash: hashCode(member.email, code),
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  });
  try {
    await mailTransport.sendMail({
      from: {name: 'Fairjot', address: config.mailFrom},
      to: {address: member.email},
      ...MAIL_CONTENT[language](code),
    });
  } catch (error) {
    // The queue stores and logs this message, and an SMTP reply usually quotes the recipient.
    throw new Error(`SMTP failed with code ${error.responseCode ?? error.code}`, {cause: error});
  }
}

/** Deletes the code, so that it works once, and returns its member. */
async function redeemCode(email, code) {
  const member = await Member.findOne({where: {email, active: true}});
  const deletedCount = await PasswordReset.destroy({
    where: {
      memberId: member?.id ?? null,
      codeHash: hashCode(email, code),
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
  return sequelize.transaction(async transaction => {
    await member.update({passwordHash}, {transaction});
    await endMemberSessions(member.id, {transaction});
    return createSession(member.id, {transaction});
  });
}
