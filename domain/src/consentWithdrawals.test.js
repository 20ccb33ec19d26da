import {randomUUID} from 'node:crypto';
import {readConsent} from './consent.js';
import {shareWithdrawals} from './consentWithdrawals.js';
import {
  buildVisitor,
  EMAIL,
  getTime,
  listStatuses,
  PHONE,
  readTeamConsent,
  signAt,
  TEAM,
  withdrawAt,
} from './testing/consent.js';
import {commitMerge} from './testing/factories.js';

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
