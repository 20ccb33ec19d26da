import {expect, test} from 'vitest';
import {Target} from '../../src/models/index.js';
import {requestAs} from '../support/api.js';
import {createEvent, createMember, createTeam} from '../support/factories.js';

const GOALS = {team: 100, admin: 20, member: 30};

async function createTeamWithTargets(memberFiguresAudience) {
  const {team, admin} = await createTeam();
  const member = await createMember(team);
  const {id: eventId} = await createEvent(team);
  await Target.bulkCreate([
    {eventId, memberId: null, metric: 'leads', goal: GOALS.team},
    {eventId, memberId: admin.id, metric: 'leads', goal: GOALS.admin},
    {eventId, memberId: member.id, metric: 'leads', goal: GOALS.member},
  ]);
  await requestAs(admin).patch('/team').send({memberFiguresAudience}).expect(200);
  return {admin, member, eventId};
}

test('shows figures per member to everyone by default', async () => {
  const {admin} = await createTeam();

  const {body} = await requestAs(admin).get('/team');

  expect(body.team.memberFiguresAudience).toBe('everyone');
});

test.each([
  ['everyone', 'member', [GOALS.admin, GOALS.member, GOALS.team]],
  ['admins', 'member', [GOALS.member, GOALS.team]],
  ['nobody', 'member', [GOALS.member, GOALS.team]],
  ['nobody', 'admin', [GOALS.admin, GOALS.member, GOALS.team]],
])('with the audience %s, sends a %s the goals %j', async (audience, role, expectedGoals) => {
  const created = await createTeamWithTargets(audience);

  const {body} = await requestAs(created[role]).get('/team').query({eventIds: created.eventId});

  expect(body.targets.map(({goal}) => goal).sort((a, b) => a - b)).toEqual(expectedGoals);
});

test('rejects an unknown audience', async () => {
  const {admin} = await createTeam();

  const {body} = await requestAs(admin).patch('/team').send({memberFiguresAudience: 'guests'});

  expect(body).toMatchObject({error: {code: 'VALIDATION_FAILED'}});
});
