import {randomUUID} from 'node:crypto';
import {LIMITS} from '@fairjot/domain';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {config} from '../../src/config/index.js';
import {MAX_CELL_COUNT} from '../../src/exports/exportLimits.js';
import {writeCsv} from '../../src/exports/table/writeCsv.js';
import {Export} from '../../src/models/index.js';
import {requestAs} from '../support/api.js';
import {completeExport, listExportFiles, requestExport} from '../support/exports.js';
import {createTeam} from '../support/factories.js';
import {createOperation, pushOperations, saveLead} from '../support/leads.js';
import {buildAnswer, buildLead, runWriter} from './reportFactories.js';

// Holds one lead with a full note, but not two.
vi.mock('../../src/exports/exportLimits.js', async importOriginal => ({
  ...(await importOriginal()),
  MAX_LEAD_BYTES: 10_000,
}));

let team, admin, event;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
});

function runExport(options) {
  return completeExport(admin, requestExport(admin, event, options));
}

async function saveLeadWithFullNote(fields) {
  const {id} = await saveLead(admin, event, fields);
  const payload = {noteId: randomUUID(), text: 'x'.repeat(LIMITS.noteLength)};
  await pushOperations(admin, [createOperation('note.add', id, payload)]);
  return id;
}

describe('leads above the size limit', () => {
  let leadIds;

  beforeEach(async () => {
    leadIds = [
      await saveLeadWithFullNote({lastName: 'Probe', favorite: true}),
      await saveLeadWithFullNote({lastName: 'Muster'}),
    ];
  });

  test("fail the event's export", async () => {
    expect((await runExport()).errorCode).toBe('EXPORT_DATA_TOO_LARGE');
  });

  test("fail a person's archive", async () => {
    const request = requestAs(admin).post('/contact-exports').send({leadIds, language: 'en'});

    expect((await completeExport(admin, request)).errorCode).toBe('EXPORT_DATA_TOO_LARGE');
  });

  test('can be exported with a narrower filter', async () => {
    expect((await runExport({filter: 'favorites'})).status).toBe('done');
  });
});

test('refuses a table with too many cells', async () => {
  const leads = Array.from({length: Math.ceil(Math.sqrt(MAX_CELL_COUNT))}, () =>
    buildLead({answers: [buildAnswer(randomUUID(), 'Budget?', 'text', 'None')]}),
  );

  await expect(runWriter(writeCsv, leads)).rejects.toMatchObject({code: 'EXPORT_DATA_TOO_LARGE'});
});

test("deletes a team's oldest exports beyond its storage quota", async () => {
  await saveLead(admin, event);
  await runExport();
  const secondExport = await runExport();
  await Export.update({sizeBytes: config.teamStorageLimitBytes}, {where: {teamId: team.id}});

  const thirdExport = await runExport();

  expect((await listExportFiles(team)).sort()).toEqual([secondExport.id, thirdExport.id].sort());
});
