import {createLead} from './lead.js';
import {findUnresolvedMailFailure, listMisaddressedMails} from './mails.js';

const FAILED_MAIL = {status: 'failed'};

test.each([
  ['a failed mail', [{status: 'sent'}, FAILED_MAIL], FAILED_MAIL],
  ['a failed mail and a cancelled repetition', [FAILED_MAIL, {status: 'cancelled'}], FAILED_MAIL],
  ['a failed mail and its repetition', [FAILED_MAIL, {status: 'queued'}], null],
  [
    'a failed mail and another one',
    [FAILED_MAIL, {status: 'sent', templateId: 'other'}],
    FAILED_MAIL,
  ],
  ['a dismissed failure', [{status: 'failed', isDismissed: true}], null],
])('finds the unresolved failure among %s', (_, sentMails, expectedMail) => {
  expect(findUnresolvedMailFailure({...createLead({}), sentMails})).toBe(expectedMail);
});

test.each([
  ['RECIPIENT_REFUSED', 'kim@acme.example', false],
  ['RECIPIENT_REFUSED', 'luca@acme.example', true],
  ['RECIPIENT_UNAVAILABLE', 'luca@acme.example', false],
])('after %s for Kim and a forward to %s, unresolved is %s', (error, toEmail, isUnresolved) => {
  const forwards = [
    {recipientId: 'first', toEmail: 'kim@acme.example', status: 'failed', error},
    {recipientId: 'second', toEmail, status: 'sent'},
  ];

  expect(findUnresolvedMailFailure({...createLead({}), forwards}) !== null).toBe(isUnresolved);
});

test.each([
  ['another address', {}, 1],
  ['another spelling of the address', {toEmail: 'ALEX@probe.example'}, 0],
  ['another address, already sent', {status: 'sent'}, 0],
  ['another address, by a colleague', {sentBy: 'colleague'}, 0],
])('counts a mail to %s as misaddressed or not', (_, overrides, expectedCount) => {
  const mail = {status: 'queued', sentBy: 'member', toEmail: 'alx@probe.example', ...overrides};
  const lead = {...createLead({}), email: 'alex@probe.example', sentMails: [mail]};
  expect(listMisaddressedMails(lead, 'member')).toHaveLength(expectedCount);
});
