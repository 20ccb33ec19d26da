import {beforeEach, describe, expect, test} from 'vitest';
import {Member} from '../../src/models/index.js';
import {createMember, createTeam} from '../support/factories.js';
import {
  createLeadOperation,
  createOperation,
  createUpdate,
  pushOperation,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';

let team, admin, member, event;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  member = await createMember(team);
});

describe("another team's id", () => {
  let otherTeam;

  beforeEach(async () => {
    otherTeam = await createTeam();
  });

  test('is refused as an event', async () => {
    const result = await pushOperation(member, createLeadOperation(otherTeam.event));

    expect(result.code).toBe('EVENT_NOT_FOUND');
  });

  test.each(['lead.create', 'lead.update', 'lead.delete'])('is refused for %s', async op => {
    const otherTeamLead = await saveLead(otherTeam.admin, otherTeam.event);
    const payload = {eventId: event.id, fields: {lastName: 'Overwritten'}};

    const response = await pushOperations(admin, [createOperation(op, otherTeamLead.id, payload)]);

    expect(response).toMatchObject({results: [{code: 'LEAD_NOT_FOUND'}], leads: []});
    expect(await reloadLead(otherTeam.admin, otherTeamLead)).toEqual(otherTeamLead);
  });

  test('is refused as an assignee', async () => {
    const update = createUpdate(await saveLead(member, event), {assigneeId: otherTeam.admin.id});

    expect(await pushOperation(member, update)).toMatchObject({code: 'MEMBER_NOT_FOUND'});
  });
});

test('accepts a removed member as an assignee, since the device may not know yet', async () => {
  const removedMember = await createMember(team, {active: false});
  const update = createUpdate(await saveLead(member, event), {assigneeId: removedMember.id});

  expect(await pushOperation(member, update)).toMatchObject({status: 'ok'});
});

test('completes a follow-up whose assignee has deleted their account', async () => {
  const assignee = await createMember(team);
  const lead = await saveLead(member, event, {lastName: 'Probe', assigneeId: assignee.id});
  await Member.destroy({where: {id: assignee.id}});
  const update = createUpdate(lead, {assigneeId: assignee.id, isFollowUpDone: true});

  expect(await pushOperation(member, update)).toMatchObject({status: 'ok'});
});

test("refuses a member's deletion of a teammate's lead", async () => {
  const deletion = createOperation('lead.delete', (await saveLead(admin, event)).id);

  expect(await pushOperation(member, deletion)).toMatchObject({code: 'FORBIDDEN'});
});
