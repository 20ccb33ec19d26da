import {createInitialOptions} from '@fairjot/domain';
import fc from 'fast-check';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {PAGE} from '../../src/exports/pdf/createTheme.js';
import {writeLeadRecord} from '../../src/exports/pdf/writeLeadRecord.js';
import {writePdfReport} from '../../src/exports/pdf/writePdfReport.js';
import {countPdfImages, listPdfWordBoxes, readPdfText, renderFirstPdfPage} from './parsers.js';
import {
  buildAnswer,
  buildAttachment,
  buildLead,
  buildMail,
  buildNote,
  buildSignature,
  CAPTURED_AT,
  createImage,
  MEMBER,
  runWriter,
} from './reportFactories.js';

const CRITERIA = [{id: 'budget', name: 'Budget', weight: 1}];

function buildRatedLead(lastName, stars) {
  return buildLead({lastName, ratings: [{criterionId: 'budget', criterionName: 'Budget', stars}]});
}

async function exportText(writeFile, attributes, report) {
  return readPdfText(await runWriter(writeFile, [buildLead(attributes)], report));
}

describe('report', () => {
  test('opens with the event, its days and the filter', async () => {
    const text = await exportText(writePdfReport, {}, {filter: 'minScore', minScore: 75});
    expect(text).toMatch(/Industry Fair 2027 5 ?– ?9 Apr 2027 · Score of 75 or more/);
  });

  test.each([
    ['everyone', true],
    ['admins', true],
    ['nobody', false],
  ])('with figures per member for %s, has their chart: %s', async (audience, hasChart) => {
    const team = {name: 'Acme', primaryColor: '#0F766E', memberFiguresAudience: audience};
    const text = await exportText(writePdfReport, {}, {team});
    expect(text.includes('Leads per team member')).toBe(hasChart);
  });

  test('holds the profile link', async () => {
    const text = await exportText(writePdfReport, {profileUrl: 'https://x.example/a'});
    expect(text).toContain('https://x.example/a');
  });

  test('holds neither the current nor an earlier badge code', async () => {
    const earlierValues = [{field: 'badgeCode', value: 'TICKET-1', reason: 'card'}];
    const text = await exportText(writePdfReport, {badgeCode: 'TICKET-2', earlierValues});
    expect(text).not.toContain('TICKET');
  });

  test("fills the banner with the team's color", async () => {
    const page = renderFirstPdfPage(await runWriter(writePdfReport, [buildLead()]));
    const pixel = sharp(page).extract({left: 3, top: 10, width: 1, height: 1}).raw();
    expect((await pixel.toBuffer()).toString('hex')).toBe('0f766e');
  });

  test('averages the score over rated leads only', async () => {
    const leads = [buildRatedLead('Low', 1), buildRatedLead('High', 5), buildLead()];
    const text = readPdfText(await runWriter(writePdfReport, leads, {criteria: CRITERIA}));
    expect(text).toContain('3 Leads 0 Favorites 60 Average score');
  });

  test("counts leads per day in the event's time zone", async () => {
    expect(await exportText(writePdfReport)).toContain('Leads per day 6 Apr 2027 1');
  });

  test('counts the answers to a choice question', async () => {
    const questions = [
      {
        id: 'need',
        text: 'Need?',
        type: 'multi',
        options: createInitialOptions(['Pumps', 'Valves']),
      },
    ];
    const answers = [buildAnswer('need', 'Need?', 'multi', ['Valves'])];
    const text = await exportText(writePdfReport, {answers}, {questions});
    expect(text).toContain('Need? Pumps 0 Valves 1');
  });

  test('lists the highest score first', async () => {
    const leads = [buildRatedLead('Low', 1), buildRatedLead('High', 5)];
    const text = readPdfText(await runWriter(writePdfReport, leads, {criteria: CRITERIA}));
    expect(text).toMatch(/Score 100 Alex High .* Score 20 Alex Low/);
  });

  test('embeds the logo, the card image and the signature', async () => {
    const signature = buildSignature();
    const image = await createImage();
    const lead = buildLead({cardImageId: 'card', attachments: [signature]});
    const file = await runWriter(writePdfReport, [lead], {
      team: {name: 'Acme', primaryColor: '#FFFF00', logoId: 'logo', consentPurposes: []},
      media: {logo: image, card: image, [signature.id]: image},
    });
    expect(countPdfImages(file)).toBe(3);
  });

  test('says so when a card image has not been uploaded', async () => {
    const text = await exportText(writePdfReport, {cardImageId: 'card'});
    expect(text).toContain('Image not on the server');
  });

  test('is written in German on request', async () => {
    const text = await exportText(writePdfReport, {}, {language: 'de'});
    expect(text).toContain('Erfasst von Robin Beispiel am 06.04.2027, 00:30');
  });

  test('reports progress up to 1', async () => {
    const fractions = [];
    const onProgress = fraction => fractions.push(fraction);
    await runWriter(writePdfReport, [buildLead(), buildLead()], {onProgress});
    expect(fractions).toEqual([0.5, 1]);
  });
});

