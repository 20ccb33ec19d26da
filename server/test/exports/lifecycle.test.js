import {randomBytes, randomUUID} from 'node:crypto';
import {readFile, truncate, utimes} from 'node:fs/promises';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {WRITERS_BY_FORMAT} from '../../src/exports/writers.js';
import {taskList} from '../../src/jobs/exports.js';
import {taskList as maintenanceTaskList} from '../../src/jobs/maintenance.js';
import {Export} from '../../src/models/index.js';
import {
  BLOCK_BYTES,
  getExportDirectory,
  readExportFile,
  writeExportFile,
} from '../../src/services/exports/exportFiles.js';
import {EXPORT_LIFETIME_MS} from '../../src/services/exports/exportRequests.js';
import {HEARTBEAT_TIMEOUT_MS} from '../../src/services/exports/generateExport.js';
import {registerLeads} from '../../src/services/exports/loadReport.js';
import {requestAs} from '../support/api.js';
import {
  completeExport,
  downloadExport,
  fetchExport,
  listExportFiles,
  requestExport,
  runExportJobs,
} from '../support/exports.js';
import {createTeam, PASSWORD} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {pushMerge, saveLead} from '../support/leads.js';

const NOTHING_STORED = {rowCount: 0, fileCount: 0};

let team, admin, event, lead;

beforeEach(async () => {
  // The worker would otherwise also run the exports that earlier tests left queued.
  await Export.truncate();
  ({team, admin, event} = await createTeam());
  lead = await saveLead(admin, event, {lastName: 'Markername', favorite: true});
});

afterEach(() => vi.restoreAllMocks());

function runExport(options) {
  return completeExport(admin, requestExport(admin, event, options));
}

async function queueExport() {
  return (await requestExport(admin, event).expect(202)).body;
}

function eraseLead({id}) {
  return requestAs(admin).post(`/leads/${id}/erasure`).expect(200);
}

function getFilePath({id}) {
  return path.join(getExportDirectory(team.id), id);
}

async function countStoredExports() {
  return {
    rowCount: await Export.count({where: {teamId: team.id}}),
    fileCount: (await listExportFiles(team)).length,
  };
}

async function storeFile(content) {
  const exportRow = {teamId: team.id, id: randomUUID()};
  const sizeBytes = await writeExportFile(exportRow, [content], new AbortController().signal);
  return {...exportRow, sizeBytes};
}

describe('files', () => {
  test('stores no contact data in plain text', async () => {
    const storedBytes = await readFile(getFilePath(await runExport()));
    expect(storedBytes.includes('Markername')).toBe(false);
  });

  test.each([1, BLOCK_BYTES, 2 * BLOCK_BYTES + 1])('reads back %i bytes', async byteCount => {
    const content = randomBytes(byteCount);
    const readContent = await buffer(readExportFile(await storeFile(content)));
    expect(readContent.equals(content)).toBe(true);
  });

  test('fails on a truncated file', async () => {
    const exportRow = await storeFile(randomBytes(2 * BLOCK_BYTES));
    await truncate(getFilePath(exportRow), BLOCK_BYTES + 100);
    await expect(buffer(readExportFile(exportRow))).rejects.toThrow(/authenticate/);
  });
});

describe('removal', () => {
  test('ends the download at once when a lead in the export is erased', async () => {
    const exportState = await runExport();
    await eraseLead(lead);
    expect((await downloadExport(exportState)).status).toBe(404);
  });

  test.each([
    ['a lead in it is erased', () => eraseLead(lead)],
    [
      'a lead in it is merged away',
      async () => pushMerge(admin, await saveLead(admin, event), lead),
    ],
    ['the admin deletes it', ({id}) => requestAs(admin).delete(`/exports/${id}`).expect(204)],
    [
      'it has expired',
      async ({id}) => {
        await Export.update({expiresAt: new Date()}, {where: {id}});
        await taskList.deleteExpiredExports();
      },
    ],
    [
      'the team is deleted',
      () =>
        requestAs(admin)
          .post('/account/deletion')
          .send({password: PASSWORD, scope: 'team'})
          .expect(204),
    ],
  ])('deletes row and file when %s', async (_cause, causeRemoval) => {
    await causeRemoval(await runExport());
    await runQueuedJobs({...taskList, ...maintenanceTaskList});
    expect(await countStoredExports()).toEqual(NOTHING_STORED);
  });

  test('keeps an export that does not hold the erased lead', async () => {
    const otherLead = await saveLead(admin, event);
    const exportState = await runExport({filter: 'favorites'});
    await eraseLead(otherLead);
    await runExportJobs();
    expect((await downloadExport(exportState)).status).toBe(200);
  });

  test('refuses an expired export before it is purged', async () => {
    const exportState = await runExport();
    await Export.update({expiresAt: new Date()}, {where: {id: exportState.id}});
    expect((await downloadExport(exportState)).status).toBe(404);
  });

  test('deletes only those files that have outlived every export', async () => {
    const {id} = await runExport();
    const expiredTime = new Date(Date.now() - EXPORT_LIFETIME_MS - 1000);
    await utimes(getFilePath(await storeFile('orphan')), expiredTime, expiredTime);
    await taskList.deleteOrphanedExportFiles();
    expect(await listExportFiles(team)).toEqual([id]);
  });
});

