import {expect, test} from 'vitest';
import {requestPublicUrl} from '../support/api.js';
import {createTeam} from '../support/factories.js';

test('is the same page for a request that names an invite code', async () => {
  const {team} = await createTeam();

  const response = await requestPublicUrl(`/join?inviteCode=${team.inviteCode}`);

  expect(response.text).toBe((await requestPublicUrl('/join')).text);
});

test.each([
  ['de-AT', 'In Fairjot öffnen'],
  ['fr', 'Open in Fairjot'],
])('answers a browser in %s with "%s"', async (language, expectedLabel) => {
  const response = await requestPublicUrl('/join').set('Accept-Language', language);

  expect(response.text).toContain(expectedLabel);
});
