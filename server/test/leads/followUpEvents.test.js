import {beforeEach, expect, test} from 'vitest';
import {requestAs} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';
import {createOperation, pushOperations, saveLead} from '../support/leads.js';

let admin, member, event, lead, followUp;

beforeEach(async () => {
  const created = await createTeam();
  ({admin, event} = created);
  member = await createMember(created.team);
  followUp = {nextStep: 'Call', assigneeId: member.id, dueDate: null, isFollowUpDone: false};
  lead = await saveLead(admin, event, {lastName: 'Probe', ...followUp});
});

async function fetchEventIds(requester) {
  return (await requestAs(requester).get('/follow-up-events').expect(200)).body.eventIds;
}

test('lists an event once for all of its open follow-ups', async () => {
  await saveLead(admin, event, {lastName: 'Muster', ...followUp});

  expect(await fetchEventIds(member)).toEqual([event.id]);
});

test('omits the follow-ups of other members', async () => {
  expect(await fetchEventIds(admin)).toEqual([]);
});

test('omits a completed follow-up', async () => {
  const fields = {...followUp, isFollowUpDone: true};
  await pushOperations(member, [createOperation('lead.update', lead.id, {fields})]);

  expect(await fetchEventIds(member)).toEqual([]);
});

test('omits the follow-up of a deleted lead', async () => {
  await pushOperations(admin, [createOperation('lead.delete', lead.id)]);

  expect(await fetchEventIds(member)).toEqual([]);
});

test('omits the follow-up of an erased lead', async () => {
  await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);

  expect(await fetchEventIds(member)).toEqual([]);
});