describe('while the worker runs', () => {
  function replaceCsvWriter(writeFile) {
    vi.spyOn(WRITERS_BY_FORMAT, 'csv').mockImplementation(writeFile);
  }

  test('leaves out a lead that is erased between reading and registering', async () => {
    const otherLead = await saveLead(admin, event);
    const {id} = await queueExport();
    await event.reload();
    await eraseLead(lead);
    const leads = await registerLeads({id, teamId: team.id}, event, [lead, otherLead]);
    expect(leads).toEqual([otherLead]);
  });

  test('keeps nothing when a lead is erased just before the file is complete', async () => {
    replaceCsvWriter(async function* () {
      yield 'Markername';
      await eraseLead(lead);
    });
    await queueExport();
    // Without the deletion job, only the worker itself can remove the file.
    await taskList.generateExport({}, {abortSignal: new AbortController().signal});
    expect(await countStoredExports()).toEqual(NOTHING_STORED);
  });

  test('stops an unfinished writer when a lead is erased', async () => {
    replaceCsvWriter(async function* () {
      await eraseLead(lead);
      while (true) {
        yield String(await Export.count());
      }
    });
    await queueExport();
    await runExportJobs();
    expect(await countStoredExports()).toEqual(NOTHING_STORED);
  });

  test('publishes the progress', async () => {
    let finishWriter;
    const content = new Promise(resolve => (finishWriter = resolve));
    replaceCsvWriter(async function* (_report, {onProgress}) {
      onProgress(0.25);
      yield await content;
    });
    const exportState = await queueExport();
    const jobsFinished = runExportJobs();
    await expect
      .poll(async () => (await fetchExport(admin, exportState)).body)
      .toMatchObject({status: 'running', progress: 0.25, url: null});
    finishWriter('content');
    await jobsFinished;
  });

  test('marks the export as failed, without a file, when the writer throws', async () => {
    replaceCsvWriter(function* () {
      yield 'partial';
      throw new Error('Simulated writer failure');
    });
    expect((await runExport()).errorCode).toBe('EXPORT_FAILED');
    expect(await listExportFiles(team)).toEqual([]);
  });

  test('marks the export as interrupted when the worker shuts down', async () => {
    const exportState = await queueExport();
    await taskList.generateExport({}, {abortSignal: AbortSignal.abort()});
    expect((await fetchExport(admin, exportState)).body.errorCode).toBe('EXPORT_INTERRUPTED');
  });
});

describe('after a worker is killed', () => {
  /** Leaves the export and its locked job as a killed worker does. */
  async function abandonExport(status, heartbeatAgeMs) {
    const exportState = await queueExport();
    const heartbeatAt = new Date(Date.now() - heartbeatAgeMs);
    await Export.update({status, heartbeatAt}, {where: {id: exportState.id}});
    await sequelize.query(
      "UPDATE graphile_worker._private_jobs SET locked_at = now(), locked_by = 'killed'",
    );
    return exportState;
  }

  test.each([
    ['fails a stalled export', 'running', HEARTBEAT_TIMEOUT_MS + 1000, 'failed'],
    ['leaves an export with a recent heartbeat', 'running', 0, 'running'],
    ['runs an export that had not started', 'queued', HEARTBEAT_TIMEOUT_MS + 1000, 'done'],
  ])('%s', async (_behavior, status, heartbeatAgeMs, expectedStatus) => {
    const exportState = await abandonExport(status, heartbeatAgeMs);
    await taskList.recoverStalledExports();
    await runExportJobs();
    expect((await fetchExport(admin, exportState)).body.status).toBe(expectedStatus);
  });
});