describe.each([
  ['report', writePdfReport],
  ['single-lead record', writeLeadRecord],
])('lead sections of the %s', (_name, writeFile) => {
  test.each([
    [
      'an answer to a deleted question',
      {answers: [buildAnswer('old', 'Budget?', 'yesno', true)]},
      'Budget? (removed) Yes',
    ],
    [
      'a rating on a deleted criterion',
      {ratings: [{criterionId: 'fit', criterionName: 'Fit', stars: 4}]},
      '4/5 Fit (removed)',
    ],
    [
      'a note of a former member',
      {notes: [buildNote({text: 'Call back', authorId: 'deleted'})]},
      'Former member, 6 Apr 2027, 00:30 Call back',
    ],
    [
      'the follow-up',
      {nextStep: 'Send a quote', assigneeId: MEMBER.id, isFollowUpDone: true},
      'Next step Send a quote Assigned to Robin Beispiel Status Done',
    ],
    [
      'the signed consent',
      {attachments: [buildSignature()]},
      'Alex Probe, 6 Apr 2027, 00:30 I agree to be contacted.',
    ],
  ])('holds %s', async (_content, attributes, expectedText) => {
    expect(await exportText(writeFile, attributes)).toContain(expectedText);
  });

  test('keeps long text inside the margins', async () => {
    const lead = buildLead({
      company: 'W'.repeat(254),
      email: `${'m'.repeat(230)}@probe.example`,
      nextStep: 'step '.repeat(100),
      notes: [buildNote({text: '東'.repeat(5000)}), buildNote({text: 'line\n'.repeat(200)})],
    });
    const boxes = listPdfWordBoxes(await runWriter(writeFile, [lead]));
    expect(Math.max(...boxes.map(box => box.right))).toBeLessThan(PAGE.right + 3);
    const lineBoxes = boxes.filter(box => box.text === 'line');
    expect(lineBoxes.filter(box => box.bottom <= PAGE.bottom)).toHaveLength(200);
  });
});

describe('scripts', () => {
  // A missing glyph has no Unicode mapping, so its character is absent from the extracted text.
  test.each([
    'Łódź İzmir Москва 東京',
    'Αθήνα',
    'とうきょう',
    '서울',
    'Hà Nội',
    '👍',
    'שלום',
    'دبي',
  ])('draws every glyph of %s', async company => {
    const text = await exportText(writePdfReport, {company});
    expect([...company].filter(character => !text.includes(character))).toEqual([]);
  });

  test('accepts any Unicode text', async () => {
    const texts = fc.sample(fc.string({unit: 'grapheme', maxLength: 40}), {seed: 4, numRuns: 150});
    const notes = [...texts, 'End'].map(text => buildNote({text}));
    expect(await exportText(writeLeadRecord, {notes})).toContain('00:30 End');
  });
});

describe('single-lead record', () => {
  const earlierValues = [
    {field: 'followUp', value: {nextStep: 'Call', dueDate: '2027-04-14'}, reason: 'conflict'},
    {field: 'answers.need', value: buildAnswer('need', 'Need?', 'text', 'Pumps'), reason: 'merge'},
  ];

  test.each([
    ['contact fields', {postcode: '01067'}, 'First name Alex Last name Probe Postcode 01067'],
    [
      'earlier values',
      {earlierValues},
      'Earlier values Need? Pumps (from a merge) Follow-up Call · 14 Apr 2027 (edited on two devices)',
    ],
    ['other capturers', {coCapturerIds: ['deleted']}, 'Also captured by Former member'],
    [
      'failed mails with their text',
      {sentMails: [buildMail({status: 'failed', sentAt: null})]},
      'Status Failed, 6 Apr 2027, 00:30 Message Thank you for your visit.',
    ],
    [
      'voice memos',
      {attachments: [buildAttachment('voice', {durationSec: 65})]},
      'Recording of 1:05 min',
    ],
    ['the time of deletion', {deleted: true, deletedAt: CAPTURED_AT}, 'Deleted 6 Apr 2027, 00:30'],
  ])('holds %s', async (_content, attributes, expectedText) => {
    expect(await exportText(writeLeadRecord, attributes)).toContain(expectedText);
  });

  test('embeds the card and every photo, sketch and signature', async () => {
    const kinds = ['photo', 'photo', 'photo', 'sketch'];
    const attachments = [...kinds.map(kind => buildAttachment(kind)), buildSignature()];
    const image = await createImage();
    const mediaIds = ['card', ...attachments.map(attachment => attachment.id)];
    const media = Object.fromEntries(mediaIds.map(id => [id, image]));
    const lead = buildLead({cardImageId: 'card', attachments});
    expect(countPdfImages(await runWriter(writeLeadRecord, [lead], {media}))).toBe(6);
  });
});
