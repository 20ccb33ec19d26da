import {recoverStaleMails} from '../services/mail/mailRecovery.js';
import {sendMail} from '../services/mail/sendMail.js';

// SMTP servers limit the connections per client, often to five or ten.
export const concurrency = 4;
export const taskList = {sendMail, recoverStaleMails};
export const cronItems = [{task: 'recoverStaleMails', match: '* * * * *'}];
