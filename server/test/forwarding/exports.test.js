import {beforeEach, expect, test} from 'vitest';
import {writeForwardedLead} from '../../src/exports/pdf/writeForwardedLead.js';
import {countPdfImages, parseCsv, readPdfText} from '../exports/parsers.js';
import {buildAttachment, buildLead, createImage, runWriter} from '../exports/reportFactories.js';
import {requestAs} from '../support/api.js';
import {completeExport, downloadExport, requestExport} from '../support/exports.js';
import {createTeam} from '../support/factories.js';
import {createRecipient, forwardLead} from '../support/forwarding.js';
import {saveLead} from '../support/leads.js';

let admin, event, lead;

beforeEach(async () => {
  let team;
  ({team, admin, event} = await createTeam());
  lead = await saveLead(admin, event);
  const recipient = await createRecipient(team, {email: 'kim@acme.example'});
  await forwardLead(admin, lead, recipient, {message: 'Please call'});
  await recipient.destroy();
});

async function downloadFile(request) {
  return (await downloadExport(await completeExport(admin, request))).body;
}

test('a table names the recipients of a lead, also a removed one', async () => {
  const [row] = parseCsv(await downloadFile(requestExport(admin, event)));

  expect(row['Forwarded to']).toBe('kim@acme.example');
});

test("a visitor's data export says to whom the lead was disclosed", async () => {
  const request = requestAs(admin).post(`/leads/${lead.id}/export`).send({language: 'en'});

  expect(readPdfText(await downloadFile(request))).toContain(
    'Kim Vertrieb, kim@acme.example (Sent) Please call',
  );
});

test('a forwarded PDF holds no further card photo, which can show a badge code', async () => {
  const attachments = [buildAttachment('photo'), buildAttachment('photo', {ocrStatus: 'done'})];
  const image = await createImage();
  const media = Object.fromEntries(attachments.map(({id}) => [id, image]));

  const file = await runWriter(writeForwardedLead, [buildLead({attachments})], {media});

  expect(countPdfImages(file)).toBe(1);
});
