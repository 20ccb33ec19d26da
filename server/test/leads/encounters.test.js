import {beforeEach, expect, test} from 'vitest';
import {requestAs} from '../support/api.js';
import {createEvent, createMember, createTeam} from '../support/factories.js';
import {createOperation, pushOperations, saveLead} from '../support/leads.js';

const EMAIL = 'jana@müller-bau.example';

let admin, member, event, earlierEvent, earlierLead;

beforeEach(async () => {
  const created = await createTeam();
  ({admin, event} = created);
  member = await createMember(created.team);
  earlierEvent = await createEvent(created.team, {name: 'Spring Fair', archived: true});
  earlierLead = await saveLead(admin, earlierEvent, {lastName: 'Early', email: EMAIL});
});

async function findEncounters(email = EMAIL) {
  const request = requestAs(member).post('/encounter-search').send({email, eventId: event.id});
  return (await request.expect(200)).body.encounters;
}

function changeEarlierLead(op, payload = {}) {
  return pushOperations(admin, [createOperation(op, earlierLead.id, payload, {version: 1})]);
}

test.each([EMAIL, 'JANA@xn--mller-bau-q9a.example'])(
  'tells a member when and by whom %s was met at another event',
  async email => {
    expect(await findEncounters(email)).toEqual([
      {eventId: earlierEvent.id, ownerId: admin.id, createdAt: earlierLead.createdAt},
    ]);
  },
);

test('omits the event that the request names', async () => {
  await saveLead(admin, event, {lastName: 'Late', email: EMAIL});
  expect(await findEncounters()).toMatchObject([{eventId: earlierEvent.id}]);
});

test('lists an event once', async () => {
  await saveLead(admin, earlierEvent, {lastName: 'Duplicate', email: EMAIL});
  expect(await findEncounters()).toHaveLength(1);
});

test('follows a corrected address', async () => {
  await changeEarlierLead('lead.update', {fields: {email: 'kim@probe.example'}});
  expect(await findEncounters()).toHaveLength(0);
  expect(await findEncounters('kim@probe.example')).toHaveLength(1);
});

test('omits a deleted lead', async () => {
  await changeEarlierLead('lead.delete');
  expect(await findEncounters()).toEqual([]);
});

test('finds a restored lead', async () => {
  await changeEarlierLead('lead.delete');
  await changeEarlierLead('lead.restore');
  expect(await findEncounters()).toHaveLength(1);
});

test('forgets an erased lead', async () => {
  await requestAs(admin).post(`/leads/${earlierLead.id}/erasure`).expect(200);
  expect(await findEncounters()).toEqual([]);
});
