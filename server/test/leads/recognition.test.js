import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {
  MAX_RECOGNITION_ATTEMPTS,
  recognizeNextCard,
} from '../../src/services/leads/cardRecognition.js';
import {
  claimRecognitionRequest,
  enqueueStaleRecognitions,
} from '../../src/services/leads/recognitionQueue.js';
import {createMember, createTeam} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {
  createLeadOperation,
  createNoteOperation,
  createOperation,
  pushMerge,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {scanCard, uploadMedia} from '../support/media.js';

const RESULT = {fields: {lastName: 'Probe', company: 'Prohe AG'}, uncertainFields: ['company']};

let team, admin, event, recognizeCard;

beforeEach(async () => {
  await sequelize.query('DELETE FROM recognition_requests');
  ({team, admin, event} = await createTeam());
  recognizeCard = vi.fn().mockResolvedValue(RESULT);
});

function runRecognitionJobs() {
  return runQueuedJobs({recognizeNextCard: () => recognizeNextCard(recognizeCard)});
}

/** Leaves the state of a worker that was killed after its claim, once the claim has expired. */
async function abandonRecognition() {
  await runQueuedJobs({recognizeNextCard: claimRecognitionRequest});
  await sequelize.query('UPDATE recognition_requests SET available_at = now()');
}

test('fills the fields after the card is uploaded', async () => {
  const lead = await scanCard(admin, event);

  await runRecognitionJobs();

  expect(await reloadLead(admin, lead)).toMatchObject({
    ...RESULT.fields,
    uncertainFields: ['company'],
    ocrStatus: 'done',
  });
});

test('waits until the card is uploaded', async () => {
  await saveLead(admin, event, {}, {cardImageId: randomUUID()});

  expect(await claimRecognitionRequest()).toBeNull();
});

test('accepts a card from a device whose clock shows the year 0', async () => {
  const cardImageId = randomUUID();
  const creation = createLeadOperation(event, {}, {cardImageId});
  await pushOperations(admin, [{...creation, createdAt: '0000-01-01T00:00:00.000Z'}]);

  await uploadMedia(admin, {id: cardImageId, kind: 'card', leadId: creation.leadId}).expect(200);

  expect((await claimRecognitionRequest()).leadId).toBe(creation.leadId);
});

test('keeps a value that the user typed during recognition', async () => {
  const lead = await scanCard(admin, event);
  recognizeCard.mockImplementation(async () => {
    const fields = {company: 'Probe AG'};
    await pushOperations(admin, [createOperation('lead.update', lead.id, {fields})]);
    return RESULT;
  });

  await runRecognitionJobs();

  expect(await reloadLead(admin, lead)).toMatchObject({lastName: 'Probe', company: 'Probe AG'});
});

test('applies the result of the card that was retaken during recognition', async () => {
  const lead = await scanCard(admin, event);
  const cardImageId = randomUUID();
  recognizeCard.mockImplementationOnce(async () => {
    await pushOperations(admin, [createOperation('cardImage.set', lead.id, {cardImageId})]);
    await uploadMedia(admin, {id: cardImageId, kind: 'card', leadId: lead.id}).expect(200);
    return {fields: {lastName: 'Blurred'}, uncertainFields: []};
  });

  await runRecognitionJobs();

  expect(await reloadLead(admin, lead)).toMatchObject({lastName: 'Probe', cardImageId});
});

test('marks the lead as failed when the recognizer throws', async () => {
  const lead = await scanCard(admin, event);
  recognizeCard.mockRejectedValue(new Error('Engine failure'));

  await runRecognitionJobs();

  expect(await reloadLead(admin, lead)).toMatchObject({
    ocrStatus: 'failed',
    ocrError: 'RECOGNITION_FAILED',
  });
});

test('runs again after recognition.retry', async () => {
  const lead = await scanCard(admin, event);
  recognizeCard.mockResolvedValueOnce({fields: {}, uncertainFields: []});
  await runRecognitionJobs();

  await pushOperations(admin, [createOperation('recognition.retry', lead.id)]);
  await runRecognitionJobs();

  expect((await reloadLead(admin, lead)).ocrStatus).toBe('done');
});

test('skips a discarded scan', async () => {
  const lead = await scanCard(admin, event);
  await pushOperations(admin, [createOperation('lead.discard', lead.id)]);

  await runRecognitionJobs();

  expect(recognizeCard).not.toHaveBeenCalled();
});

test('fills the survivor that took over a pending card', async () => {
  const survivor = await saveLead(admin, event, {lastName: 'Probe'});
  await pushMerge(admin, survivor, await scanCard(admin, event));

  await runRecognitionJobs();

  expect(await reloadLead(admin, survivor)).toMatchObject({company: 'Prohe AG', ocrStatus: 'done'});
});

test('reads the pending card of a scan that is merged into a lead with a card', async () => {
  const survivor = await scanCard(admin, event);
  await runRecognitionJobs();
  await pushMerge(admin, survivor, await scanCard(admin, event));
  recognizeCard.mockResolvedValue({fields: {city: 'Köln'}, uncertainFields: []});

  await runRecognitionJobs();

  expect((await reloadLead(admin, survivor)).city).toBe('Köln');
});

test('reads a discarded scan that later work has restored', async () => {
  const lead = await scanCard(admin, event);
  await pushOperations(admin, [createOperation('lead.discard', lead.id)]);
  await pushOperations(await createMember(team), [createNoteOperation(lead.id)]);

  await runRecognitionJobs();

  expect((await reloadLead(admin, lead)).lastName).toBe('Probe');
});

describe('the queue', () => {
  test("serves a single scan before another member's newer backlog", async () => {
    const liveScan = await scanCard(await createMember(team), event);
    await scanCard(admin, event);
    await scanCard(admin, event);

    expect((await claimRecognitionRequest()).leadId).toBe(liveScan.id);
  });

  test("serves a member's newest scan before their own backlog", async () => {
    await scanCard(admin, event);
    const newestScan = await scanCard(admin, event);

    expect((await claimRecognitionRequest()).leadId).toBe(newestScan.id);
  });

  test('gives a request to only one of several workers', async () => {
    await scanCard(admin, event);

    const claims = await Promise.all(Array.from({length: 5}, claimRecognitionRequest));

    expect(claims.filter(Boolean)).toHaveLength(1);
  });

  test('recovers the request of a killed worker', async () => {
    const lead = await scanCard(admin, event);
    await abandonRecognition();

    await enqueueStaleRecognitions();
    await runRecognitionJobs();

    expect((await reloadLead(admin, lead)).ocrStatus).toBe('done');
  });

  test('fails recognition of a card that repeatedly crashes the worker', async () => {
    const lead = await scanCard(admin, event);
    for (let attemptIndex = 0; attemptIndex < MAX_RECOGNITION_ATTEMPTS; attemptIndex++) {
      await abandonRecognition();
      await enqueueStaleRecognitions();
    }

    await runRecognitionJobs();

    expect((await reloadLead(admin, lead)).ocrError).toBe('RECOGNITION_FAILED');
  });
});
