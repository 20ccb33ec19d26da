import {randomUUID} from 'node:crypto';
import {LIMITS} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {Criterion, Question} from '../../src/models/index.js';
import {MAX_UNFINISHED_EXPORTS_PER_TEAM} from '../../src/services/exports/exportRequests.js';
import {hashAddress, recordOptOut} from '../../src/services/mail/optOuts.js';
import {createMediaUrl} from '../../src/services/media/mediaUrls.js';
import {requestAs} from '../support/api.js';
import {advanceClock} from '../support/clock.js';
import {completeExport, downloadExport, requestExport} from '../support/exports.js';
import {createEvent, createTeam} from '../support/factories.js';
import {createLeadOperation, createOperation, pushOperations, saveLead} from '../support/leads.js';
import {addPhoto, scanCard} from '../support/media.js';
import {countPdfImages, parseCsv, parseExcel, parseVCards, readPdfText} from './parsers.js';

let team, admin, event;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
});

function runExport(options) {
  return completeExport(admin, requestExport(admin, event, options));
}

async function exportFile(options) {
  return (await downloadExport(await runExport(options)).expect(200)).body;
}

async function exportLastNames(options) {
  return parseCsv(await exportFile(options)).map(row => row['Last name']);
}

function requestLeadExport(member, lead) {
  return requestAs(member).post(`/leads/${lead.id}/export`).send({language: 'en'});
}

describe('formats', () => {
  beforeEach(() => saveLead(admin, event, {lastName: 'Köhler'}));

  test.each([
    ['xls', async file => (await parseExcel(file))[0]['Last name']],
    ['csv', file => parseCsv(file)[0]['Last name']],
    ['vcf', file => parseVCards(file)[0].getFirstPropertyValue('fn')],
    ['pdf', readPdfText],
  ])('delivers the lead as %s', async (format, readText) => {
    expect(await readText(await exportFile({format}))).toContain('Köhler');
  });

  test('reports the lead count and full progress when it is done', async () => {
    expect(await runExport()).toMatchObject({status: 'done', progress: 1, leadCount: 1});
  });

  test('names the file after the event, in ASCII', async () => {
    await event.update({name: 'Köln/Süd "2027"'});
    const {headers} = await downloadExport(await runExport({format: 'xls'}));
    expect(headers['content-disposition']).toMatch(
      /^attachment; filename="?leads-koeln-sued-2027-\d{4}-\d\d-\d\d\.xlsx"?$/,
    );
  });

  test("has columns for the event's own questions only", async () => {
    const question = {order: 0, type: 'text', options: [], required: false};
    const otherEvent = await createEvent(team);
    await Question.create({...question, id: randomUUID(), eventId: event.id, text: 'Own?'});
    await Question.create({...question, id: randomUUID(), eventId: otherEvent.id, text: 'Other?'});
    const [row] = parseCsv(await exportFile());
    expect(Object.keys(row).filter(header => header.endsWith('?'))).toEqual(['Own?']);
  });
});

