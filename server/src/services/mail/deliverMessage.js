import {logger} from '../../config/logger.js';
import {describeSmtpError, mailTransport} from '../mailTransport.js';
import {ATTEMPT_TIMEOUT_MS} from './mailQueue.js';

/** SMTP has certainly not accepted the mail, and may do so later. */
export const TEMPORARY_FAILURE = 'MAIL_SERVER_UNAVAILABLE';

const PERMANENT_FAILURES_BY_COMMAND = {
  'MAIL FROM': 'MAIL_REFUSED',
  'RCPT TO': 'RECIPIENT_REFUSED',
  DATA: 'MAIL_REFUSED',
};

// nodemailer reports a lost connection alike at every stage. It starts to read the message's
// stream when the server has accepted the DATA command, which tells the stages apart.
mailTransport.use('stream', ({data, message}, done) => {
  if (data.onDataStart) {
    message.processFunc(stream => stream.once('resume', data.onDataStart));
  }
  done();
});

function getFailureCode({responseCode, command}, hasDataStarted) {
  const isRefusal = responseCode >= 400 && command in PERMANENT_FAILURES_BY_COMMAND;
  if (isRefusal) {
    return responseCode >= 500 ? PERMANENT_FAILURES_BY_COMMAND[command] : TEMPORARY_FAILURE;
  }
  return hasDataStarted ? 'DELIVERY_UNCERTAIN' : TEMPORARY_FAILURE;
}

/** Hands a nodemailer message to SMTP. Resolves to `{providerId}` or to `{error}`, a code. */
export async function deliverMessage(message) {
  let hasDataStarted = false;
  try {
    const {messageId} = await mailTransport.sendMail({
      ...message,
      signal: AbortSignal.timeout(ATTEMPT_TIMEOUT_MS),
      onDataStart: () => {
        hasDataStarted = true;
      },
    });
    return {providerId: messageId};
  } catch (error) {
    const details = {command: error.command, reason: describeSmtpError(error)};
    logger.warn({...details, messageId: message.messageId}, 'SMTP attempt failed');
    return {error: getFailureCode(error, hasDataStarted)};
  }
}
