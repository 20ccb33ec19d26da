import {randomUUID} from 'node:crypto';
import {readConsent} from './consent.js';
import {createConsentSnapshot, createDefaultPurpose} from './consentForm.js';
import {shareWithdrawals} from './consentWithdrawals.js';
import {validateOperation} from './operations/validateOperation.js';
import {
  buildLead,
  buildOperation,
  commitMerge,
  commitOperation,
  OWNER,
} from './testing/factories.js';

const ADDRESS = 'alex@probe.example';
const [EMAIL, PHONE] = ['email', 'phone'].map(channel =>
  createDefaultPurpose(randomUUID(), channel, {name: 'Acme', language: 'en'}),
);
const TEAM = {
  consentTexts: {de: 'Ich willige ein.', en: 'I agree.'},
  consentPurposes: [EMAIL, PHONE],
  privacyUrl: '',
  isDoubleOptIn: false,
};
const DOUBLE_OPT_IN_TEAM = {...TEAM, isDoubleOptIn: true};

const getTime = hour => `2027-04-20T${hour}:00:00.000Z`;
const getIds = records => records.map(({id}) => id);
const buildVisitor = () => buildLead({email: ADDRESS});
const optOutAt = hour => address => (address === ADDRESS ? getTime(hour) : null);
const readTeamConsent = (lead, getOptOutTime = () => null) =>
  readConsent(lead, getOptOutTime, TEAM.consentPurposes);
const listStatuses = (lead, getOptOutTime) =>
  readTeamConsent(lead, getOptOutTime).purposes.map(({status}) => status);

function commitAt(hour, lead, op, payload) {
  const operation = buildOperation(op, payload, {createdAt: getTime(hour)});
  return commitOperation(lead, operation, {...OWNER, timestamp: getTime(23)});
}

function signAt(hour, lead, tickedPurposes, team = TEAM) {
  return commitAt(hour, lead, 'attachment.add', {
    attachmentId: randomUUID(),
    kind: 'signature',
    signerName: 'Alex Probe',
    ...createConsentSnapshot(team, 'en', getIds(tickedPurposes)),
  });
}

function withdrawAt(hour, lead, purposes, signatures = lead.attachments) {
  return commitAt(hour, lead, 'consent.withdraw', {
    withdrawalId: randomUUID(),
    purposeIds: purposes && getIds(purposes),
    signatureIds: getIds(signatures),
  });
}

function confirmAt(hour, lead) {
  const optInSignatureId = lead.attachments.at(-1).id;
  const mail = {toEmail: ADDRESS, sentBy: null, optInSignatureId, confirmedAt: getTime(hour)};
  return {...lead, sentMails: [mail]};
}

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

describe('a withdrawal', () => {
  const signedLead = signAt(12, buildVisitor(), [EMAIL, PHONE]);

  test('of one purpose records its time and leaves the rest', () => {
    expect(readTeamConsent(withdrawAt(13, signedLead, [PHONE]))).toMatchObject({
      status: 'signed',
      purposes: [{status: 'granted'}, {status: 'withdrawn', withdrawnAt: getTime(13)}],
    });
  });

  test('of the whole consent keeps the signature as proof', () => {
    expect(readTeamConsent(withdrawAt(13, signedLead, null))).toMatchObject({
      status: 'withdrawn',
      withdrawnAt: getTime(13),
      signatures: signedLead.attachments,
      purposes: [{status: 'withdrawn'}, {status: 'withdrawn'}],
    });
  });

  test('covers a signature that its device held, although its clock was behind', () => {
    expect(readTeamConsent(withdrawAt(11, signedLead, null)).status).toBe('withdrawn');
  });

  test('covers an earlier signature that arrives after it', () => {
    const lead = signAt(11, withdrawAt(13, buildVisitor(), null), [EMAIL]);
    expect(listStatuses(lead)).toEqual(['withdrawn', 'declined']);
  });

  test('does not cover a later signature', () => {
    const lead = signAt(14, withdrawAt(13, signedLead, null), [EMAIL]);
    expect(listStatuses(lead)).toEqual(['granted', 'declined']);
  });

  test('survives a merge', () => {
    const survivor = commitMerge(
      signAt(11, buildVisitor(), [EMAIL]),
      withdrawAt(13, signedLead, null),
    );
    expect(listStatuses(survivor)).toEqual(['withdrawn', 'withdrawn']);
  });

  test('stays when its signature is deleted', () => {
    const lead = {...withdrawAt(13, signedLead, null), attachments: []};
    expect(readTeamConsent(lead).status).toBe('withdrawn');
  });
});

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

describe("a withdrawal at the address's other lead", () => {
  const OTHER_EMAIL = {...EMAIL, id: randomUUID(), name: 'Invitations'};

  function shareEmailWithdrawal(lead, teamPurposes) {
    const source = withdrawAt(13, signAt(12, buildVisitor(), [EMAIL]), [EMAIL]);
    return shareWithdrawals([lead, source], [], teamPurposes)[0];
  }

  function readOtherEmailStatus(teamPurposes) {
    const team = {...TEAM, consentPurposes: [OTHER_EMAIL]};
    const lead = shareEmailWithdrawal(
      signAt(11, buildVisitor(), [OTHER_EMAIL], team),
      teamPurposes,
    );
    return readConsent(lead, () => null).purposes[0].status;
  }

  test('covers a removed purpose of the same channel', () => {
    expect(readOtherEmailStatus([EMAIL])).toBe('withdrawn');
  });

  test('leaves another purpose of the channel that the team still has', () => {
    expect(readOtherEmailStatus([EMAIL, OTHER_EMAIL])).toBe('granted');
  });

  test('changes nothing the second time', () => {
    const lead = shareEmailWithdrawal(signAt(11, buildVisitor(), [EMAIL]), [EMAIL]);
    expect(shareWithdrawals([lead], lead.consentWithdrawals, [EMAIL])[0]).toBe(lead);
  });

  test('leaves a lead without a signature', () => {
    const lead = buildVisitor();
    expect(shareEmailWithdrawal(lead, [EMAIL])).toBe(lead);
  });
});
