import {randomUUID} from 'node:crypto';
import {readConsent} from './consent.js';
import {createConsentSnapshot} from './consentForm.js';
import {validateOperation} from './operations/validateOperation.js';
import {
  ADDRESS,
  buildVisitor,
  commitAt,
  confirmAt,
  DOUBLE_OPT_IN_TEAM,
  EMAIL,
  getTime,
  listStatuses,
  optOutAt,
  PHONE,
  readTeamConsent,
  signAt,
  TEAM,
  withdrawAt,
} from './testing/consent.js';
import {buildOperation, commitMerge} from './testing/factories.js';

test('reads no purpose as asked without a signature', () => {
  expect(listStatuses(buildVisitor())).toEqual(['notAsked', 'notAsked']);
});

test('reads a purpose as withdrawn that a withdrawal names and no signature has shown', () => {
  const lead = signAt(11, buildVisitor(), [], {...TEAM, consentPurposes: []});
  expect(listStatuses(withdrawAt(12, lead, [EMAIL]))).toEqual(['withdrawn', 'notAsked']);
});

test('grants only the ticked purposes', () => {
  expect(listStatuses(signAt(11, buildVisitor(), [EMAIL]))).toEqual(['granted', 'declined']);
});

test('claims no purpose for a signature that holds only a text', () => {
  const payload = {kind: 'signature', signerName: '', consentTextSnapshot: 'You may email me.'};
  const lead = commitAt(11, buildVisitor(), 'attachment.add', payload);
  expect(listStatuses(lead)).toEqual(['notAsked', 'notAsked']);
});

test('follows the latest signature, even if an earlier one arrives after it', () => {
  const lead = signAt(11, signAt(12, buildVisitor(), [PHONE]), [EMAIL]);
  expect(listStatuses(lead)).toEqual(['declined', 'granted']);
});

test('keeps a purpose that the team has removed', () => {
  const lead = signAt(11, buildVisitor(), [EMAIL]);
  expect(readConsent(lead, () => null, [PHONE]).purposes).toMatchObject([
    {name: 'Phone', status: 'declined'},
    {name: 'Email', status: 'granted', isRetired: true},
  ]);
});

test('refuses a change to the ticks of a stored signature', () => {
  const lead = signAt(11, buildVisitor(), []);
  const [signature] = lead.attachments;
  const payload = {
    ...signature,
    attachmentId: signature.id,
    ...createConsentSnapshot(TEAM, 'en', [EMAIL.id]),
  };
  expect(() => commitAt(12, lead, 'attachment.add', payload)).toThrow('cannot change');
});

test.each([{text: ''}, {channel: 'fax'}, {isTicked: 'yes'}])(
  'refuses a purpose with %j',
  change => {
    const snapshot = createConsentSnapshot(TEAM, 'en', []);
    const operation = buildOperation('attachment.add', {
      attachmentId: randomUUID(),
      kind: 'signature',
      signerName: '',
      ...snapshot,
      purposes: [{...snapshot.purposes[0], ...change}],
    });
    expect(() => validateOperation(operation)).toThrow('"purposes"');
  },
);

describe('an unsubscribe', () => {
  const signedLead = signAt(12, buildVisitor(), [EMAIL, PHONE]);

  test('withdraws only the email purpose', () => {
    expect(readTeamConsent(signedLead, optOutAt(13)).purposes).toMatchObject([
      {status: 'withdrawn', withdrawnAt: getTime(13)},
      {status: 'granted'},
    ]);
  });

  test('outranks a later signature', () => {
    expect(listStatuses(signedLead, optOutAt(11))).toEqual(['withdrawn', 'granted']);
  });

  test('is not undone by a change of the address', () => {
    const lead = {...signedLead, email: 'other@probe.example', sentMails: [{toEmail: ADDRESS}]};
    expect(listStatuses(lead, optOutAt(13))).toEqual(['withdrawn', 'granted']);
  });
});

describe('with double opt-in', () => {
  const pendingLead = signAt(11, buildVisitor(), [EMAIL, PHONE], DOUBLE_OPT_IN_TEAM);
  const confirmedLead = confirmAt(12, pendingLead);

  test('only the email purpose waits for the confirmation', () => {
    expect(listStatuses(pendingLead)).toEqual(['pending', 'granted']);
  });

  test('the confirmation grants the purpose', () => {
    const [email] = readTeamConsent(confirmedLead).purposes;
    expect(email).toMatchObject({status: 'granted', confirmedAt: getTime(12)});
  });

  test('another address needs its own confirmation', () => {
    expect(listStatuses({...confirmedLead, email: 'other@probe.example'})[0]).toBe('pending');
  });

  test('a repeated signature keeps the confirmation', () => {
    expect(listStatuses(signAt(13, confirmedLead, [EMAIL], DOUBLE_OPT_IN_TEAM))[0]).toBe('granted');
  });

  test('a signature after a withdrawal needs a new confirmation', () => {
    const lead = signAt(14, withdrawAt(13, confirmedLead, [EMAIL]), [EMAIL], DOUBLE_OPT_IN_TEAM);
    expect(listStatuses(lead)[0]).toBe('pending');
  });
});

describe('a purpose that a deleted signature declined', () => {
  const deleteLatestSignature = lead =>
    commitAt(22, lead, 'attachment.delete', {attachmentId: lead.attachments.at(-1).id});
  const refusedLead = deleteLatestSignature(signAt(12, buildVisitor(), [PHONE]));

  test('stays declined, whereas a ticked one is no longer granted', () => {
    expect(listStatuses(refusedLead)).toEqual(['declined', 'notAsked']);
  });

  test('is not granted by the earlier signature', () => {
    const lead = signAt(12, signAt(11, buildVisitor(), [EMAIL, PHONE]), [PHONE]);
    expect(listStatuses(deleteLatestSignature(lead))).toEqual(['declined', 'granted']);
  });

  test('is not granted by an earlier signature that arrives after the deletion', () => {
    expect(listStatuses(signAt(11, refusedLead, [EMAIL]))[0]).toBe('declined');
  });

  test("is not granted by the earlier signature of a merge's survivor", () => {
    const survivor = commitMerge(signAt(11, buildVisitor(), [EMAIL]), refusedLead);
    expect(listStatuses(survivor)[0]).toBe('declined');
  });

  test('is granted by a later signature', () => {
    expect(listStatuses(signAt(13, refusedLead, [EMAIL]))[0]).toBe('granted');
  });

  test('needs a new double opt-in', () => {
    const confirmedLead = confirmAt(12, signAt(11, buildVisitor(), [EMAIL], DOUBLE_OPT_IN_TEAM));
    const lead = deleteLatestSignature(signAt(13, confirmedLead, []));
    expect(listStatuses(signAt(14, lead, [EMAIL], DOUBLE_OPT_IN_TEAM))[0]).toBe('pending');
  });
});
