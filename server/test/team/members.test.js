import {describe, expect, test} from 'vitest';
import {Member, Target} from '../../src/models/index.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';

async function createTeamWithMember(attributes) {
  const context = await createTeam();
  return {...context, member: await createMember(context.team, attributes)};
}

function changeRole(admin, member, role) {
  return requestAs(admin).patch(`/members/${member.id}`).send({role});
}

function removeMember(admin, member) {
  return requestAs(admin).delete(`/members/${member.id}`);
}

describe('roles', () => {
  test("applies a promotion to the member's current access token", async () => {
    const {admin, member} = await createTeamWithMember();

    await changeRole(admin, member, 'admin');

    expect((await requestAs(member).post('/team/invite-code')).status).toBe(200);
  });

  test('hides the invite code from an admin who demotes themselves', async () => {
    const {admin} = await createTeamWithMember({role: 'admin'});

    const {body} = await changeRole(admin, admin, 'member');

    expect(body.team.inviteCode).toBeNull();
  });

  test('does not demote the last admin', async () => {
    const {admin} = await createTeamWithMember();

    expect((await changeRole(admin, admin, 'member')).body.error.code).toBe('LAST_ADMIN');
  });

  test('keeps one admin when two demote each other simultaneously', async () => {
    const {team, admin, member} = await createTeamWithMember({role: 'admin'});

    await Promise.all([changeRole(admin, member, 'member'), changeRole(member, admin, 'member')]);

    expect(await Member.count({where: {teamId: team.id, role: 'admin'}})).toBe(1);
  });
});

describe('removal', () => {
  test('lists the member as inactive', async () => {
    const {admin, member} = await createTeamWithMember();

    const {body} = await removeMember(admin, member);

    expect(body.members[1]).toMatchObject({id: member.id, active: false});
  });

  test("answers the member's refresh with MEMBER_REMOVED", async () => {
    const {admin, member} = await createTeamWithMember();

    await removeMember(admin, member);

    const {body} = await requestAnonymously()
      .post('/auth/refresh')
      .send({refreshToken: member.refreshToken});
    expect(body.error.code).toBe('MEMBER_REMOVED');
  });

  test('replaces the invite code', async () => {
    const {team, admin, member} = await createTeamWithMember();

    const {body} = await removeMember(admin, member);

    expect(body.team.inviteCode).not.toBe(team.inviteCode);
  });

  test('changes nothing when the request is repeated', async () => {
    const {admin, member} = await createTeamWithMember();
    const {body: snapshot} = await removeMember(admin, member).expect(200);

    expect((await removeMember(admin, member)).body).toEqual({
      ...snapshot,
      revision: expect.any(String),
    });
  });

  test("deletes the member's targets", async () => {
    const {admin, member, event} = await createTeamWithMember();
    await Target.create({eventId: event.id, memberId: member.id, metric: 'leads', goal: 5});

    expect((await removeMember(admin, member)).body.targets).toEqual([]);
  });

  test('does not remove the last admin', async () => {
    const {admin} = await createTeamWithMember();

    expect((await removeMember(admin, admin)).body.error.code).toBe('LAST_ADMIN');
  });
});
