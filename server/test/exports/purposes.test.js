import {randomUUID} from 'node:crypto';
import {createConsentSnapshot, createDefaultPurpose} from '@fairjot/domain';
import {describe, expect, test} from 'vitest';
import {writeLeadRecord} from '../../src/exports/pdf/writeLeadRecord.js';
import {writePdfReport} from '../../src/exports/pdf/writePdfReport.js';
import {writeCsv} from '../../src/exports/table/writeCsv.js';
import {writeExcel} from '../../src/exports/table/writeExcel.js';
import {writeVCards} from '../../src/exports/writeVCards.js';
import {parseCsv, parseExcel, parseVCards, readPdfText} from './parsers.js';
import {buildLead, buildMail, buildSignature, MEMBER, runWriter} from './reportFactories.js';

const [EMAIL, PHONE] = ['email', 'phone'].map(channel =>
  createDefaultPurpose(randomUUID(), channel, {name: 'Acme', language: 'en'}),
);
const TEAM = {
  name: 'Acme',
  primaryColor: '#0F766E',
  consentTexts: {de: '', en: 'I agree.'},
  consentPurposes: [EMAIL, PHONE],
  privacyUrl: 'https://acme.example/privacy',
  isDoubleOptIn: true,
};
const SIGNATURE = {...buildSignature(), ...createConsentSnapshot(TEAM, 'en', [EMAIL.id])};
const CONFIRMED_LEAD = buildLead({
  email: 'alex@probe.example',
  attachments: [SIGNATURE],
  sentMails: [buildMail({optInSignatureId: SIGNATURE.id, confirmedAt: '2027-04-07T10:00:00.000Z'})],
});
const WITHDRAWN_LEAD = {
  ...CONFIRMED_LEAD,
  consentWithdrawals: [
    {
      purposeIds: null,
      signatureIds: [],
      createdBy: MEMBER.id,
      createdAt: '2027-04-08T10:00:00.000Z',
    },
  ],
};

const exportLead = (writeFile, lead, team = TEAM) => runWriter(writeFile, [lead], {team});
const readRow = async (lead, team) => parseCsv(await exportLead(writeCsv, lead, team))[0];
const readNote = file => parseVCards(file)[0].getFirstPropertyValue('note');

describe('the tables', () => {
  test('hold one status per purpose, and the time of the confirmation', async () => {
    expect(await readRow(CONFIRMED_LEAD)).toMatchObject({
      'Consent: Email': 'Granted',
      'Consent: Email, confirmed (Europe/Berlin)': '2027-04-07 12:00',
      'Consent: Phone': 'Declined',
    });
  });

  test('hold the boxes as they were shown and ticked', async () => {
    const [row] = await parseExcel(await exportLead(writeExcel, CONFIRMED_LEAD));
    expect(row['Purposes as signed'].split('\n').slice(1)).toEqual([
      `Ticked: ${EMAIL.texts.en}`,
      `Not ticked: ${PHONE.texts.en}`,
      'Privacy notice: https://acme.example/privacy',
    ]);
  });

  test('hold the time of a withdrawal beside the proof', async () => {
    expect(await readRow(WITHDRAWN_LEAD)).toMatchObject({
      Consent: 'No',
      'Consent text': expect.stringContaining('I agree.'),
      'Consent withdrawn (Europe/Berlin)': '2027-04-08 12:00',
      'Consent: Email': 'Withdrawn',
      'Consent: Email, withdrawn (Europe/Berlin)': '2027-04-08 12:00',
    });
  });

  test('claim no purpose for a signature that holds only a text', async () => {
    const row = await readRow(buildLead({attachments: [buildSignature()]}));
    expect(row).toMatchObject({Consent: 'Yes', 'Consent: Email': 'Not asked'});
  });

  test.each([
    ['a box for email', 'Yes', SIGNATURE],
    ['only a text', 'No', buildSignature()],
  ])('after an unsubscribe, read a signature with %s as %s', async (_, expectedText, signature) => {
    const lead = buildLead({email: 'alex@probe.example', attachments: [signature]});
    const getOptOutTime = () => '2027-04-08T10:00:00.000Z';

    const [row] = parseCsv(await runWriter(writeCsv, [lead], {team: TEAM, getOptOutTime}));

    expect(row).toMatchObject({Consent: expectedText, 'Consent: Email': 'Withdrawn'});
  });

  test('mark a purpose that the team has removed', async () => {
    const row = await readRow(CONFIRMED_LEAD, {...TEAM, consentPurposes: []});
    expect(row['Consent: Email (removed)']).toBe('Granted');
  });

  test('keep the order of the other columns', async () => {
    const headers = Object.keys(await readRow(buildLead(), {...TEAM, consentPurposes: []}));
    expect(Object.keys(await readRow(buildLead())).slice(0, headers.length)).toEqual(headers);
  });
});

describe.each([
  ['a vCard', writeVCards, readNote],
  ['the report', writePdfReport, readPdfText],
  ["a lead's record", writeLeadRecord, readPdfText],
])('%s', (_name, writeFile, readText) => {
  test('holds one status per purpose, and the time of the confirmation', async () => {
    expect(readText(await exportLead(writeFile, CONFIRMED_LEAD))).toMatch(
      /Email:? Granted, confirmed on 7 Apr 2027, 12:00\s+Phone:? Declined/,
    );
  });

  test('marks a withdrawn consent', async () => {
    expect(readText(await exportLead(writeFile, WITHDRAWN_LEAD))).toMatch(
      /Consent withdrawn (on )?8 Apr 2027, 12:00/,
    );
  });
});

test("a lead's record holds the boxes as they were ticked", async () => {
  expect(readPdfText(await exportLead(writeLeadRecord, CONFIRMED_LEAD))).toContain(
    `Not ticked: ${PHONE.texts.en}`,
  );
});

test("a lead's record names who recorded a withdrawal", async () => {
  expect(readPdfText(await exportLead(writeLeadRecord, WITHDRAWN_LEAD))).toMatch(
    /Robin Beispiel, 8 Apr 2027,.*Whole consent/,
  );
});
