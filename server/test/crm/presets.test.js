import {randomUUID} from 'node:crypto';
import {
  applyCrmPreset,
  CONTACT_FIELDS,
  createConsentSnapshot,
  createDefaultPurpose,
  CRM_LEAD_SOURCES,
} from '@fairjot/domain';
import {describe, expect, test} from 'vitest';
import {writeCrmFile} from '../../src/exports/crm/writeCrmFile.js';
import {getHoldReason} from '../../src/services/crm/crmSelection.js';
import {parseCsv} from '../exports/parsers.js';
import {
  buildAnswer,
  buildLead,
  buildNote,
  buildSignature,
  CAPTURED_AT,
  MEMBER,
  runWriter,
} from '../exports/reportFactories.js';

// The CRMs' own rules, written apart from the presets. A row needs one header of each list.
const CRM_RULES = {
  hubspot: {
    required: [['First Name', 'Last Name', 'Email']],
    maxLengths: {Message: 65_536},
    contact: ['Phone Number', 'Country/Region', 'Contact owner'],
  },
  salesforce: {
    required: [['Last Name'], ['Company']],
    maxLengths: {
      'First Name': 40,
      'Last Name': 80,
      Title: 128,
      Company: 255,
      Email: 80,
      Phone: 40,
      'Mobile Phone': 40,
      City: 40,
      'Postal Code': 20,
      Country: 80,
      Description: 32_000,
    },
    contact: ['Phone', 'Country', 'Record Owner'],
  },
  dynamics: {
    required: [['Topic'], ['Last Name']],
    maxLengths: {
      Topic: 300,
      'First Name': 50,
      'Last Name': 50,
      'Job Title': 100,
      'Company Name': 100,
      Email: 100,
      'Business Phone': 50,
      'Mobile Phone': 20,
      Website: 200,
      'Street 1': 250,
      City: 80,
      'ZIP/Postal Code': 20,
      'Country/Region': 80,
      Description: 2000,
    },
    contact: ['Business Phone', 'Country/Region', 'Owner'],
  },
  pipedrive: {
    required: [['Lead - Title'], ['Person - Name', 'Organization - Name']],
    maxLengths: {'Lead - Title': 255, 'Person - Name': 255},
    contact: ['Person - Phone - Work', 'Organization - Address', 'Lead - Owner'],
  },
};

const OWNER = {...MEMBER, email: 'robin@acme.example'};
const EVENT = {id: randomUUID(), name: 'Industry Fair', timeZone: 'Europe/Berlin'};
const [EMAIL, PHONE] = ['email', 'phone'].map(channel =>
  createDefaultPurpose(randomUUID(), channel, {name: 'Acme', language: 'en'}),
);
const TEAM = {consentTexts: {de: '', en: 'I agree.'}, consentPurposes: [EMAIL, PHONE]};
const UNSUBSCRIBED = {getOptOutTime: () => '2027-04-08T10:00:00.000Z'};

function exportFile(leads, {preset = 'salesforce', columns, ...report} = {}) {
  const crmSettings = columns ? {preset, columns} : applyCrmPreset(null, preset);
  const team = {...TEAM, crmSettings};
  return runWriter(writeCrmFile, leads, {team, event: EVENT, members: [OWNER], ...report});
}

async function exportRow(fields, options) {
  const lead = buildLead({company: 'Nordwerk', email: 'alex@probe.example', ...fields});
  return parseCsv(await exportFile([lead], options))[0];
}

async function exportCell(column, fields, options) {
  const columns = [
    {id: 'added', header: 'Cell', ...column},
    {id: 'id', source: 'leadId', header: 'Id'},
  ];
  return (await exportRow(fields, {columns, ...options})).Cell;
}

function signPurposes(purposes, team = TEAM) {
  const tickedIds = purposes.map(({id}) => id);
  return {attachments: [{...buildSignature(), ...createConsentSnapshot(team, 'en', tickedIds)}]};
}

