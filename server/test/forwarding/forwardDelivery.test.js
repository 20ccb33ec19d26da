import {beforeEach, describe, expect, test} from 'vitest';
import {failPendingMails} from '../../src/services/mail/mailRecovery.js';
import {requestAs} from '../support/api.js';
import {createTeam} from '../support/factories.js';
import {
  createForwardingTeam,
  createForwardOperation,
  createRecipient,
  forwardLead,
} from '../support/forwarding.js';
import {createOperation, pushMerge, pushOperations, saveLead} from '../support/leads.js';
import {runMailJobs} from '../support/mail.js';
import {smtpListener} from '../support/smtp.js';

let team, admin, member, event, lead, recipient;

beforeEach(async () => {
  ({team, admin, member, event, lead, recipient} = await createForwardingTeam());
});

const applyOperation = (op, payload) =>
  pushOperations(member, [createOperation(op, lead.id, payload)]);

describe('a forward', () => {
  test('is logged on the lead', async () => {
    const {forward} = await forwardLead(member, lead, recipient);

    expect(forward).toMatchObject({
      status: 'sent',
      sentBy: member.id,
      recipientName: recipient.name,
      toEmail: recipient.email,
    });
  });

  test('goes to the recipient, and replies go to the sender', async () => {
    const {message} = await forwardLead(member, lead, recipient);

    expect([message.to.text, message.replyTo.value[0].address]).toEqual([
      recipient.email,
      member.email,
    ]);
  });

  test.each(['invited', 'undeliverable', 'unsubscribed', 'paused'])(
    'is not sent to a recipient who is %s',
    async status => {
      await recipient.update({status});

      const {forward, message} = await forwardLead(member, lead, recipient);

      expect([forward.error, message]).toEqual(['RECIPIENT_UNAVAILABLE', undefined]);
    },
  );

  test('is not sent to an address other than the listed one', async () => {
    const {forward} = await forwardLead(member, lead, recipient, {toEmail: 'other@probe.example'});

    expect(forward).toMatchObject({status: 'failed', error: 'RECIPIENT_UNAVAILABLE'});
  });

  test("is not sent to another team's recipient", async () => {
    const otherRecipient = await createRecipient((await createTeam()).team);

    const {forward} = await forwardLead(member, lead, otherRecipient);

    expect(forward).toMatchObject({status: 'failed', error: 'RECIPIENT_UNAVAILABLE'});
  });

  test('waits over the mail limit', async () => {
    await team.update({dailyMailLimit: 1});
    await forwardLead(member, lead, recipient);

    const {forward} = await forwardLead(member, lead, recipient);

    expect(forward).toMatchObject({status: 'queued', error: 'DAILY_LIMIT_REACHED'});
  });

  describe('that is queued', () => {
    let operation;

    beforeEach(async () => {
      operation = createForwardOperation(lead.id, recipient);
      await pushOperations(member, [operation]);
    });

    test.each([
      ['a replay', () => pushOperations(member, [operation])],
      ['a merge', async () => pushMerge(member, await saveLead(member, event), lead)],
    ])('is sent once after %s', async (_name, act) => {
      await act();

      await runMailJobs();

      expect(smtpListener.messages).toHaveLength(1);
    });

    test.each([
      ['a cancellation', () => applyOperation('mail.cancel', {mailId: operation.payload.mailId})],
      ['a deletion', () => applyOperation('lead.delete')],
      ['an erasure', () => requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200)],
      ["the recipient's removal", () => recipient.destroy()],
      ['a backup restore', failPendingMails],
    ])('is not sent after %s', async (_name, act) => {
      await act();

      await runMailJobs();

      expect(smtpListener.messages).toEqual([]);
    });
  });
});
