import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {Team} from '../../src/models/index.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {buildEventInput, buildRegistration, createTeam} from '../support/factories.js';

let lastHostNumber = 0;

/** Each request comes from a new address by default, since an address can create few teams. */
function postRegistration(attributes, ipAddress = `203.0.113.${++lastHostNumber}`) {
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

    expect([team.consentTexts[language], criteria[0].name, templates[0].name]).toEqual([
      expect.stringContaining(consent),
      criterion,
      name,
    ]);
  });

  test('gives a team a template in each language, its own first', async () => {
    const {templates} = await registerAndGetSnapshot({companyName: 'Acme', language: 'de'});

    expect(templates.map(({language}) => language)).toEqual(['de', 'en']);
  });

  test('gives a team the purposes email and phone', async () => {
    const {team} = await registerAndGetSnapshot({companyName: 'Acme'});

    expect(team.consentPurposes.map(({channel}) => channel)).toEqual(['email', 'phone']);
  });

  test.each(['en', 'de'])('accepts its own default content in language %s', async language => {
    const {body: tokens} = await postRegistration({companyName: 'Acme', language});
    const eventPath = `/events/${randomUUID()}`;
    const {body: snapshot} = await requestAs(tokens).put(eventPath).send(buildEventInput());
    const {questions, criteria, templates} = snapshot;

    await requestAs(tokens).put(`${eventPath}/questions`).send({questions}).expect(200);
    await requestAs(tokens).put('/criteria').send({criteria}).expect(200);
    const {body} = await requestAs(tokens).put(`/templates/${templates[0].id}`).send(templates[0]);

    expect(body).toEqual({...snapshot, revision: body.revision});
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

describe('the limit on new teams', () => {
  function createTeams(ipAddresses) {
    return Promise.all(
      ipAddresses.map(ipAddress => postRegistration({companyName: 'Acme'}, ipAddress)),
    );
  }

  test('accepts five of eight simultaneous registrations from one address', async () => {
    const responses = await createTeams(Array(8).fill('198.51.100.1'));

    expect(responses.filter(response => response.ok)).toHaveLength(5);
  });

  test('says how long the sixth team has to wait', async () => {
    await createTeams(Array(5).fill('198.51.100.2'));

    const [response] = await createTeams(['198.51.100.2']);

    expect(response.body.error.code).toBe('TEAM_LIMIT_REACHED');
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(23 * 60 * 60);
  });

  test('counts the addresses of one IPv6 network together', async () => {
    await createTeams([1, 2, 3, 4, 5].map(index => `2001:db8:0:${index}::${index}`));

    const [response] = await createTeams(['2001:db8:0:ff::1']);

    expect(response.status).toBe(429);
  });

  test('does not count refused registrations', async () => {
    const {admin} = await createTeam();
    const attributes = {companyName: 'Acme', email: admin.email};
    await Promise.all(
      Array.from({length: 5}, () => postRegistration(attributes, '198.51.100.3').expect(409)),
    );

    const [response] = await createTeams(['198.51.100.3']);

    expect(response.status).toBe(200);
  });

  test('does not apply to joining', async () => {
    const {team} = await createTeam();
    await createTeams(Array(6).fill('198.51.100.4'));

    const response = await postRegistration({inviteCode: team.inviteCode}, '198.51.100.4');

    expect(response.status).toBe(200);
  });
});

test('limits unknown invite codes per IPv6 network', async () => {
  const guessCode = index => postRegistration({inviteCode: '000000'}, `2001:db8:1::${index}`);
  for (let index = 0; index < 100; index++) {
    await guessCode(index).expect(400);
  }

  expect((await guessCode(100)).status).toBe(429);
});