describe.each(Object.entries(CRM_RULES))('%s', (preset, {required, maxLengths, contact}) => {
  test('gets its required columns in each row', async () => {
    const leads = [{}, {company: 'A'}, {firstName: '', lastName: '', company: 'A'}, {lastName: ''}]
      .map(buildLead)
      .filter(lead => !getHoldReason(lead, preset));
    const rows = parseCsv(await exportFile(leads, {preset}));
    const isComplete = row => required.every(headers => headers.some(header => row[header]));
    expect(rows.length).toBeGreaterThan(0);
    expect(rows.filter(row => !isComplete(row))).toEqual([]);
  });

  test('gets no value above its maximum length', async () => {
    const fields = Object.fromEntries(CONTACT_FIELDS.map(field => [field, '='.repeat(254)]));
    const notes = Array.from({length: 14}, () => buildNote({text: 'x'.repeat(5000)}));
    const row = await exportRow({...fields, notes}, {preset});
    const isTooLong = ([header, maxLength]) => row[header].length > maxLength;
    expect(Object.entries(maxLengths).filter(isTooLong)).toEqual([]);
  });

  test("gets an E.164 phone, a uniform country and the owner's address", async () => {
    const row = await exportRow({phone: '0351 555012', country: 'Deutschland'}, {preset});
    expect(contact.map(header => row[header])).toEqual(['+49351555012', 'Germany', OWNER.email]);
  });

  test('gets the consent of each purpose', async () => {
    const row = await exportRow(signPurposes([EMAIL]), {preset});
    expect(row['Fairjot Consent']).toMatch(/^Consent signed: .+ Email: Granted · Phone: Declined$/);
  });

  test('gets the salutation, the academic title, the language and the profile link', async () => {
    const fields = {salutation: 'ms', academicTitle: 'Dr.', language: 'de'};
    const row = await exportRow({...fields, profileUrl: 'https://x.example/a'}, {preset});
    expect(Object.values(row).join()).toMatch(/Ms.*Dr\..*German.*https:\/\/x\.example\/a/s);
  });

  test("does not get the badge's code", async () => {
    const file = await exportFile([buildLead({badgeCode: '4711081542'})], {preset});
    expect(file.toString()).not.toContain('4711081542');
  });
});

describe('consent', () => {
  test.each([
    ['hubspot', 'Fairjot Email Opt Out', 'true'],
    ['salesforce', 'Email Opt Out', '1'],
    ['dynamics', 'Do not allow Emails', 'Do Not Allow'],
    ['dynamics', 'Do not allow Bulk Emails', 'Do Not Allow'],
    ['pipedrive', 'Person - Marketing status', 'Unsubscribed'],
  ])('an opt-out reaches %s as "%s": %s', async (preset, header, expectedText) => {
    const row = await exportRow(signPurposes([EMAIL]), {preset, ...UNSUBSCRIBED});
    expect(row[header]).toBe(expectedText);
  });

  test.each([
    ['was not asked', {}, ['', '']],
    ['granted only email', signPurposes([EMAIL]), ['0', '1']],
    ['granted only calls', signPurposes([PHONE]), ['1', '0']],
    ['has yet to confirm', signPurposes([EMAIL], {...TEAM, isDoubleOptIn: true}), ['', '1']],
  ])('sets the flags of a visitor who %s', async (_name, fields, expectedFlags) => {
    const row = await exportRow(fields);
    expect([row['Email Opt Out'], row['Do Not Call']]).toEqual(expectedFlags);
  });

  test('names the withdrawn purpose of a lead without a signature', async () => {
    const withdrawal = {purposeIds: [PHONE.id], signatureIds: [], createdAt: CAPTURED_AT};
    const row = await exportRow({consentWithdrawals: [withdrawal]}, {preset: 'hubspot'});
    expect(row['Fairjot Consent']).toContain('Phone: Withdrawn');
  });

  test('survives the cut of a long description', async () => {
    const notes = [buildNote({text: 'x'.repeat(5000)})];
    const row = await exportRow({notes}, {preset: 'dynamics', ...UNSUBSCRIBED});
    expect(row.Description).toMatch(/^Unsubscribed from emails.*x…$/s);
  });
});

