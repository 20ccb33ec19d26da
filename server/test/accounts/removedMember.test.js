import {beforeEach, describe, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/accounts.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {buildRegistration, createMember, createTeam, PASSWORD} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {pullLeads, saveLead} from '../support/leads.js';
import {smtpListener} from '../support/smtp.js';
import {findRowsContaining} from '../support/tables.js';

const NEW_PASSWORD = 'a different password';

let team, admin, event, member, inviteCode;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  member = await createMember(team, {role: 'admin', displayName: `Marker ${team.inviteCode}`});
  await saveLead(member, event);
  ({inviteCode} = (await requestAs(admin).delete(`/members/${member.id}`)).body.team);
});

async function logIn(password = PASSWORD) {
  const credentials = {email: member.email, password};
  return (await requestAnonymously().post('/auth/login').send(credentials).expect(200)).body;
}

async function resetPassword() {
  const {email} = member;
  await requestAnonymously().post('/auth/password-reset').send({email, language: 'en'});
  await runQueuedJobs(taskList);
  const [code] = smtpListener.messages.at(-1).text.match(/\d{6}/);
  const body = {email, code, password: NEW_PASSWORD};
  return (await requestAnonymously().post('/auth/password-reset/confirm').send(body)).body;
}

function postRegistration(attributes) {
  const registration = buildRegistration({email: member.email, ...attributes});
  return requestAnonymously().post('/auth/register').send(registration);
}

function joinTeam(session, code = inviteCode) {
  return requestAs(session).post('/account/membership').send({inviteCode: code});
}

function postRefresh({refreshToken}) {
  return requestAnonymously().post('/auth/refresh').send({refreshToken});
}

async function listMembers() {
  return (await requestAs(admin).get('/team')).body.members;
}

test("hides a removed member's address from the team", async () => {
  expect((await listMembers())[1]).toMatchObject({id: member.id, email: null});
});

describe('signing in', () => {
  test('says that the member is removed', async () => {
    expect(await logIn()).toMatchObject({memberId: member.id, isRemoved: true});
  });

  test('works with a reset password', async () => {
    expect(await resetPassword()).toMatchObject({memberId: member.id, isRemoved: true});
  });

  test('starts a session that can be refreshed', async () => {
    expect((await postRefresh(await logIn())).status).toBe(200);
  });

  test('still tells a device from before the removal to wipe its cache', async () => {
    await resetPassword();

    expect((await postRefresh(member)).body.error.code).toBe('MEMBER_REMOVED');
  });

  test('allows deleting the account', async () => {
    await requestAs(await logIn())
      .post('/account/deletion')
      .send({password: PASSWORD, scope: 'account'})
      .expect(204);

    expect(await findRowsContaining([member.email, member.displayName])).toEqual([]);
  });
});

describe('joining when signed in', () => {
  test('restores the same member without the admin role', async () => {
    await joinTeam(await resetPassword()).expect(200);

    expect(await listMembers()).toMatchObject([
      {id: admin.id},
      {id: member.id, role: 'member', active: true},
    ]);
  });

  test('returns a session that syncs', async () => {
    const {body: session} = await joinTeam(await logIn());

    expect((await pullLeads(session, event)).leads).toHaveLength(1);
  });

  test('rejects the invite code from before the removal', async () => {
    const {body} = await joinTeam(await logIn(), team.inviteCode);

    expect(body.error.code).toBe('INVITE_CODE_INVALID');
  });

  test('rejects a session from before the removal', async () => {
    expect((await joinTeam(member)).body.error.code).toBe('MEMBER_REMOVED');
  });

  test('rejects an anonymous caller', async () => {
    const response = await requestAnonymously().post('/account/membership').send({inviteCode});

    expect(response.status).toBe(401);
  });

  test('leaves the role of an active admin alone', async () => {
    await joinTeam(admin).expect(409);

    expect((await listMembers())[0].role).toBe('admin');
  });

  test("makes the account a member of another team with that team's code", async () => {
    const {team: otherTeam} = await createTeam();

    const {body: session} = await joinTeam(await logIn(), otherTeam.inviteCode);

    expect((await requestAs(session).get('/team')).body.team.id).toBe(otherTeam.id);
  });

  test('restores the member after a stay and a password change in another team', async () => {
    const otherTeam = await createTeam();
    const {body: session} = await joinTeam(await logIn(), otherTeam.team.inviteCode);
    await resetPassword();
    await requestAs(otherTeam.admin).delete(`/members/${session.memberId}`).expect(200);

    await joinTeam(await logIn(NEW_PASSWORD)).expect(200);

    expect((await logIn(NEW_PASSWORD)).memberId).toBe(member.id);
  });
});

describe('registering', () => {
  test('restores the same member without the admin role', async () => {
    await postRegistration({inviteCode}).expect(200);

    expect(await listMembers()).toMatchObject([
      {id: admin.id},
      {id: member.id, role: 'member', active: true},
    ]);
  });

  test('creates no second member for another password', async () => {
    const {body} = await postRegistration({inviteCode, password: NEW_PASSWORD});

    expect(body.error.code).toBe('EMAIL_TAKEN');
    expect(await listMembers()).toHaveLength(2);
  });

  test('counts another password as a failed sign-in', async () => {
    const attributes = {inviteCode, password: NEW_PASSWORD};
    await Promise.all(Array.from({length: 10}, () => postRegistration(attributes).expect(409)));

    expect((await postRegistration({inviteCode})).status).toBe(429);
  });

  test('asks a device from before the removal to sign in', async () => {
    await postRegistration({inviteCode}).expect(200);

    expect((await requestAs(member).get('/team')).body.error.code).toBe('SESSION_EXPIRED');
  });

  test("creates a new team with the account's password", async () => {
    expect((await postRegistration({companyName: 'Next'})).status).toBe(200);
  });
});

describe('anonymization', () => {
  function anonymizeMember() {
    return requestAs(admin).post(`/members/${member.id}/anonymization`);
  }

  test('leaves no name or address in the database', async () => {
    await anonymizeMember().expect(200);

    expect(await findRowsContaining([member.email, member.displayName])).toEqual([]);
  });

  test("keeps the member's leads", async () => {
    await anonymizeMember().expect(200);

    expect((await pullLeads(admin, event)).leads).toMatchObject([{ownerId: member.id}]);
  });

  test("tells the member's device of a removal, not of a deleted account", async () => {
    await anonymizeMember().expect(200);

    expect((await postRefresh(member)).body.error.code).toBe('MEMBER_REMOVED');
  });

  test('accepts a repeated request', async () => {
    await anonymizeMember().expect(200);

    expect((await anonymizeMember()).status).toBe(200);
  });

  test('rejects a member who has rejoined', async () => {
    await postRegistration({inviteCode}).expect(200);

    expect((await anonymizeMember()).body.error.code).toBe('MEMBER_ACTIVE');
  });
});
