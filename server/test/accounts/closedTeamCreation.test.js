import {expect, test, vi} from 'vitest';
import {requestAnonymously} from '../support/api.js';
import {buildRegistration, createTeam} from '../support/factories.js';

// The configuration is read when the imports above are evaluated.
vi.hoisted(() => vi.stubEnv('TEAM_CREATION', 'closed'));

function postRegistration(attributes) {
  return requestAnonymously().post('/auth/register').send(buildRegistration(attributes));
}

test('refuses a new team', async () => {
  const {body} = await postRegistration({companyName: 'Acme'});

  expect(body.error.code).toBe('TEAM_CREATION_CLOSED');
});

test('lets a member join', async () => {
  const {team} = await createTeam();

  expect((await postRegistration({inviteCode: team.inviteCode})).status).toBe(200);
});
