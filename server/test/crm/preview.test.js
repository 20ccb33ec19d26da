import {beforeEach, describe, expect, test} from 'vitest';
import {hashAddress, recordOptOut} from '../../src/services/mail/optOuts.js';
import {advanceClock, MINUTE_MS} from '../support/clock.js';
import {
  chooseCrm,
  deliverCrmExport,
  downloadCrmExport,
  exportLastNames,
  readCrmPreview,
  saveCrmLead,
} from '../support/crm.js';
import {createTeam} from '../support/factories.js';
import {createNoteOperation, pushOperations} from '../support/leads.js';
import {markRestored} from '../support/restores.js';

let team, admin, event, lead;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  await chooseCrm(admin);
  lead = await saveCrmLead(admin, event, 'Köhler', {email: 'jana@nordwerk.example'});
});

const addLead = (lastName, fields) => saveCrmLead(admin, event, lastName, fields);
const addNote = ({id}) => pushOperations(admin, [createNoteOperation(id)]);
const unsubscribe = async ({email}) => recordOptOut(team.id, await hashAddress(team.id, email));

const exportNames = (scope = 'new', options = {}) =>
  exportLastNames(admin, event, {scope, ...options});
const readPreview = options => readCrmPreview(admin, event, options);

describe('the preview', () => {
  test('counts each scope, with and without the leads that are held back', async () => {
    await addLead('Romano');
    await exportNames();
    await addNote(lead);
    await addLead('Dubois');
    await addLead('Lund', {isReviewed: false});
    expect((await readPreview()).scopes).toMatchObject({
      new: {leadCount: 2, exportableCount: 1},
      newAndChanged: {leadCount: 3, exportableCount: 2},
      all: {leadCount: 4, exportableCount: 3},
    });
  });

  test('names the leads that need attention', async () => {
    const unreviewed = await addLead('Lund', {isReviewed: false});
    const incomplete = await addLead('Dubois', {company: ''});
    const tooLong = await addLead('Romano', {city: 'x'.repeat(41)});
    const duplicate = await addLead('Koehler', {email: lead.email});
    await unsubscribe(lead);
    expect((await readPreview()).scopes.new.leadIdsByNotice).toEqual({
      unreviewed: [unreviewed.id],
      incomplete: [incomplete.id],
      beforeRestore: [],
      tooLong: [tooLong.id],
      duplicate: [lead.id, duplicate.id],
      optedOut: [lead.id, duplicate.id],
    });
  });

  test('names a new lead that duplicates an exported one', async () => {
    await exportNames();
    const duplicate = await addLead('Koehler', {email: lead.email});
    expect((await readPreview()).scopes.new.leadIdsByNotice.duplicate).toEqual([duplicate.id]);
  });

  test('applies the filter', async () => {
    expect((await readPreview({filter: 'favorites'})).scopes.all.leadCount).toBe(0);
  });

  test('counts the leads of a repeat', async () => {
    const {id} = await deliverCrmExport(admin, event);
    await addLead('Dubois');
    expect((await readPreview({repeatedExportId: id})).scopes.repeat.leadCount).toBe(1);
  });

  test('lists only delivered exports', async () => {
    const {id} = await deliverCrmExport(admin, event);
    await downloadCrmExport(admin, event, {scope: 'all'});
    expect((await readPreview()).earlierExports).toMatchObject([{id, scope: 'new', leadCount: 1}]);
  });
});

describe('after a backup restore', () => {
  const listNamedIds = async () => (await readPreview()).scopes.all.leadIdsByNotice.beforeRestore;

  beforeEach(async () => {
    advanceClock(MINUTE_MS);
    await markRestored(team, [admin]);
    advanceClock(MINUTE_MS);
  });

  test('the preview names a new lead that a lost export can have held', async () => {
    expect(await listNamedIds()).toEqual([lead.id]);
  });

  test('the preview does not name a lead that was captured later', async () => {
    const laterLead = await addLead('Dubois');
    expect(await listNamedIds()).not.toContain(laterLead.id);
  });

  test('the preview does not name a lead that is marked as exported', async () => {
    await exportNames();
    expect(await listNamedIds()).toEqual([]);
  });

  test('the next export holds such a lead', async () => {
    expect(await exportNames()).toEqual(['Köhler']);
  });
});
