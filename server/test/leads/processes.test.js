import {once} from 'node:events';
import {io} from 'socket.io-client';
import supertest from 'supertest';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {createTeam} from '../support/factories.js';
import {createLeadOperation, createNoteOperation, reloadLead, saveLead} from '../support/leads.js';
import {scanCard} from '../support/media.js';
import {startApiProcess, startScript} from '../support/processes.js';

let admin, event;

beforeEach(async () => {
  ({admin, event} = await createTeam());
});

function pushTo(api, items) {
  return supertest(api.origin)
    .post('/api/v1/sync?formatVersion=2')
    .auth(admin.accessToken, {type: 'bearer'})
    .send({deviceId: 'device', items})
    .expect(200);
}

test('a save on one API process notifies a device that is connected to another', async () => {
  const [firstApi, secondApi] = await Promise.all([startApiProcess(), startApiProcess()]);
  const auth = {accessToken: admin.accessToken};
  const socket = io(secondApi.origin, {transports: ['websocket'], auth});
  onTestFinished(() => socket.disconnect());
  await once(socket, 'connect');

  const [notification] = await Promise.all([
    once(socket, 'leadsChanged'),
    pushTo(firstApi, [createLeadOperation(event)]),
  ]);

  expect(notification).toEqual([{eventId: event.id}]);
});

test('two API processes apply each operation once when both receive it', async () => {
  const apis = await Promise.all([startApiProcess(), startApiProcess()]);
  const lead = await saveLead(admin, event);
  const notes = Array.from({length: 10}, () => createNoteOperation(lead.id));

  await Promise.all(notes.flatMap(note => apis.map(api => pushTo(api, [note]))));

  expect((await reloadLead(admin, lead)).notes).toHaveLength(10);
});

test('two workers recognize each card once', async () => {
  const workers = [1, 2].map(() => startScript(['worker.js', 'recognition']));
  await Promise.all(workers.map(worker => worker.waitForLog('looking for jobs')));
  const listRecognizedIds = () =>
    workers
      .flatMap(worker => worker.logLines)
      .filter(line => line.includes('Card processed'))
      .map(line => JSON.parse(line).leadId);

  const leads = await Promise.all(Array.from({length: 6}, () => scanCard(admin, event)));
  await expect.poll(() => listRecognizedIds().length).toBeGreaterThanOrEqual(leads.length);
  await Promise.all(workers.map(worker => worker.stop()));

  expect(listRecognizedIds().sort()).toEqual(leads.map(lead => lead.id).sort());
});
