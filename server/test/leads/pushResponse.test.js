import {LIMITS} from '@fairjot/domain';
import {beforeEach, expect, test} from 'vitest';
import {MAX_RESPONSE_LEAD_BYTES} from '../../src/services/leads/createPushResponse.js';
import {createTeam} from '../support/factories.js';
import {
  createNoteOperation,
  pushMerge,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';

// Three leads with this many full notes cross the limit.
const NOTE_COUNT = 150;
const LEAD_COUNT = 5;

let admin, event, leads, items;

async function saveLargeLead() {
  const lead = await saveLead(admin, event);
  const createNote = () => createNoteOperation(lead.id, 'x'.repeat(LIMITS.noteLength));
  await pushOperations(admin, Array.from({length: NOTE_COUNT / 2}, createNote));
  await pushOperations(admin, Array.from({length: NOTE_COUNT / 2}, createNote));
  return lead;
}

beforeEach(async () => {
  ({admin, event} = await createTeam());
  leads = await Promise.all(Array.from({length: LEAD_COUNT}, () => saveLargeLead()));
  items = leads.map(lead => createNoteOperation(lead.id));
});

test('ends the response with the item whose lead crosses the size limit', async () => {
  const response = await pushOperations(admin, items);

  expect(response.results.map(({id}) => id)).toEqual(items.slice(0, 3).map(({id}) => id));
  expect(JSON.stringify(response).length).toBeLessThan(MAX_RESPONSE_LEAD_BYTES + LIMITS.leadBytes);
});

test('applies an unanswered item once when it is sent again', async () => {
  const {results} = await pushOperations(admin, items);

  const response = await pushOperations(admin, items.slice(results.length));

  expect(response.leads.map(lead => lead.notes.length)).toEqual([NOTE_COUNT + 1, NOTE_COUNT + 1]);
});

test('leaves the leads beyond the limit untouched', async () => {
  await pushOperations(admin, items);

  expect((await reloadLead(admin, leads.at(-1))).notes).toHaveLength(NOTE_COUNT);
});

test('counts the survivors of merged-away leads against the limit', async () => {
  const sources = await Promise.all(leads.map(() => saveLead(admin, event)));
  await Promise.all(sources.map((source, index) => pushMerge(admin, leads[index], source)));

  await pushOperations(
    admin,
    sources.map(source => createNoteOperation(source.id)),
  );

  expect((await reloadLead(admin, leads.at(-1))).notes).toHaveLength(NOTE_COUNT);
});

test('answers each of the concurrent pushes whose leads together cross the limit', async () => {
  const responses = await Promise.all(items.map(item => pushOperations(admin, [item])));

  expect(responses.map(({results}) => results[0].status)).toEqual(items.map(() => 'ok'));
});
