import {LIMITS} from '@fairjot/domain';
import {expect, test} from 'vitest';
import {interpretLines} from '../../src/recognition/interpretScan.js';
import {createLines} from './support/textCards.js';

const BADGE = ['^Alex Probe', 'Nordlicht Systeme GmbH'];
const CARD = [...BADGE, 'alex.probe@nordlicht.example'];
const PROFILE_URL = 'https://www.linkedin.com/in/alex-probe';

const readFields = (texts, ...codeTexts) => interpretLines(createLines(texts), codeTexts).fields;

function readCodeFields(...parameters) {
  const {badgeCode, profileUrl, website} = readFields(...parameters);
  return Object.fromEntries(
    Object.entries({badgeCode, profileUrl, website}).filter(([, value]) => value),
  );
}

test.each([
  '4711081542',
  'https://expo.example/v/ABXKQ',
  'Alex^Probe^Nordlicht^471108',
  '{"ticket":"k3v9","lead":"AB12CD34EF"}',
])('keeps %s as the code of a badge', codeText => {
  expect(readCodeFields(BADGE, codeText)).toEqual({badgeCode: codeText});
});

test.each(['https://expo.example', PROFILE_URL, 'BEGIN:VCARD\nEND:VCARD'])(
  'identifies a lead without a name by %j',
  codeText => {
    expect(readFields([], codeText).badgeCode).toBe(codeText.replace('\n', ' '));
  },
);

test.each([
  ['a profile', BADGE, PROFILE_URL],
  ["the organizer's home page", BADGE, 'https://expo.example/'],
  ["a page of the card's company", CARD, 'https://nordlicht.example/team/4711'],
  ['a short link that colleagues can share', CARD, 'https://qr.example/bdXyz'],
])('keeps %s as a link and not as a badge code', (name, texts, codeText) => {
  expect(readCodeFields(texts, codeText)).toEqual({profileUrl: codeText});
});

test("takes the home page of the card's company as its website", () => {
  expect(readCodeFields(CARD, 'www.nordlicht.example')).toEqual({
    website: 'https://www.nordlicht.example',
  });
});

test("keeps a vCard's profile as a link, and its text as no badge code", () => {
  const vCard = `BEGIN:VCARD\nN:Probe;Alex\nURL:${PROFILE_URL}\nEND:VCARD`;

  expect(readCodeFields([], vCard)).toEqual({profileUrl: PROFILE_URL});
});

test('prefers an id to a URL on the same badge', () => {
  expect(readFields(BADGE, 'https://expo.example/app', '471108').badgeCode).toBe('471108');
});

test('keeps the id beside a contact code', () => {
  expect(readFields([], 'MECARD:N:Probe,Alex;;', '471108')).toMatchObject({
    lastName: 'Probe',
    badgeCode: '471108',
  });
});

test.each([
  ['mailto:alex@probe.example?subject=Hello', {email: 'alex@probe.example'}],
  ['tel:+49351555012', {phone: '+49351555012'}],
])('reads %s as contact data', (codeText, expectedFields) => {
  expect(readFields(BADGE, codeText)).toMatchObject(expectedFields);
});

test.each(['0351555012', 'Ticket: 0351 555 012'])('takes the printed id %s for no phone', line => {
  expect(readFields([...BADGE, line], 'https://expo.example/v?id=0351555012').phone).toBe('');
});

test('keeps a phone number that differs from the id', () => {
  expect(readFields([...BADGE, 'Tel. 0351 555012'], '4711081542').phone).toBe('0351 555012');
});

test.each([
  'WIFI:T:WPA;S:Nordlicht;P:secret2027;;',
  'geo:51.0504,13.7373',
  'SMSTO:+49351555012:Hello',
  'MATMSG:TO:info@nordlicht.example;SUB:Hello;;',
  'BEGIN:VEVENT\nSUMMARY:Open day\nEND:VEVENT',
])('does not keep %j, which colleagues share, as a badge code', codeText => {
  expect(readCodeFields(CARD, codeText)).toEqual({});
});

test('keeps no truncated address as a link', () => {
  const codeText = `${PROFILE_URL}?${'x'.repeat(LIMITS.urlLength)}`;

  expect(readFields(CARD, codeText)).not.toHaveProperty('profileUrl');
});

test('truncates an overlong code between characters', () => {
  const start = `${'7'.repeat(LIMITS.badgeCodeLength - 1)}🎫`;

  expect(readFields([], `${start}7`).badgeCode).toBe(start);
});

test('keeps the start of an overlong code', () => {
  expect(readFields([], '7'.repeat(7000)).badgeCode).toHaveLength(LIMITS.badgeCodeLength);
});
