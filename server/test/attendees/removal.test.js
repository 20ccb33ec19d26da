import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {Attendee, Team} from '../../src/models/index.js';
import {decryptAttendee} from '../../src/services/attendees/attendeeDocuments.js';
import {decryptBuffer, generateKey} from '../../src/services/encryption.js';
import {rewrapDataKeys} from '../../src/services/teamKeys.js';
import {requestAs} from '../support/api.js';
import {pullAttendees, saveAttendees} from '../support/attendees.js';
import {createTeam, PASSWORD} from '../support/factories.js';
import {pushMerge, reloadLead, saveLead} from '../support/leads.js';
import {findRowsContaining} from '../support/tables.js';

const JANA = {
  firstName: 'Jana',
  lastName: 'Berg',
  company: 'Acme',
  email: 'jana@acme.example',
  badgeCode: 'A1',
};

let team, admin, event, jana, tom;

beforeEach(async () => {
  await Team.destroy({where: {}});
  ({team, admin, event} = await createTeam());
  [jana, tom] = await saveAttendees(event, [JANA, {lastName: 'Lee'}]);
});

const searchAddress = async (member, email) =>
  (await requestAs(member).post('/lead-search').send({email}).expect(200)).body.attendees;

test('the search by email finds a listed person', async () => {
  expect(await searchAddress(admin, 'JANA@acme.example')).toMatchObject([
    {eventId: event.id, attendee: jana},
  ]);
});

test("the search by email does not find another team's people", async () => {
  expect(await searchAddress((await createTeam()).admin, JANA.email)).toEqual([]);
});

test('erasing a person leaves the others, and tells the devices', async () => {
  const {body} = await requestAs(admin)
    .delete(`/events/${event.id}/attendees/${jana.id}`)
    .expect(200);

  expect(body.attendeeLists).toMatchObject([{attendeeCount: 1}]);
  expect(await pullAttendees(admin, event)).toEqual([tom]);
});

test('the snapshot names everybody who was erased', async () => {
  await requestAs(admin).delete(`/events/${event.id}/attendees/${jana.id}`);

  const {body} = await requestAs(admin).delete(`/events/${event.id}/attendees/${tom.id}`);

  expect(body.attendeeErasures).toEqual([
    {eventId: event.id, attendeeIds: [jana.id, tom.id], receivedUntil: null},
  ]);
});

describe('after a backup restore, a returned erasure', () => {
  async function returnErasure(erasure) {
    await team.update({restoreId: randomUUID()});
    const attendeeErasure = {eventId: event.id, attendeeIds: [], receivedUntil: null, ...erasure};
    await requestAs(admin)
      .post('/recovery/attendee-erasures')
      .send({restoreId: null, attendeeErasure})
      .expect(204);
  }

  test('erases its people again', async () => {
    await returnErasure({attendeeIds: [jana.id]});

    expect(await pullAttendees(admin, event)).toEqual([tom]);
  });

  test('of a whole list spares those who were imported later', async () => {
    await Attendee.update({receivedAt: '2026-01-01T00:00:00Z'}, {where: {id: jana.id}});

    await returnErasure({receivedUntil: '2026-01-02T00:00:00.000Z'});

    expect(await pullAttendees(admin, event)).toEqual([tom]);
  });
});

test('erasing a person again succeeds', async () => {
  const path = `/events/${event.id}/attendees/${jana.id}`;
  await requestAs(admin).delete(path);

  expect((await requestAs(admin).delete(path)).status).toBe(200);
});

test.each([
  ['badge code', {badgeCode: 'A1'}],
  ['name', {firstName: 'Jana', lastName: 'Berg', company: 'Acme'}],
])('erasing a lead erases the listed person with its %s', async (_name, fields) => {
  const lead = await saveLead(admin, event, fields);

  await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);

  expect(await pullAttendees(admin, event)).toEqual([tom]);
});

test('erasing a lead erases the listed person whose badge was merged into it', async () => {
  const lead = await saveLead(admin, event, {
    lastName: 'Probe',
    email: 'a@probe.example',
    badgeCode: 'Z9',
  });
  await pushMerge(admin, lead, await saveLead(admin, event, {badgeCode: 'A1'}));

  await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);

  expect(await pullAttendees(admin, event)).toEqual([tom]);
});

test('removing a list deletes its people', async () => {
  const {body} = await requestAs(admin).delete(`/events/${event.id}/attendees`).expect(200);

  expect(body.attendeeLists).toEqual([]);
  expect(await findRowsContaining([jana.id, tom.id])).toEqual([]);
});

test('removing a list leaves the values that it gave to a lead', async () => {
  const lead = await saveLead(admin, event, {badgeCode: 'A1'});

  await requestAs(admin).delete(`/events/${event.id}/attendees`).expect(200);

  expect((await reloadLead(admin, lead)).lastName).toBe('Berg');
});

test('deleting the event deletes its list', async () => {
  await event.destroy();

  expect(await findRowsContaining([event.id])).toEqual([]);
});

test('deleting the team deletes its lists', async () => {
  const response = await requestAs(admin)
    .post('/account/deletion')
    .send({password: PASSWORD, scope: 'team'});

  expect(response.ok).toBe(true);
  expect(await findRowsContaining([event.id])).toEqual([]);
});

test('after a key rotation, the new master key opens the list', async () => {
  const newMasterKey = generateKey();

  await rewrapDataKeys(newMasterKey);

  const teamKey = decryptBuffer(newMasterKey, (await team.reload()).wrappedDataKey, team.id);
  expect(decryptAttendee(teamKey, await Attendee.findOne({where: {id: jana.id}}))).toEqual(jana);
});