describe('values', () => {
  test('Salesforce gets no "Lead ID", which it reads as its own record id', async () => {
    expect(await exportRow()).not.toHaveProperty('Lead ID');
  });

  test('the description holds the answers, the follow-up, the extension and the notes', async () => {
    const row = await exportRow({
      phoneExtension: '11',
      nextStep: 'Call',
      answers: [buildAnswer('question', 'Budget?', 'yesno', true)],
      notes: [buildNote({text: 'Three lines'})],
    });
    expect(row.Description).toMatch(/extension: 11.*Next step: Call.*Budget\?.*Yes.*Three lines$/s);
  });

  test('the owner is the assignee of the follow-up', async () => {
    const assignee = {id: randomUUID(), email: 'sam@acme.example', active: true};
    const row = await exportRow({assigneeId: assignee.id}, {members: [OWNER, assignee]});
    expect(row['Record Owner']).toBe(assignee.email);
  });

  test('a former member is no owner', async () => {
    expect((await exportRow({}, {members: []}))['Record Owner']).toBe('');
  });

  test.each([
    [4, 'Hot'],
    [3, 'Warm'],
    [2, 'Cold'],
  ])('%i stars are the rating %s', async (stars, expectedRating) => {
    const criteria = [{id: 'fit', weight: 1}];
    const row = await exportRow({ratings: [{criterionId: 'fit', stars}]}, {criteria});
    expect(row.Rating).toBe(expectedRating);
  });

  test('an overlong email address is left out instead of cut', async () => {
    expect((await exportRow({email: `${'a'.repeat(80)}@probe.example`})).Email).toBe('');
  });

  test('a cut keeps an emoji whole', async () => {
    expect((await exportRow({city: '😀'.repeat(30)})).City).toBe(`${'😀'.repeat(19)}…`);
  });

  test.each(['- send quote', '=2+3', '+2+3', '@SUM(A1)'])(
    'the note "%s" gets no apostrophe, and starts no formula',
    async text => {
      expect(await exportCell({source: 'notes'}, {notes: [buildNote({text})]})).toBe(` ${text}`);
    },
  );

  test.each(['=2+3', 'a\n=2+3', 'a;=2+3', 'a;"=2+3', 'a\r\n- 2+3'])(
    'the note %j starts no formula in a spreadsheet that expects semicolons',
    async text => {
      const file = await exportFile([buildLead({notes: [buildNote({text})]})]);
      const cells = file.toString().split(/[;\r\n]/);
      expect(cells.filter(cell => /^"*[=+\-@]/.test(cell))).toEqual([]);
    },
  );

  test('a German file has the same headers and delimiter', async () => {
    expect(await exportRow({city: 'Köln'}, {language: 'de'})).toMatchObject({City: 'Köln'});
  });
});

describe("an admin's columns", () => {
  const QUESTION = {id: randomUUID(), text: 'Products?', type: 'multi', options: []};
  const ANSWERS = [buildAnswer(QUESTION.id, QUESTION.text, 'multi', ['Robots', 'Grippers'])];

  test.each(CRM_LEAD_SOURCES)('can hold %s', async source => {
    expect(await exportCell({source})).not.toMatch(/undefined|null|\[object/);
  });

  test("can hold the badge's code", async () => {
    expect(await exportCell({source: 'badgeCode'}, {badgeCode: '4711'})).toBe('4711');
  });

  test('keep the limit of a renamed field', async () => {
    expect(await exportCell({id: 'city', source: 'city'}, {city: 'x'.repeat(50)})).toHaveLength(40);
  });

  test("hold the constant of the export's event", async () => {
    const valuesByEventId = {[randomUUID()]: 'SPRING-26', [EVENT.id]: 'EXPO-27'};
    expect(await exportCell({source: 'constant', valuesByEventId})).toBe('EXPO-27');
  });

  test.each([
    [
      'by its id after a correction',
      {valuesByEventId: {[EVENT.id]: QUESTION.id}, questionText: 'Prodcts?'},
    ],
    ['by its text at another event', {valuesByEventId: {}, questionText: QUESTION.text}],
  ])('find a question %s', async (_name, column) => {
    const options = {questions: [QUESTION]};
    const cell = await exportCell({source: 'answer', ...column}, {answers: ANSWERS}, options);
    expect(cell).toBe('Robots;Grippers');
  });

  test('stay empty for a question that the event does not ask', async () => {
    expect(await exportCell({source: 'answer', questionText: 'Budget?'})).toBe('');
  });
});
