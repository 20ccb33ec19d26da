import {Op} from 'sequelize';
import {EmailConfirmation, PasswordReset, Session} from '../models/index.js';
import {sendEmailConfirmationCode} from '../services/emailConfirmation.js';
import {removeSenderFromMails} from '../services/mail/senderRemoval.js';
import {sendPasswordResetCode} from '../services/passwordReset.js';

async function deleteExpiredCredentials() {
  const where = {expiresAt: {[Op.lt]: new Date()}};
  await Session.destroy({where});
  await PasswordReset.destroy({where});
  await EmailConfirmation.destroy({where});
}

export const concurrency = 2;
export const taskList = {
  sendPasswordResetCode,
  sendEmailConfirmationCode,
  removeSenderFromMails,
  deleteExpiredCredentials,
};
export const cronItems = [{task: 'deleteExpiredCredentials', match: '17 * * * *'}];
