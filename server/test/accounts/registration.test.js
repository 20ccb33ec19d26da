import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {Team} from '../../src/models/index.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {
  buildEventInput,
  buildRegistration,
  createMember,
  createTeam,
} from '../support/factories.js';

function postRegistration(attributes, ipAddress = '192.0.2.1') {
  return requestAnonymously()
    .post('/auth/register')
    .set('X-Forwarded-For', ipAddress)
    .send(buildRegistration(attributes));
}

async function registerAndGetSnapshot(attributes) {
  const {body: tokens} = await postRegistration(attributes).expect(200);
  const {body: snapshot} = await requestAs(tokens).get('/team').expect(200);
  return snapshot;
}

describe('with a company name', () => {
  test('makes the first user the admin of a new team', async () => {
    const snapshot = await registerAndGetSnapshot({companyName: ' Acme '});

    expect(snapshot).toMatchObject({team: {name: 'Acme'}, members: [{role: 'admin'}], events: []});
  });

  test.each([
    ['en', 'I agree that Acme', 'Need', 'Thank you'],
    ['de', 'Ich willige ein, dass Acme', 'Bedarf', 'Dankeschön'],
  ])('gives a team default content in language %s', async (language, consent, criterion, name) => {
    const {team, criteria, templates} = await registerAndGetSnapshot({
      companyName: 'Acme',
      language,
    });

    expect([team.consentText, criteria[0].name, templates[0].name]).toEqual([
      expect.stringContaining(consent),
      criterion,
      name,
    ]);
  });

  test.each(['en', 'de'])('accepts its own default content in language %s', async language => {
    const {body: tokens} = await postRegistration({companyName: 'Acme', language});
    const eventPath = `/events/${randomUUID()}`;
    const {body: snapshot} = await requestAs(tokens).put(eventPath).send(buildEventInput());
    const {questions, criteria, templates} = snapshot;

    await requestAs(tokens).put(`${eventPath}/questions`).send({questions}).expect(200);
    await requestAs(tokens).put('/criteria').send({criteria}).expect(200);
    const {body} = await requestAs(tokens).put(`/templates/${templates[0].id}`).send(templates[0]);

    expect(body).toEqual(snapshot);
  });

  test('accepts a pasted address with an umlaut domain', async () => {
    const {members} = await registerAndGetSnapshot({
      companyName: 'Acme',
      email: ' Alex.Probe@Müller-Bau.example ',
    });

    expect(members[0].email).toBe('alex.probe@müller-bau.example');
  });

  test('rejects an address that is taken in another letter case', async () => {
    const {admin} = await createTeam();

    const {body} = await postRegistration({companyName: 'Acme', email: admin.email.toUpperCase()});

    expect(body.error).toMatchObject({code: 'EMAIL_TAKEN', field: 'email'});
  });

  test('creates one team for two simultaneous registrations of an address', async () => {
    const attributes = {companyName: 'Double Tap', email: 'double@probe.example'};

    await Promise.all([postRegistration(attributes), postRegistration(attributes)]);

    expect(await Team.count({where: {name: 'Double Tap'}})).toBe(1);
  });

  test.each([
    ['email', {email: 'alex.probe'}],
    ['email', {email: undefined}],
    ['password', {password: 'short'}],
    ['password', {password: 'ü'.repeat(37)}],
    ['displayName', {displayName: ' \u200b '}],
    ['language', {language: 'fr'}],
    ['companyName', {companyName: undefined}],
    ['companyName', {companyName: 'x'.repeat(121)}],
    ['companyName', {inviteCode: 'K7M4QX'}],
  ])('names the invalid field %s in case %#', async (field, attributes) => {
    const {body} = await postRegistration({companyName: 'Acme', ...attributes});

    expect(body.error).toMatchObject({code: 'VALIDATION_FAILED', field});
  });
});

describe('with an invite code', () => {
  test('accepts the code in lowercase and with a hyphen', async () => {
    const {event} = await createTeam({inviteCode: 'K7M4QX'});

    const snapshot = await registerAndGetSnapshot({inviteCode: 'k7m-4qx'});

    expect(snapshot).toMatchObject({
      events: [{id: event.id}],
      members: [{role: 'admin'}, {role: 'member'}],
    });
  });

  test('rejects an unknown code', async () => {
    const {body} = await postRegistration({inviteCode: '000000'});

    expect(body.error).toMatchObject({code: 'INVITE_CODE_INVALID', field: 'inviteCode'});
  });

  test('rejects a valid code from an IP address that sent 100 unknown ones', async () => {
    const {team} = await createTeam();
    await Promise.all(
      Array.from({length: 100}, () =>
        postRegistration({inviteCode: '000000'}, '192.0.2.2').expect(400),
      ),
    );

    const {body} = await postRegistration({inviteCode: team.inviteCode}, '192.0.2.2');

    expect(body.error.code).toBe('RATE_LIMITED');
  });
});

describe('after removal', () => {
  async function createRemovedMember() {
    const {team, admin} = await createTeam();
    const member = await createMember(team, {role: 'admin'});
    const {body} = await requestAs(admin).delete(`/members/${member.id}`);
    return {member, rejoin: {email: member.email, inviteCode: body.team.inviteCode}};
  }

  test('restores the member id, without the admin role, for the same password', async () => {
    const {member, rejoin} = await createRemovedMember();

    const {members} = await registerAndGetSnapshot(rejoin);

    expect(members).toMatchObject([{role: 'admin'}, {id: member.id, role: 'member', active: true}]);
  });

  test('creates a new member for another password', async () => {
    const {member, rejoin} = await createRemovedMember();

    const {body} = await postRegistration({...rejoin, password: 'another password'}).expect(200);

    expect(body.memberId).not.toBe(member.id);
  });

  test('leaves the sessions from before the removal invalid', async () => {
    const {member, rejoin} = await createRemovedMember();

    await postRegistration(rejoin).expect(200);

    expect((await requestAs(member).get('/team')).status).toBe(401);
  });

  test('frees the address for a new team', async () => {
    const {member} = await createRemovedMember();

    const response = await postRegistration({email: member.email, companyName: 'Next'});

    expect(response.status).toBe(200);
  });
});
