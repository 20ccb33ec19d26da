import {randomUUID} from 'node:crypto';
import {readConsent} from './consent.js';
import {confirmOptIn} from './doubleOptIn.js';
import {updateSentMail} from './lead.js';
import {ADMIN, buildLead, commitMerge, OWNER, TIMESTAMP} from './testing/factories.js';
import {addNote, commit, FORWARD, MAIL, restoreServer, SIGNATURE} from './testing/recovery.js';

const PURPOSE = {id: randomUUID(), channel: 'email', name: 'Email', text: 'News', isTicked: true};
const OPT_IN_SIGNATURE = {
  ...SIGNATURE,
  attachmentId: randomUUID(),
  language: 'en',
  purposes: [PURPOSE],
  privacyUrl: '',
  isDoubleOptIn: true,
};
const {attachmentId} = OPT_IN_SIGNATURE;
const OTHER_SIGNATURE = {...OPT_IN_SIGNATURE, purposes: [{...PURPOSE, text: 'Partner offers'}]};
const DECLINING_SIGNATURE = {
  ...OPT_IN_SIGNATURE,
  attachmentId: randomUUID(),
  purposes: [{...PURPOSE, isTicked: false}],
};
const WITHDRAWAL = {withdrawalId: randomUUID(), purposeIds: null, signatureIds: [attachmentId]};
const OTHER_ADDRESS = 'other@probe.example';

const getOptOutTime = () => null;
const getStatus = lead => readConsent(lead, getOptOutTime).purposes[0].status;
const raiseVersion = lead => ({...lead, version: lead.version + 1});

const signedLead = commit(buildLead({email: MAIL.toEmail}), 'attachment.add', OPT_IN_SIGNATURE);
const mailedLead = updateSentMail(commit(signedLead, 'mail.send', MAIL), MAIL.mailId, {
  status: 'sent',
  optInSignatureId: attachmentId,
});
const confirmedLead = raiseVersion(confirmOptIn(mailedLead, MAIL.mailId, getOptOutTime, TIMESTAMP));
const withdrawnLead = commit(confirmedLead, 'consent.withdraw', WITHDRAWAL);
const unsignedLead = commit(confirmedLead, 'attachment.delete', {attachmentId});
const refusedLead = commit(
  commit(confirmedLead, 'attachment.add', DECLINING_SIGNATURE),
  'attachment.delete',
  {attachmentId: DECLINING_SIGNATURE.attachmentId},
);
const forwardedLead = updateSentMail(commit(buildLead(), 'mail.forward', FORWARD), FORWARD.mailId, {
  status: 'sent',
});

describe('an operation', () => {
  test('cannot queue a mail as confirmed', () => {
    const payload = {...MAIL, optInSignatureId: attachmentId, confirmedAt: TIMESTAMP};
    expect(getStatus(commit(signedLead, 'mail.send', payload))).toBe('pending');
  });

  test('cannot replace a withdrawal', () => {
    const lead = commit(withdrawnLead, 'consent.withdraw', {...WITHDRAWAL, purposeIds: []});
    expect(getStatus(lead)).toBe('withdrawn');
  });

  test('cannot add another signature under the id of a confirmed one', () => {
    expect(() => commit(unsignedLead, 'attachment.add', OTHER_SIGNATURE)).toThrow('cannot change');
  });
});

test.each([
  ['confirmation', confirmedLead, 'granted'],
  ['withdrawal', withdrawnLead, 'withdrawn'],
  ['refusal', refusedLead, 'declined'],
])('a %s survives a deletion and a restore', (_name, lead, expectedStatus) => {
  expect(getStatus(commit(commit(lead, 'lead.delete'), 'lead.restore'))).toBe(expectedStatus);
});

