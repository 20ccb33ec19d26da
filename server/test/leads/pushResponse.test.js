import {LIMITS} from '@fairjot/domain';
import {beforeEach, expect, test} from 'vitest';
import {MAX_RESPONSE_LEAD_BYTES} from '../../src/services/leads/createPushResponse.js';
import {createTeam} from '../support/factories.js';
import {createNoteOperation, pushOperations, saveLead} from '../support/leads.js';

// Three leads with this many full notes cross the limit.
const NOTE_COUNT = 150;
const LEAD_COUNT = 5;

let admin, items;

async function saveLargeLead(event) {
  const lead = await saveLead(admin, event);
  const createNote = () => createNoteOperation(lead.id, 'x'.repeat(LIMITS.noteLength));
  await pushOperations(admin, Array.from({length: NOTE_COUNT / 2}, createNote));
  await pushOperations(admin, Array.from({length: NOTE_COUNT / 2}, createNote));
  return lead;
}

beforeEach(async () => {
  let event;
  ({admin, event} = await createTeam());
  const leads = await Promise.all(Array.from({length: LEAD_COUNT}, () => saveLargeLead(event)));
  items = leads.map(lead => createNoteOperation(lead.id));
});

test('ends the response with the item whose lead crosses the size limit', async () => {
  const response = await pushOperations(admin, items);

  expect(response.results.map(({id}) => id)).toEqual(items.slice(0, 3).map(({id}) => id));
  expect(JSON.stringify(response).length).toBeLessThan(MAX_RESPONSE_LEAD_BYTES + LIMITS.leadBytes);
});

test('applies an unanswered item once when it is sent again', async () => {
  const {results} = await pushOperations(admin, items);

  const {leads} = await pushOperations(admin, items.slice(results.length));

  expect(leads.map(lead => lead.notes.length)).toEqual([NOTE_COUNT + 1, NOTE_COUNT + 1]);
});
