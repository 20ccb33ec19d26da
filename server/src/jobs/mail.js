import {sendAssignmentMail} from '../services/followUps/assignmentMails.js';
import {enqueueMorningMails, sendMorningMail} from '../services/followUps/morningMails.js';
import {sendRecipientInvitation} from '../services/forwarding/recipients.js';
import {releaseWaitingMails} from '../services/mail/mailQueue.js';
import {recoverStaleMails} from '../services/mail/mailRecovery.js';
import {sendNextMail} from '../services/mail/sendMail.js';

// SMTP servers limit the connections per client, often to five or ten.
export const concurrency = 4;
export const taskList = {
  sendMail: sendNextMail,
  recoverStaleMails,
  releaseWaitingMails,
  sendRecipientInvitation,
  sendAssignmentMail,
  enqueueMorningMails,
  sendMorningMail,
};
export const cronItems = [
  {task: 'recoverStaleMails', match: '* * * * *', options: {priority: -1}},
  {task: 'releaseWaitingMails', match: '* * * * *', options: {priority: -1}},
  // Every UTC offset is a multiple of 15 minutes.
  {task: 'enqueueMorningMails', match: '*/15 * * * *'},
];