describe('selection', () => {
  test('lists leads in capture order', async () => {
    const createAt = (lastName, createdAt) => ({
      ...createLeadOperation(event, {lastName}),
      createdAt,
    });
    await pushOperations(admin, [
      createAt('Second', '2020-04-05T10:00:00.000Z'),
      createAt('First', '2020-04-05T09:00:00.000Z'),
    ]);
    expect(await exportLastNames()).toEqual(['First', 'Second']);
  });

  test('leaves out deleted leads and those of other events', async () => {
    await saveLead(admin, event, {lastName: 'Kept'});
    await saveLead(admin, await createEvent(team), {lastName: 'Elsewhere'});
    const deletedLead = await saveLead(admin, event, {lastName: 'Deleted'});
    await pushOperations(admin, [createOperation('lead.delete', deletedLead.id)]);
    expect(await exportLastNames()).toEqual(['Kept']);
  });

  test('filters by favorites', async () => {
    await saveLead(admin, event, {lastName: 'Plain'});
    await saveLead(admin, event, {lastName: 'Starred', favorite: true});
    expect(await exportLastNames({filter: 'favorites'})).toEqual(['Starred']);
  });

  test('filters by a minimum score, inclusively', async () => {
    const criterion = {id: randomUUID(), teamId: team.id, name: 'Budget', weight: 1, order: 0};
    await Criterion.create(criterion);
    for (const stars of [3, 4]) {
      const lead = await saveLead(admin, event, {lastName: `Stars ${stars}`});
      const rating = {criterionId: criterion.id, criterionName: criterion.name, stars};
      await pushOperations(admin, [createOperation('rating.set', lead.id, rating)]);
    }
    expect(await exportLastNames({filter: 'minScore', minScore: 80})).toEqual(['Stars 4']);
  });

  test('rejects the filter minScore without a score', async () => {
    const {body} = await requestExport(admin, event, {filter: 'minScore'}).expect(400);
    expect(body.error.field).toBe('minScore');
  });

  test('fails when no lead matches', async () => {
    expect(await runExport()).toMatchObject({
      status: 'failed',
      errorCode: 'EXPORT_EMPTY',
      url: null,
    });
  });

  test('refuses a PDF report above the lead limit', async () => {
    const operations = Array.from({length: LIMITS.pdfExportLeads + 1}, () =>
      createLeadOperation(event),
    );
    while (operations.length > 0) {
      await pushOperations(admin, operations.splice(0, LIMITS.operationsPerBatch));
    }
    expect((await runExport({format: 'pdf'})).errorCode).toBe('EXPORT_TOO_LARGE');
  });
});

describe('single lead', () => {
  async function exportLead(lead) {
    const exportState = await completeExport(admin, requestLeadExport(admin, lead));
    return (await downloadExport(exportState).expect(200)).body;
  }

  test('embeds the stored card and photo', async () => {
    const lead = await scanCard(admin, event);
    await addPhoto(admin, lead);
    expect(countPdfImages(await exportLead(lead))).toBe(2);
  });

  test('holds no other lead', async () => {
    await saveLead(admin, event, {lastName: 'Bystander'});
    const lead = await saveLead(admin, event);
    expect(readPdfText(await exportLead(lead))).not.toContain('Bystander');
  });

  test('states that the contact has opted out of mails', async () => {
    const lead = await saveLead(admin, event, {lastName: 'Probe', email: 'alex@probe.example'});
    await recordOptOut(team.id, await hashAddress(team.id, lead.email));
    expect(readPdfText(await exportLead(lead))).toContain(
      'Unsubscribed from emails alex@probe.example',
    );
  });

  test('exports a soft-deleted lead', async () => {
    const lead = await saveLead(admin, event);
    await pushOperations(admin, [createOperation('lead.delete', lead.id)]);
    expect(readPdfText(await exportLead(lead))).toContain('Last name Probe');
  });

  test('rejects an erased lead', async () => {
    const lead = await saveLead(admin, event);
    await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);
    const {body} = await requestLeadExport(admin, lead).expect(409);
    expect(body.error.code).toBe('LEAD_ERASED');
  });
});

describe('access', () => {
  let exportState;

  beforeEach(async () => {
    await saveLead(admin, event);
    exportState = await runExport();
  });

  test('rejects a download URL after two minutes', async () => {
    advanceClock(121_000);
    expect((await downloadExport(exportState)).status).toBe(403);
  });

  test('rejects a token that was signed for media', async () => {
    const url = createMediaUrl(team.id, exportState.id).replace('/media/', '/exports/');
    expect((await downloadExport({url})).status).toBe(403);
  });

  test('keeps the limit of unfinished exports under concurrent requests', async () => {
    const responses = await Promise.all(
      Array.from({length: 30}, () => requestExport(admin, event)),
    );
    const acceptedResponses = responses.filter(({status}) => status === 202);
    expect(acceptedResponses).toHaveLength(MAX_UNFINISHED_EXPORTS_PER_TEAM);
  });

  test('limits the unfinished exports of a team', async () => {
    for (let count = 0; count < MAX_UNFINISHED_EXPORTS_PER_TEAM; count++) {
      await requestExport(admin, event).expect(202);
    }
    const {body} = await requestExport(admin, event).expect(409);
    expect(body.error.code).toBe('TOO_MANY_EXPORTS');
  });
});
