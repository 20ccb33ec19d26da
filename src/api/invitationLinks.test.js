import {createInvitationLink, parseInvitation} from './invitationLinks';

const INVITATION = {serverOrigin: 'https://leads.acme.example:8443', inviteCode: 'K7M4QX'};

test('puts the invite code in the fragment', () => {
  expect(createInvitationLink(INVITATION)).toBe('https://leads.acme.example:8443/join#K7M4QX');
});

test.each([
  'fairjot://join?server=https://leads.acme.example:8443#K7M4QX',
  'https://leads.acme.example:8443/join#K7M4QX',
  'https://leads.acme.example:8443/join?source=chat#K7M4QX',
  'Join BRANDT on Fairjot: <https://leads.acme.example:8443/join#K7M4QX>.',
])('reads the invitation in %j', text => {
  expect(parseInvitation(text)).toEqual(INVITATION);
});

test.each([
  'K7M4QX',
  'https://leads.acme.example/join#K7M4Q',
  'https://leads.acme.example/join#K7M4QXX',
  'fairjot://join#K7M4QX',
  'fairjot://join?server=https://leads.acme.example@other.example#K7M4QX',
])('finds no invitation in %j', text => {
  expect(parseInvitation(text)).toBeNull();
});
