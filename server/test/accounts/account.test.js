import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {describe, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/maintenance.js';
import {updateLead} from '../../src/services/leads/leadWriter.js';
import {getTeamDirectory} from '../../src/services/media/mediaFiles.js';
import {createSession} from '../../src/services/sessions.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {createMember, createTeam, PASSWORD} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {pullLeads, saveLead} from '../support/leads.js';
import {countBlockedStatements} from '../support/locks.js';
import {addPhoto, countMedia} from '../support/media.js';
import {findRowsContaining} from '../support/tables.js';

const NEW_PASSWORD = 'süßes Passwort';

function changePassword(member, currentPassword = PASSWORD) {
  return requestAs(member)
    .post('/account/password')
    .send({currentPassword, newPassword: NEW_PASSWORD});
}

function deleteAccount(member, {password = PASSWORD, scope = 'account'} = {}) {
  return requestAs(member).post('/account/deletion').send({password, scope});
}

function logIn({email}, password) {
  return requestAnonymously().post('/auth/login').send({email, password});
}

test('changes the display name', async () => {
  const {admin} = await createTeam();

  const {body} = await requestAs(admin).patch('/account').send({displayName: ' Robin\nProbe '});

  expect(body.members[0].displayName).toBe('Robin Probe');
});

describe('password change', () => {
  test.each(['NFC', 'NFD'])('accepts the new password in Unicode form %s', async form => {
    const {admin} = await createTeam();

    await changePassword(admin).expect(204);

    expect((await logIn(admin, NEW_PASSWORD.normalize(form))).status).toBe(200);
  });

  test('ends the other sessions', async () => {
    const {admin} = await createTeam();
    const otherSession = await createSession(admin.id);

    await changePassword(admin);

    expect((await requestAs(otherSession).get('/team')).body.error.code).toBe('SESSION_EXPIRED');
  });

  test("keeps the caller's session", async () => {
    const {admin} = await createTeam();

    await changePassword(admin).expect(204);

    expect((await requestAs(admin).get('/team')).status).toBe(200);
  });

  test('accepts a repeated request after a lost response', async () => {
    const {admin} = await createTeam();
    await changePassword(admin).expect(204);

    expect((await changePassword(admin)).status).toBe(204);
  });

  test('rejects an incorrect current password', async () => {
    const {admin} = await createTeam();

    const {body} = await changePassword(admin, 'incorrect').expect(403);

    expect(body.error).toMatchObject({code: 'WRONG_PASSWORD', field: 'currentPassword'});
  });
});

describe('account deletion', () => {
  test('leaves no name or address in the database', async () => {
    const {team} = await createTeam();
    const member = await createMember(team, {displayName: 'Marker Name'});
    await logIn(member, 'incorrect');
    await requestAnonymously()
      .post('/auth/password-reset')
      .send({email: member.email, language: 'en'});

    await deleteAccount(member).expect(204);

    expect(await findRowsContaining([member.email, 'Marker Name'])).toEqual([]);
  });

  test('also deletes the record in a team that removed the person earlier', async () => {
    const {admin} = await createTeam();
    await createMember((await createTeam()).team, {email: admin.email, active: false});

    await deleteAccount(admin, {scope: 'team'}).expect(204);

    expect(await findRowsContaining([admin.email])).toEqual([]);
  });

  test("keeps the member's leads and their files for the team", async () => {
    const {team, admin, event} = await createTeam();
    const member = await createMember(team);
    const photoId = await addPhoto(member, await saveLead(member, event));

    await deleteAccount(member).expect(204);
    await runQueuedJobs(taskList);

    const {leads} = await pullLeads(admin, event);
    expect(leads).toMatchObject([{ownerId: member.id, uploadedMediaIds: [photoId]}]);
    expect(await countMedia(team)).toEqual({rowCount: 1, fileCount: 2});
  });

  test('deletes the rows and files of the team with its only member', async () => {
    const {team, admin, event} = await createTeam();
    const removedMember = await createMember(team, {active: false});
    const lead = await saveLead(admin, event);
    await addPhoto(admin, lead);

    await deleteAccount(admin, {scope: 'team'}).expect(204);
    await runQueuedJobs(taskList);

    const ids = [team.id, event.id, lead.id, admin.id, removedMember.id];
    expect(await findRowsContaining(ids)).toEqual([]);
    expect(existsSync(getTeamDirectory(team.id))).toBe(false);
  });

  test('deletes the team without a deadlock while a withdrawal is being stored', async () => {
    const {team, admin, event} = await createTeam();
    const lead = await saveLead(admin, event, {lastName: 'Probe', email: 'alex@probe.example'});
    const withdrawal = {id: randomUUID(), purposeIds: null, signatureIds: [], createdBy: admin.id};
    let deletion;

    await updateLead(team.id, lead.id, async (storedLead, {timestamp}) => {
      deletion = deleteAccount(admin, {scope: 'team'}).then(({status}) => status);
      await expect.poll(countBlockedStatements, {timeout: 10_000}).toBe(1);
      return {...storedLead, consentWithdrawals: [{...withdrawal, createdAt: timestamp}]};
    });

    expect(await deletion).toBe(204);
  });

  test("answers another device's refresh with ACCOUNT_DELETED", async () => {
    const {team} = await createTeam();
    const member = await createMember(team);
    const {refreshToken} = await createSession(member.id);

    await deleteAccount(member);

    const {body} = await requestAnonymously().post('/auth/refresh').send({refreshToken});
    expect(body.error.code).toBe('ACCOUNT_DELETED');
  });

  test.each(['account', 'team'])(
    'answers a repeated request with the scope %s with ACCOUNT_DELETED',
    async scope => {
      const {team, admin} = await createTeam();
      const member = scope === 'team' ? admin : await createMember(team);
      await deleteAccount(member, {scope}).expect(204);

      expect((await deleteAccount(member, {scope})).body.error.code).toBe('ACCOUNT_DELETED');
    },
  );

  test('keeps the team when the only other member left after the confirmation', async () => {
    const {team, admin} = await createTeam();
    await deleteAccount(await createMember(team)).expect(204);

    const {body} = await deleteAccount(admin, {scope: 'account'});

    expect(body.error.code).toBe('DELETION_SCOPE_CHANGED');
    await requestAs(admin).get('/team').expect(200);
  });

  test("refuses the team's deletion when a member joined after the confirmation", async () => {
    const {team, admin} = await createTeam();
    await createMember(team, {role: 'admin'});

    const {body} = await deleteAccount(admin, {scope: 'team'});

    expect(body.error.code).toBe('DELETION_SCOPE_CHANGED');
  });

  test('rejects an incorrect password', async () => {
    const {admin} = await createTeam();

    expect((await deleteAccount(admin, {password: 'incorrect'})).body.error.code).toBe(
      'WRONG_PASSWORD',
    );
  });

  test('rejects the last admin while other members remain', async () => {
    const {team, admin} = await createTeam();
    await createMember(team);

    expect((await deleteAccount(admin)).body.error.code).toBe('LAST_ADMIN');
  });
});
