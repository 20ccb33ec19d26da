import {FORMAT_VERSION} from '@fairjot/domain';
import {startFakeApi} from './startFakeApi.js';

const ACCOUNT = {
  email: 'kim@probe.example',
  password: 'a long password',
  displayName: 'Kim Probe',
  language: 'en',
};

let fake;
beforeAll(async () => {
  fake = await startFakeApi();
});
beforeEach(() => fake.reset());
afterAll(() => fake.stop());

async function registerAccount(attributes) {
  const response = await fetch(`${fake.apiUrl}/auth/register`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({...ACCOUNT, ...attributes}),
  });
  return response.json();
}

test('identifies itself as a Fairjot server of the current format', async () => {
  const response = await fetch(`${fake.apiUrl}/server`);
  expect(await response.json()).toEqual({product: 'fairjot', formatVersion: FORMAT_VERSION});
});

test('makes the founder of a team its only admin', async () => {
  const {memberId} = await registerAccount({companyName: 'Probe AG'});
  expect(fake.state.snapshot).toMatchObject({
    team: {name: 'Probe AG'},
    members: [{id: memberId, role: 'admin'}],
  });
});

test('adds a member who has the invite code', async () => {
  const {memberId} = await registerAccount({inviteCode: fake.state.snapshot.team.inviteCode});
  expect(fake.state.snapshot.members.at(-1)).toMatchObject({id: memberId, role: 'member'});
});

test.each([
  ['INVITE_CODE_INVALID', {inviteCode: 'AAAAAA'}],
  ['EMAIL_TAKEN', {companyName: 'Probe AG', email: 'tom@acme.example'}],
])('answers %s to %j', async (code, attributes) => {
  expect((await registerAccount(attributes)).error.code).toBe(code);
});