describe.each([
  ['survivor', (lead, duplicate) => commitMerge(lead, duplicate)],
  ['source', (lead, duplicate) => commitMerge(duplicate, lead)],
])('a merge with the lead as its %s', (_role, mergeWith) => {
  test('keeps a confirmation', () => {
    expect(getStatus(mergeWith(confirmedLead, buildLead()))).toBe('granted');
  });

  test('keeps a withdrawal', () => {
    expect(getStatus(mergeWith(withdrawnLead, buildLead()))).toBe('withdrawn');
  });

  test('keeps a withdrawal whose id the duplicate uses for fewer purposes', () => {
    const duplicate = commit(buildLead(), 'consent.withdraw', {...WITHDRAWAL, purposeIds: []});
    expect(getStatus(mergeWith(withdrawnLead, duplicate))).toBe('withdrawn');
  });

  test('refuses a duplicate that uses the id of a refusal for fewer purposes', () => {
    const consentRefusals = [{...refusedLead.consentRefusals[0], purposeIds: []}];
    expect(() => mergeWith(refusedLead, buildLead({consentRefusals}))).toThrow('different records');
  });

  test('keeps a forward', () => {
    expect(mergeWith(forwardedLead, buildLead()).forwards).toEqual(forwardedLead.forwards);
  });

  test('accepts the records that a recovery has put on both leads', () => {
    const lead = mergeWith(withdrawnLead, {...withdrawnLead, id: randomUUID()});
    expect(lead.consentWithdrawals).toEqual(withdrawnLead.consentWithdrawals);
  });

  test.each([
    ['signature', confirmedLead, 'attachment.add', OTHER_SIGNATURE],
    ['deleted, confirmed signature', unsignedLead, 'attachment.add', OTHER_SIGNATURE],
    ['forward', forwardedLead, 'mail.forward', {...FORWARD, toEmail: OTHER_ADDRESS}],
  ])('refuses a duplicate that reuses the id of a %s', (_name, lead, op, payload) => {
    expect(() => mergeWith(lead, commit(buildLead(), op, payload))).toThrow('different records');
  });
});

describe('after a backup restore', () => {
  function recoverCopies(backup, ...deliveries) {
    const server = restoreServer(backup);
    deliveries.forEach(([copy, context]) => server.receiveCopy(copy, context));
    return server.lead;
  }

  describe.each([
    ['lacks the lead', null],
    ['lacks the mail', signedLead],
    ['holds the mail', mailedLead],
  ])('that %s', (_description, backup) => {
    test("a member's copy returns the mail without its confirmation", () => {
      expect(recoverCopies(backup, [confirmedLead, OWNER]).sentMails).toEqual(mailedLead.sentMails);
    });

    test("an admin's copy returns the confirmation after a member's", () => {
      const lead = recoverCopies(backup, [confirmedLead, OWNER], [confirmedLead, ADMIN]);
      expect(getStatus(lead)).toBe('granted');
    });

    test("a member's copy returns the refusal of their deleted signature", () => {
      expect(getStatus(recoverCopies(backup, [refusedLead, OWNER]))).toBe('declined');
    });

    test("a member's copy returns their withdrawal", () => {
      expect(getStatus(recoverCopies(backup, [withdrawnLead, OWNER]))).toBe('withdrawn');
    });
  });

  test('a confirmation returns although the mail has changed on the server', () => {
    const server = restoreServer(mailedLead);
    server.lead = updateSentMail(mailedLead, MAIL.mailId, {body: '[…]'});
    server.receiveCopy(confirmedLead);
    expect(server.lead.sentMails).toMatchObject([{body: '[…]', confirmedAt: TIMESTAMP}]);
  });

  test('a confirmation in the backup needs no admin', () => {
    expect(restoreServer(confirmedLead).receiveCopy(addNote(confirmedLead, 'Call'), OWNER)).toBe(
      true,
    );
  });

  test.each([
    ['remove a withdrawal', withdrawnLead, () => ({consentWithdrawals: []})],
    [
      'change a withdrawal',
      withdrawnLead,
      lead => ({consentWithdrawals: [{...lead.consentWithdrawals[0], purposeIds: []}]}),
    ],
    ['remove a refusal', refusedLead, () => ({consentRefusals: []})],
    [
      'change a refusal',
      refusedLead,
      lead => ({consentRefusals: [{...lead.consentRefusals[0], purposeIds: []}]}),
    ],
    ['remove a confirmed mail', confirmedLead, () => ({sentMails: []})],
    [
      'move a confirmation to another address',
      confirmedLead,
      lead => updateSentMail(lead, MAIL.mailId, {toEmail: OTHER_ADDRESS}),
    ],
    [
      'replace a deleted, confirmed signature',
      unsignedLead,
      () => ({attachments: commit(buildLead(), 'attachment.add', OTHER_SIGNATURE).attachments}),
    ],
    ['remove a forward', forwardedLead, () => ({forwards: []})],
    [
      'cancel a sent forward',
      forwardedLead,
      lead => updateSentMail(lead, FORWARD.mailId, {status: 'cancelled'}),
    ],
  ])("a member's copy cannot %s", (_name, backup, getChanges) => {
    const copy = raiseVersion({...backup, ...getChanges(backup)});
    expect(recoverCopies(backup, [copy, OWNER])).toEqual(backup);
  });
});
