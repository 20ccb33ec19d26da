import {beforeEach, expect, test} from 'vitest';
import {parseCsv, readPdfText} from '../exports/parsers.js';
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
