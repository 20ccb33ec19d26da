import {randomUUID} from 'node:crypto';
import bcrypt from 'bcrypt';
import {Event, Member, Team} from '../../src/models/index.js';
import {generateInviteCode} from '../../src/services/inviteCodes.js';
import {createSession} from '../../src/services/sessions.js';
import {createWrappedDataKey} from '../../src/services/teamKeys.js';

export const PASSWORD = 'correct horse battery';

// The minimum cost keeps the factories fast.
const passwordHash = bcrypt.hashSync(PASSWORD, 4);

export function createEmail() {
  return `${randomUUID()}@probe.example`;
}

/** Returns the member's attributes with the `accessToken` and `refreshToken` of a new session. */
export async function createMember(team, attributes = {}) {
  const member = await Member.create({
    teamId: team.id,
    email: createEmail(),
    displayName: 'Sam Muster',
    isEmailConfirmed: true,
    role: 'member',
    passwordHash,
    ...attributes,
  });
  const {accessToken, refreshToken} = await createSession(member.id);
  return {...member.get(), accessToken, refreshToken};
}

export function createEvent(team, attributes = {}) {
  return Event.create({
    teamId: team.id,
    name: 'Industry Fair 2027',
    startDate: '2027-04-05',
    endDate: '2027-04-09',
    timeZone: 'Europe/Berlin',
    ...attributes,
  });
}

/** Creates a team with one admin and one event, and without criteria, guide or templates. */
export async function createTeam(attributes = {}) {
  const id = randomUUID();
  const team = await Team.create({
    id,
    name: 'Acme',
    language: 'en',
    inviteCode: await generateInviteCode(),
    wrappedDataKey: createWrappedDataKey(id),
    primaryColor: '#0F766E',
    consentTexts: {de: '', en: 'I agree that Acme stores my contact details.'},
    ...attributes,
  });
  const admin = await createMember(team, {role: 'admin', displayName: 'Robin Beispiel'});
  return {team, admin, event: await createEvent(team)};
}

export function buildEventInput(attributes = {}) {
  return {
    name: 'Autumn Expo',
    startDate: '2027-10-04',
    endDate: '2027-10-06',
    timeZone: 'Europe/Berlin',
    ...attributes,
  };
}

export function buildRegistration(attributes = {}) {
  return {
    email: createEmail(),
    password: PASSWORD,
    displayName: 'Alex Probe',
    language: 'en',
    ...attributes,
  };
}
