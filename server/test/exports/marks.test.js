import {describe, expect, test} from 'vitest';
import {writeLeadRecord} from '../../src/exports/pdf/writeLeadRecord.js';
import {writePdfReport} from '../../src/exports/pdf/writePdfReport.js';
import {writeCsv} from '../../src/exports/table/writeCsv.js';
import {writeExcel} from '../../src/exports/table/writeExcel.js';
import {writeVCards} from '../../src/exports/writeVCards.js';
import {countPdfImages, parseCsv, parseExcel, parseVCards, readPdfText} from './parsers.js';
import {
  buildAttachment,
  buildLead,
  buildMail,
  buildSignature,
  createImage,
  runWriter,
} from './reportFactories.js';

const EMAIL = 'alex@probe.example';
const OPT_OUT_HEADER = 'Unsubscribed from emails (Europe/Berlin)';

const getOptOutTime = address => (address === EMAIL ? '2027-04-08T10:00:00.000Z' : null);
const exportLead = (writeFile, attributes, report) =>
  runWriter(writeFile, [buildLead(attributes)], {getOptOutTime, ...report});
const readNote = file => parseVCards(file)[0].getFirstPropertyValue('note');

describe('a signed lead whose address has opted out', () => {
  const attributes = {email: EMAIL, attachments: [buildSignature()]};

  test('has no consent in the CSV file, and the time of the opt-out', async () => {
    const [row] = parseCsv(await exportLead(writeCsv, attributes));
    expect(row).toMatchObject({Consent: 'No', [OPT_OUT_HEADER]: '2027-04-08 12:00'});
  });

  test('keeps the signed text in the workbook', async () => {
    const [row] = await parseExcel(await exportLead(writeExcel, attributes));
    expect(row).toMatchObject({Consent: 'No', 'Consent text': expect.stringContaining('I agree')});
  });

  test("starts its vCard's note with the opt-out", async () => {
    expect(readNote(await exportLead(writeVCards, attributes))).toMatch(
      /^Unsubscribed from emails on 8 Apr/,
    );
  });

  test('is marked in the report', async () => {
    expect(readPdfText(await exportLead(writePdfReport, attributes))).toContain(
      'Unsubscribed from emails on 8 Apr',
    );
  });

  test("is not among the report's signed consents", async () => {
    expect(readPdfText(await exportLead(writePdfReport, attributes))).toContain(
      '0 With signed consent',
    );
  });
});

test("a lead's record names an earlier address that has opted out", async () => {
  const file = await exportLead(writeLeadRecord, {
    email: 'kim@probe.example',
    sentMails: [buildMail({toEmail: EMAIL})],
  });
  expect(readPdfText(file)).toContain(`Unsubscribed from emails ${EMAIL}, 8 Apr`);
});

describe('an unreviewed scan', () => {
  const attributes = {isReviewed: false};

  test('is marked in the tables', async () => {
    expect(parseCsv(await exportLead(writeCsv, attributes))[0].Reviewed).toBe('No');
  });

  test('is marked in its vCard', async () => {
    expect(readNote(await exportLead(writeVCards, attributes))).toContain('Scan not reviewed');
  });

  test('is marked in the report', async () => {
    expect(readPdfText(await exportLead(writePdfReport, attributes))).toContain(
      'Scan not reviewed',
    );
  });
});

describe('attachments', () => {
  const attachments = ['photo', 'photo', 'photo', 'photo', 'sketch'].map(kind =>
    buildAttachment(kind),
  );

  test('are counted in the tables', async () => {
    const [row] = await parseExcel(await exportLead(writeExcel, {attachments}));
    expect(row).toMatchObject({Photos: 4, Sketches: 1, 'Voice memos': 0});
  });

  test('are shown in the report', async () => {
    const image = await createImage();
    const media = Object.fromEntries(attachments.map(({id}) => [id, image]));
    expect(countPdfImages(await exportLead(writePdfReport, {attachments}, {media}))).toBe(5);
  });
});
