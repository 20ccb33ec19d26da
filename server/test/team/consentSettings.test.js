import {randomUUID} from 'node:crypto';
import {createDefaultConsentTexts, createDefaultPurpose} from '@fairjot/domain';
import {expect, test} from 'vitest';
import {requestAs} from '../support/api.js';
import {createTeam} from '../support/factories.js';

const buildPurpose = overrides => ({
  ...createDefaultPurpose(randomUUID(), 'email', {name: 'Acme', language: 'en'}),
  ...overrides,
});

async function patchTeam(changes, teamOverrides) {
  const {admin} = await createTeam(teamOverrides);
  return (await requestAs(admin).patch('/team').send(changes)).body;
}

test('normalizes the texts and purposes', async () => {
  const {team} = await patchTeam({
    consentTexts: {de: ' Ja.\r\nWirklich. ', en: '🙂'.repeat(5000)},
    consentPurposes: [buildPurpose({name: ' News ', texts: {de: 'Per\nE-Mail', en: 'By email '}})],
  });

  expect(team).toMatchObject({
    consentTexts: {de: 'Ja.\nWirklich.', en: '🙂'.repeat(5000)},
    consentPurposes: [{name: 'News', texts: {de: 'Per E-Mail', en: 'By email'}}],
  });
});

test.each([
  ['consentTexts.de', {consentTexts: {de: ' ', en: ''}}],
  ['consentTexts.en', {consentTexts: {de: '', en: 'x'.repeat(5001)}}],
  ['consentPurposes.0.texts.en', {consentPurposes: [buildPurpose({texts: {de: 'Ja', en: ''}})]}],
  ['consentPurposes.1.name', {consentPurposes: [buildPurpose(), buildPurpose()]}],
  ['consentPurposes', {consentPurposes: Array.from({length: 7}, buildPurpose)}],
])('rejects an invalid %s', async (field, changes) => {
  const {error} = await patchTeam(changes);

  expect(error).toMatchObject({code: 'VALIDATION_FAILED', field});
});

test('rejects a new language in which a stored purpose has no text', async () => {
  const consentPurposes = [buildPurpose({texts: {de: '', en: 'By email'}})];

  const {error} = await patchTeam({consentTexts: {de: 'Ja.', en: 'Yes.'}}, {consentPurposes});

  expect(error.field).toBe('consentPurposes.0.texts.de');
});

test('renames the company in the default texts', async () => {
  const consentTexts = createDefaultConsentTexts('Acme').consent;

  const {team} = await patchTeam(
    {name: 'Nordlicht'},
    {consentTexts, consentPurposes: [buildPurpose()]},
  );

  const {consent, email} = createDefaultConsentTexts('Nordlicht');
  expect(team).toMatchObject({consentTexts: consent, consentPurposes: [{texts: email}]});
});

test('renames the company in the default text of format version 1', async () => {
  const createText = teamName =>
    `I agree that ${teamName} may store my contact details and the notes from our conversation, and may contact me about its products and services by email or phone. I can withdraw this consent at any time with effect for the future.`;

  const {team} = await patchTeam(
    {name: 'Nordlicht'},
    {consentTexts: {de: '', en: createText('Acme')}},
  );

  expect(team.consentTexts).toEqual({de: '', en: createText('Nordlicht')});
});

test('leaves an edited text alone on a rename', async () => {
  const consentTexts = {de: '', en: 'Acme may keep my card.'};

  const {team} = await patchTeam({name: 'Nordlicht'}, {consentTexts});

  expect(team.consentTexts).toEqual(consentTexts);
});
