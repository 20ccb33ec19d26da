import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {MAX_PAGE_LEAD_COUNT, readEventLeads} from '../../src/services/leads/leadReader.js';
import {updateLead} from '../../src/services/leads/leadWriter.js';
import {requestAs} from '../support/api.js';
import {createTeam} from '../support/factories.js';
import {
  createLeadOperation,
  createNoteOperation,
  createOperation,
  pullLeads,
  pushOperations,
  saveLead,
} from '../support/leads.js';

let team, admin, event;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
});

async function saveFullPage() {
  for (let leadCount = 0; leadCount < MAX_PAGE_LEAD_COUNT; leadCount += 100) {
    await pushOperations(
      admin,
      Array.from({length: 100}, () => createLeadOperation(event)),
    );
  }
}

async function listExportedLeads(onFirstLead) {
  const leads = [];
  for await (const lead of readEventLeads(team.id, event.id)) {
    leads.push(lead);
    if (leads.length === 1) {
      await onFirstLead?.();
    }
  }
  return leads;
}

test('returns a lead exactly as POST /sync did', async () => {
  const lead = await saveLead(admin, event, {lastName: 'Müller "東京"'});

  expect(await pullLeads(admin, event)).toEqual({
    leads: [lead],
    cursor: expect.any(String),
    prefetchCursors: [],
    hasMore: false,
    isReset: false,
  });
});

test('returns no lead and the same cursor when nothing is new', async () => {
  await saveLead(admin, event);
  const {cursor} = await pullLeads(admin, event);

  const page = await pullLeads(admin, event, cursor);

  expect(page).toEqual({leads: [], cursor, prefetchCursors: [], hasMore: false, isReset: false});
});

test('returns only the lead that changed after the cursor', async () => {
  const changedLead = await saveLead(admin, event);
  await saveLead(admin, event);
  const {cursor} = await pullLeads(admin, event);
  await pushOperations(admin, [createNoteOperation(changedLead.id)]);

  expect((await pullLeads(admin, event, cursor)).leads).toMatchObject([{id: changedLead.id}]);
});

test.each([
  ['was captured before the last pull', -3],
  ['comes from a device whose clock is a day behind', -24],
  ['comes from a device whose clock is a day ahead', 24],
])('delivers a lead that %s', async (_name, offsetHours) => {
  const {cursor} = await pullLeads(admin, event);
  const createdAt = new Date(Date.now() + offsetHours * 3_600_000).toISOString();
  await pushOperations(admin, [{...createLeadOperation(event), createdAt}]);

  expect((await pullLeads(admin, event, cursor)).leads).toHaveLength(1);
});

test('skips no lead while concurrent transactions are writing', async () => {
  const leads = await Promise.all(Array.from({length: 30}, () => saveLead(admin, event)));
  const {cursor} = await pullLeads(admin, event);
  const markFavorite = ({id}) => updateLead(team.id, id, lead => ({...lead, favorite: true}));
  let isWriting = true;
  const writes = Promise.all(leads.map(markFavorite)).finally(() => {
    isWriting = false;
  });
  const pages = [await pullLeads(admin, event, cursor)];
  while (isWriting) {
    pages.push(await pullLeads(admin, event, pages.at(-1).cursor));
  }
  await writes;
  pages.push(await pullLeads(admin, event, pages.at(-1).cursor));

  expect(pages.flatMap(page => page.leads)).toHaveLength(30);
});

test('continues on a second page after the lead count limit', async () => {
  await saveFullPage();
  const lastLead = await saveLead(admin, event);

  const firstPage = await pullLeads(admin, event);
  const secondPage = await pullLeads(admin, event, firstPage.cursor);

  expect(firstPage).toMatchObject({hasMore: true, leads: {length: MAX_PAGE_LEAD_COUNT}});
  expect(secondPage).toMatchObject({hasMore: false, leads: [{id: lastLead.id}]});
});

test('announces the cursor of the second page when a third one follows', async () => {
  await saveFullPage();
  await saveFullPage();
  await saveLead(admin, event);

  const firstPage = await pullLeads(admin, event);
  const secondPage = await pullLeads(admin, event, firstPage.cursor);

  expect(firstPage.prefetchCursors).toEqual([secondPage.cursor]);
});

test('ends a page of large leads at the byte limit', async () => {
  for (let leadIndex = 0; leadIndex < 4; leadIndex++) {
    const {id} = await saveLead(admin, event);
    const notes = Array.from({length: 45}, () => createNoteOperation(id, '😀'.repeat(5000)));
    await pushOperations(admin, notes);
  }

  expect(await pullLeads(admin, event)).toMatchObject({hasMore: true, leads: {length: 3}});
});

test('starts again when the cursor belongs to another epoch', async () => {
  const lead = await saveLead(admin, event);
  const {cursor} = await pullLeads(admin, event);
  await event.update({epoch: randomUUID()});

  expect(await pullLeads(admin, event, cursor)).toMatchObject({isReset: true, leads: [lead]});
});

test('starts again when the cursor is ahead of the event', async () => {
  const lead = await saveLead(admin, event);

  const page = await pullLeads(admin, event, `${event.epoch}.99`);

  expect(page).toMatchObject({isReset: true, leads: [lead]});
});

test('fails in tests when a page does not match the OpenAPI file', async () => {
  const {id} = await saveLead(admin, event);
  await updateLead(team.id, id, lead => ({...lead, lastName: 42}));

  const response = await requestAs(admin).get('/leads').query({eventId: event.id});

  expect(response.status).toBe(500);
});

test('compresses the response', async () => {
  await pushOperations(
    admin,
    Array.from({length: 20}, () => createLeadOperation(event)),
  );

  const response = await requestAs(admin).get('/leads').query({eventId: event.id});

  expect(response.headers['content-encoding']).toBe('gzip');
});

test('refuses a malformed cursor', async () => {
  const response = await requestAs(admin).get('/leads').query({eventId: event.id, since: '12:00'});

  expect(response.body.error).toMatchObject({code: 'VALIDATION_FAILED', field: 'since'});
});

test("answers 404 for another team's event", async () => {
  const otherTeam = await createTeam();

  const response = await requestAs(otherTeam.admin).get('/leads').query({eventId: event.id});

  expect(response.status).toBe(404);
});

test('readEventLeads leaves out deleted and erased leads', async () => {
  const lead = await saveLead(admin, event);
  const deletedLead = await saveLead(admin, event);
  const erasedLead = await saveLead(admin, event);
  await pushOperations(admin, [createOperation('lead.delete', deletedLead.id)]);
  await requestAs(admin).post(`/leads/${erasedLead.id}/erasure`).expect(200);

  expect(await listExportedLeads()).toEqual([{...lead, fieldWrites: {}}]);
});

test('readEventLeads runs the event loop within a page', async () => {
  await pushOperations(
    admin,
    Array.from({length: 20}, () => createLeadOperation(event)),
  );
  const steps = [];

  for await (const {id} of readEventLeads(team.id, event.id)) {
    steps.push(id);
    setImmediate(() => steps.push('event loop'));
  }

  expect(steps).toContain('event loop');
});

test('readEventLeads yields a lead once although it changes between pages', async () => {
  const firstLead = await saveLead(admin, event);
  await saveFullPage();

  const leads = await listExportedLeads(() =>
    pushOperations(admin, [createNoteOperation(firstLead.id)]),
  );

  expect(leads).toHaveLength(MAX_PAGE_LEAD_COUNT + 1);
});
