import {randomInt} from 'node:crypto';
import {MAILED_CODE_LENGTH} from '@fairjot/domain';
import {config} from '../config/index.js';
import {enqueueJob} from './jobQueue.js';
import {describeSmtpError, mailTransport} from './mailTransport.js';
import {computeHmac} from './tokens.js';

const CODE_LIFETIME_MINUTES = 30;
const MAX_SEND_ATTEMPTS = 6;

// The texts hold nothing that a user typed, so they cannot carry a message to a stranger.
const SUBJECTS = {en: 'Your Fairjot code', de: 'Ihr Fairjot-Code'};
const TEXTS_BY_PURPOSE = {
  'password-reset': {
    en: code =>
      `Enter this code in Fairjot to choose a new password:\n\n${code}\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email. Your password stays the same.\n`,
    de: code =>
      `Geben Sie diesen Code in Fairjot ein, um ein neues Passwort festzulegen:\n\n${code}\n\nEr ist ${CODE_LIFETIME_MINUTES} Minuten gültig. Falls Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren. Ihr Passwort bleibt unverändert.\n`,
  },
  'email-confirmation': {
    en: code =>
      `Enter this code in Fairjot to confirm your email address:\n\n${code}\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.\n`,
    de: code =>
      `Geben Sie diesen Code in Fairjot ein, um Ihre E-Mail-Adresse zu bestätigen:\n\n${code}\n\nEr ist ${CODE_LIFETIME_MINUTES} Minuten gültig. Falls Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.\n`,
  },
};

/** The job generates the code, so that no job payload holds it. It replaces a waiting job. */
export function enqueueCodeJob(jobName, {memberId, language}) {
  const options = {jobKey: `${jobName}:${memberId}`, maxAttempts: MAX_SEND_ATTEMPTS};
  return enqueueJob(jobName, {memberId, language}, options);
}

export function generateCode() {
  return String(randomInt(10 ** MAILED_CODE_LENGTH)).padStart(MAILED_CODE_LENGTH, '0');
}

export function getCodeExpiry() {
  return new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000);
}

export function hashCode({purpose, email, code}) {
  return computeHmac(purpose, `${email} ${code.replace(/\D/g, '')}`);
}

export async function sendCodeMail({purpose, email, code, language}) {
  try {
    await mailTransport.sendMail({
      from: {name: 'Fairjot', address: config.mailFrom},
      to: {address: email},
      subject: SUBJECTS[language],
      text: TEXTS_BY_PURPOSE[purpose][language](code),
    });
  } catch (error) {
    // The queue stores and logs this message, and an SMTP reply usually quotes the recipient.
    throw new Error(`SMTP failed with code ${describeSmtpError(error)}`, {cause: error});
  }
}
