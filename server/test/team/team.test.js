import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {requestAnonymously, requestAs} from '../support/api.js';
import {buildRegistration, createMember, createTeam} from '../support/factories.js';
import {createLink} from '../support/mail.js';

describe('snapshot', () => {
  async function getEtag(member) {
    return (await requestAs(member).get('/team')).get('ETag');
  }

  function requestTeamWithEtag(member, etag) {
    return requestAs(member).get('/team').set({'If-None-Match': etag, 'Cache-Control': 'no-cache'});
  }

  test('hides the invite code from a member', async () => {
    const {team} = await createTeam();

    const {body} = await requestAs(await createMember(team)).get('/team');

    expect(body.team.inviteCode).toBeNull();
  });

  test.each(['', 'W/'])('answers 304 to a current ETag with prefix "%s"', async prefix => {
    const {admin} = await createTeam();

    const response = await requestTeamWithEtag(admin, prefix + (await getEtag(admin)));

    expect(response.status).toBe(304);
  });

  test('answers in full after a member joined', async () => {
    const {team, admin} = await createTeam();
    const etag = await getEtag(admin);

    await requestAnonymously()
      .post('/auth/register')
      .send(buildRegistration({inviteCode: team.inviteCode}));

    expect((await requestTeamWithEtag(admin, etag)).body.members).toHaveLength(2);
  });

  test("answers in full to another member's ETag", async () => {
    const {team, admin} = await createTeam();

    const response = await requestTeamWithEtag(await createMember(team), await getEtag(admin));

    expect(response.status).toBe(200);
  });
});

describe('team fields', () => {
  test('turns the checklist off', async () => {
    const {admin} = await createTeam();

    const {body} = await requestAs(admin).patch('/team').send({hasChecklist: false});

    expect(body.team.hasChecklist).toBe(false);
  });

  test('stores the disabled report stages', async () => {
    const {admin} = await createTeam();

    const {body} = await requestAs(admin)
      .patch('/team')
      .send({disabledStages: ['consent']});

    expect(body.team.disabledStages).toEqual(['consent']);
  });

  test.each([
    ['primaryColor', ' f80 ', '#FF8800'],
    ['privacyUrl', 'acme.example/privacy', 'https://acme.example/privacy'],
    ['privacyUrl', null, ''],
    ['mailFooter', 'Acme GmbH\r\nKöln\n', 'Acme GmbH\nKöln'],
  ])('normalizes %s in case %#', async (field, value, expectedValue) => {
    const {admin} = await createTeam();

    const {body} = await requestAs(admin)
      .patch('/team')
      .send({[field]: value});

    expect(body.team[field]).toBe(expectedValue);
  });

  test.each([
    ['name', ''],
    ['primaryColor', 'orange'],
    ['privacyUrl', 'javascript:alert(1)'],
    ['logoId', randomUUID()],
  ])('rejects an invalid %s', async (field, value) => {
    const {admin} = await createTeam();

    const {body} = await requestAs(admin)
      .patch('/team')
      .send({[field]: value});

    expect(body.error).toMatchObject({code: 'VALIDATION_FAILED', field});
  });

  test('ignores a field that clients cannot set', async () => {
    const {team, admin} = await createTeam();

    const {body} = await requestAs(admin).patch('/team').send({inviteCode: 'AAAAAA'});

    expect(body.team.inviteCode).toBe(team.inviteCode);
  });

  test('invalidates the previous invite code on regeneration', async () => {
    const {team, admin} = await createTeam();

    await requestAs(admin).post('/team/invite-code');

    const {body} = await requestAnonymously()
      .post('/auth/register')
      .send(buildRegistration({inviteCode: team.inviteCode}));
    expect(body.error.code).toBe('INVITE_CODE_INVALID');
  });
});

describe('criteria', () => {
  const need = {id: randomUUID(), name: 'Need', weight: 2};
  const budget = {id: randomUUID(), name: 'Budget', weight: 1};

  test('replaces the list in the given order', async () => {
    const {admin} = await createTeam();
    await requestAs(admin)
      .put('/criteria')
      .send({criteria: [need, {...budget, id: randomUUID()}]});

    const {body} = await requestAs(admin)
      .put('/criteria')
      .send({criteria: [budget, need]});

    expect(body.criteria).toEqual([budget, need]);
  });

  test('rejects two criteria with one name', async () => {
    const {admin} = await createTeam();

    const {body} = await requestAs(admin)
      .put('/criteria')
      .send({criteria: [need, {...budget, name: ' need '}]});

    expect(body.error.field).toBe('criteria.1.name');
  });

  test.each([0, 11])('rejects the weight %d', async weight => {
    const {admin} = await createTeam();

    const {body} = await requestAs(admin)
      .put('/criteria')
      .send({criteria: [{...need, weight}]});

    expect(body.error.field).toBe('criteria.0.weight');
  });
});

describe('mail templates', () => {
  const template = {id: randomUUID(), name: 'Thanks', subject: 'Hi', body: 'Hello {{firstName}},'};
  const path = `/templates/${template.id}`;

  test('replaces a template with the same id', async () => {
    const {admin} = await createTeam();
    await requestAs(admin)
      .put(path)
      .send({...template, name: 'Draft'});

    const {body} = await requestAs(admin).put(path).send(template);

    expect(body.templates).toEqual([{...template, language: 'en', materialIds: []}]);
  });

  test('stores the language and the default materials that exist', async () => {
    const {admin} = await createTeam();
    const materialId = await createLink(admin);

    const {body} = await requestAs(admin)
      .put(path)
      .send({...template, language: 'de', materialIds: [randomUUID(), materialId]});

    expect(body.templates).toMatchObject([{language: 'de', materialIds: [materialId]}]);
  });

  test('drops a deleted material from the default materials', async () => {
    const {admin} = await createTeam();
    const materialIds = [await createLink(admin), await createLink(admin)];
    await requestAs(admin)
      .put(path)
      .send({...template, materialIds});

    const {body} = await requestAs(admin).delete(`/materials/${materialIds[0]}`);

    expect(body.templates[0].materialIds).toEqual([materialIds[1]]);
  });

  test.each(['subject', 'body'])('names an unknown placeholder in the %s', async field => {
    const {admin} = await createTeam();

    const {body} = await requestAs(admin)
      .put(path)
      .send({...template, [field]: '{{nickname}}'});

    expect(body.error).toMatchObject({field, message: expect.stringContaining('{{nickname}}')});
  });

  test('deletes a template', async () => {
    const {admin} = await createTeam();
    await requestAs(admin).put(path).send(template).expect(200);

    expect((await requestAs(admin).delete(path)).body.templates).toEqual([]);
  });
});
