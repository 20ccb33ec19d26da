import {getPasswordError, INVITE_CODE_ALPHABET, normalizeInviteCode} from './account.js';

test.each(['k7m-4qx', ' K7M 4QX ', 'K7M4QX'])('reads the invite code %j', input => {
  expect(normalizeInviteCode(input)).toBe('K7M4QX');
});

test.each([
  'Join Acme on Fairjot: open the app, choose “Join team” and enter the code K7M4QX.',
  'Treten Sie BRANDT auf Fairjot bei: App öffnen, „Beitreten“ wählen und den Code K7M4QX eingeben.',
  'K7MJoin Acme on Fairjot and enter the code K7M4QX.\nThanks',
])('reads the invite code in the pasted text %j', text => {
  expect(normalizeInviteCode(text)).toBe('K7M4QX');
});

test('has no look-alike characters in invite codes', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

test.each([
  ['1234567', 'PASSWORD_TOO_SHORT'],
  ['12345678', null],
  ['ü'.repeat(36), null],
  ['ü'.repeat(37), 'PASSWORD_TOO_LONG'],
])('judges the password %j as %s', (password, expected) => {
  expect(getPasswordError(password)).toBe(expected);
});
