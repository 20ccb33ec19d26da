import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {Member} from '../../src/models/index.js';
import {enqueueMorningMails} from '../../src/services/followUps/morningMails.js';
import {requestAs} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';
import {createOperation, pushMerge, pushOperations, saveLead} from '../support/leads.js';
import {createSmtpError, runMailJobs, runMailRetries} from '../support/mail.js';
import {smtpListener} from '../support/smtp.js';

let admin, member, event;

beforeEach(async () => {
  let team;
  ({team, admin, event} = await createTeam());
  member = await createMember(team);
});

// Earlier tests' members also have follow-ups.
const listMails = () => smtpListener.messages.filter(({to}) => to.text === member.email);
const updateMember = changes => Member.update(changes, {where: {id: member.id}});

function assignLead(fields, actor = admin) {
  return saveLead(actor, event, {lastName: 'Probe', assigneeId: member.id, ...fields});
}

function updateLead({id, version}, fields) {
  return pushOperations(admin, [createOperation('lead.update', id, {fields}, {version})]);
}

function updateNotifications(settings) {
  return requestAs(member).patch('/account/notifications').send(settings).expect(200);
}

const INELIGIBLE_MEMBERS = [
  ['has not confirmed the address', {isEmailConfirmed: false}],
  ['was removed', {active: false}],
];

test('changes one switch without the other', async () => {
  await updateNotifications({isAssignmentMailEnabled: false});

  const {body} = await updateNotifications({isMorningMailEnabled: true});

  expect(body.members[1]).toMatchObject({
    isAssignmentMailEnabled: false,
    isMorningMailEnabled: true,
  });
});

describe('the assignment mail', () => {
  test('bundles the assignments of several pushes', async () => {
    await assignLead({lastName: 'First', nextStep: 'Send a quote'});
    await runMailJobs();
    await updateLead(await saveLead(admin, event, {lastName: 'Second'}), {assigneeId: member.id});

    await runMailRetries();

    expect(listMails()).toMatchObject([
      {
        subject: '2 follow-ups were assigned to you',
        text: expect.stringMatching(/First: Send a quote.*Second/s),
      },
    ]);
  });

  test('is not sent for an assignment to oneself', async () => {
    await assignLead({}, member);

    await runMailRetries();

    expect(listMails()).toEqual([]);
  });

  test.each([
    ['an edit', lead => updateLead(lead, {nextStep: 'Call back'})],
    ['a merge', async lead => pushMerge(admin, await saveLead(admin, event), lead)],
  ])('is not repeated after %s', async (_name, act) => {
    const lead = await assignLead();
    await runMailRetries();

    await act(lead);
    await runMailRetries();

    expect(listMails()).toHaveLength(1);
  });

  test('names the survivor of a lead that was merged meanwhile', async () => {
    const lead = await assignLead();
    await pushMerge(admin, await saveLead(admin, event, {lastName: 'Survivor'}), lead);

    await runMailRetries();

    expect(listMails()[0].text).toContain('Survivor');
  });

  test.each([
    ['completed', lead => updateLead(lead, {isFollowUpDone: true})],
    ['reassigned', lead => updateLead(lead, {assigneeId: admin.id})],
    ['deleted', lead => pushOperations(admin, [createOperation('lead.delete', lead.id)])],
    ['erased', lead => requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200)],
  ])('is not sent for a follow-up that was %s meanwhile', async (_name, act) => {
    await act(await assignLead());

    await runMailRetries();

    expect(listMails()).toEqual([]);
  });

  test.each([...INELIGIBLE_MEMBERS, ['has turned it off', {isAssignmentMailEnabled: false}]])(
    'is not sent to a member who %s',
    async (_name, changes) => {
      await assignLead();
      await updateMember(changes);

      await runMailRetries();

      expect(listMails()).toEqual([]);
    },
  );

  test('is sent after a temporary SMTP failure', async () => {
    await assignLead();
    smtpListener.onRecipient = () => Promise.reject(createSmtpError(451));
    await runMailRetries();
    smtpListener.reset();

    await runMailRetries();

    expect(listMails()).toHaveLength(1);
  });
});

describe('the morning mail', () => {
  const TODAY = '2027-04-12';

  /** `time` is in the event's zone, Europe/Berlin. */
  async function runMorningJobs(time) {
    vi.useFakeTimers({toFake: ['Date'], now: new Date(`${TODAY}T${time}+02:00`)});
    onTestFinished(() => vi.useRealTimers());
    await enqueueMorningMails();
    await runMailJobs();
  }

  test('lists the follow-ups that are due, and then the overdue ones', async () => {
    await assignLead({lastName: 'Earlier', dueDate: '2027-04-09'}, member);
    await assignLead({lastName: 'Current', dueDate: TODAY}, member);
    await assignLead({lastName: 'Later', dueDate: '2027-04-13'}, member);

    await runMorningJobs('07:00');

    const [{subject, text}] = listMails();
    expect(subject).toBe('A follow-up is due today');
    expect(text.match(/Earlier|Current|Later/g)).toEqual(['Current', 'Earlier']);
  });

  test('is sent once a day', async () => {
    await assignLead({dueDate: TODAY}, member);

    await runMorningJobs('07:00');
    await runMorningJobs('07:15');

    expect(listMails()).toHaveLength(1);
  });

  test.each(['06:45', '12:00'])('is not sent at %s', async time => {
    await assignLead({dueDate: TODAY}, member);

    await runMorningJobs(time);

    expect(listMails()).toEqual([]);
  });

  test.each([
    ['overdue', {dueDate: '2027-04-09'}],
    ['done', {dueDate: TODAY, isFollowUpDone: true}],
    ['undated', {}],
  ])('is not sent for a follow-up that is %s', async (_name, fields) => {
    await assignLead(fields, member);

    await runMorningJobs('07:00');

    expect(listMails()).toEqual([]);
  });

  test.each([...INELIGIBLE_MEMBERS, ['has turned it off', {isMorningMailEnabled: false}]])(
    'is not sent to a member who %s',
    async (_name, changes) => {
      await assignLead({dueDate: TODAY}, member);
      await updateMember(changes);

      await runMorningJobs('07:00');

      expect(listMails()).toEqual([]);
    },
  );
});
