import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {WRITERS_BY_FORMAT} from '../../src/exports/writers.js';
import {deleteUndeliveredCrmExports} from '../../src/services/crm/crmExports.js';
import {hashAddress, recordOptOut} from '../../src/services/mail/optOuts.js';
import {createSession} from '../../src/services/sessions.js';
import {requestAs} from '../support/api.js';
import {advanceClock, DAY_MS, MINUTE_MS} from '../support/clock.js';
import {
  chooseCrm,
  confirmCrmExport,
  deliverCrmExport,
  downloadCrmExport,
  requestCrmExport,
  saveCrmLead,
} from '../support/crm.js';
import {completeExport, fetchExport, requestExport} from '../support/exports.js';
import {createMember, createTeam, PASSWORD} from '../support/factories.js';
import {
  createLeadOperation,
  createNoteOperation,
  createOperation,
  pushMerge,
  pushOperations,
} from '../support/leads.js';
import {findRowsContaining} from '../support/tables.js';

let team, admin, event, lead;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  await chooseCrm(admin);
  lead = await saveCrmLead(admin, event, 'Köhler', {email: 'jana@nordwerk.example'});
});

afterEach(() => vi.restoreAllMocks());

const addLead = (lastName, fields) => saveCrmLead(admin, event, lastName, fields);
const addNote = ({id}) => pushOperations(admin, [createNoteOperation(id)]);
const eraseLead = ({id}) => requestAs(admin).post(`/leads/${id}/erasure`).expect(200);
const unsubscribe = async ({email}) => recordOptOut(team.id, await hashAddress(team.id, email));

function updateLead({id, version}, fields) {
  return pushOperations(admin, [createOperation('lead.update', id, {fields}, {version})]);
}

async function exportNames(scope = 'new', options = {}) {
  const {rows} = await deliverCrmExport(admin, event, {scope, ...options});
  return rows.map(row => row['Last Name']);
}

async function readPreview(options) {
  const body = {eventId: event.id, filter: 'all', language: 'en', ...options};
  return (await requestAs(admin).post('/crm-preview').send(body).expect(200)).body;
}

async function readStatus({id}) {
  return (await requestAs(admin).get(`/leads/${id}/crm-status`).expect(200)).body;
}

describe('after an export', () => {
  let firstExport;

  beforeEach(async () => {
    await addLead('Romano');
    firstExport = await deliverCrmExport(admin, event);
  });

  test.each([
    ['new', ['Dubois']],
    ['newAndChanged', ['Köhler', 'Dubois']],
    ['all', ['Köhler', 'Romano', 'Dubois']],
  ])('the scope %s holds %j', async (scope, expectedNames) => {
    await addNote(lead);
    await addLead('Dubois');
    expect(await exportNames(scope)).toEqual(expectedNames);
  });

  test('a lead that was captured before it and syncs late is new', async () => {
    const operation = createLeadOperation(event, {
      lastName: 'Late',
      company: 'A',
      isReviewed: true,
    });
    await pushOperations(admin, [{...operation, createdAt: '2020-01-01T10:00:00.000Z'}]);
    expect(await exportNames()).toEqual(['Late']);
  });

  test('an opt-out counts as a change', async () => {
    await unsubscribe(lead);
    expect(await exportNames('newAndChanged')).toEqual(['Köhler']);
  });

  test('a change is exported once', async () => {
    await addNote(lead);
    await exportNames('newAndChanged');
    expect(await exportNames('newAndChanged')).toEqual([]);
  });

  test('a new lead that absorbs an exported one is changed, not new', async () => {
    const survivor = await addLead('Koehler');
    await pushMerge(admin, survivor, lead);
    expect((await readStatus(survivor)).state).toBe('changed');
  });

  test('a repeat holds its leads and no later one', async () => {
    await addLead('Dubois');
    await exportNames();
    const options = {repeatedExportId: firstExport.id};
    expect(await exportNames('repeat', options)).toEqual(['Köhler', 'Romano']);
  });

  test('a repeat leaves out an erased lead', async () => {
    await eraseLead(lead);
    expect(await exportNames('repeat', {repeatedExportId: firstExport.id})).toEqual(['Romano']);
  });

  test('another team cannot repeat it', async () => {
    const other = await createTeam();
    await chooseCrm(other.admin);
    const options = {scope: 'repeat', repeatedExportId: firstExport.id};
    const {status} = await requestCrmExport(other.admin, other.event, options);
    expect(status).toBe(404);
  });

  test('the next file has another name', async () => {
    await addLead('Dubois');
    const {fileName} = await deliverCrmExport(admin, event);
    expect([firstExport.fileName, fileName]).toEqual([
      expect.stringMatching(/^leads-industry-fair-2027-salesforce-1-new-[\d-]{10}\.csv$/),
      expect.stringContaining('-salesforce-2-new-'),
    ]);
  });

  test('the lead says when it was exported', async () => {
    const [{deliveredAt}] = (await readPreview()).earlierExports;
    expect(await readStatus(lead)).toEqual({state: 'unchanged', exportedAt: deliveredAt});
  });

  test('an erasure removes the record of the lead', async () => {
    await eraseLead(lead);
    const rows = await findRowsContaining([lead.id]);
    expect(rows.filter(row => row.includes('crm_export'))).toEqual([]);
  });

  test('deleting the team removes its records', async () => {
    await exportNames('repeat', {repeatedExportId: firstExport.id});
    await requestAs(admin)
      .post('/account/deletion')
      .send({password: PASSWORD, scope: 'team'})
      .expect(204);
    const rows = await findRowsContaining([firstExport.id]);
    expect(rows.filter(row => row.includes('crm_export'))).toEqual([]);
  });
});

describe('a lead that is held back', () => {
  test.each([
    ['unreviewed', {isReviewed: false}, {isReviewed: true}],
    ['without a company', {company: ''}, {company: 'Lumen'}],
  ])('because it is %s comes with the export after its correction', async (_, fields, changes) => {
    const heldLead = await addLead('Dubois', fields);
    const firstNames = await exportNames();
    await updateLead(heldLead, changes);
    expect([firstNames, await exportNames()]).toEqual([['Köhler'], ['Dubois']]);
  });

  test('by the filter stays new', async () => {
    await addLead('Dubois', {favorite: true});
    await exportNames('new', {filter: 'favorites'});
    expect(await exportNames()).toEqual(['Köhler']);
  });
});

describe('the marks', () => {
  test('are not set by a failed export', async () => {
    vi.spyOn(WRITERS_BY_FORMAT, 'crm').mockImplementationOnce(() => {
      throw new Error('Simulated failure');
    });
    const failedExport = await completeExport(admin, requestCrmExport(admin, event));
    await confirmCrmExport(admin, failedExport).expect(404);
    expect(await exportNames()).toEqual(['Köhler']);
  });

  test('are not set by a download that is never confirmed', async () => {
    await downloadCrmExport(admin, event);
    expect(await exportNames()).toEqual(['Köhler']);
  });

  test('are not set by an export of another format', async () => {
    await completeExport(admin, requestExport(admin, event));
    expect(await readStatus(lead)).toEqual({state: 'new', exportedAt: null});
  });

  test('hold the version in the file, not the one at the confirmation', async () => {
    const crmExport = await downloadCrmExport(admin, event);
    await addNote(lead);
    await confirmCrmExport(admin, crmExport).expect(204);
    expect((await readStatus(lead)).state).toBe('changed');
  });

  test('are set although an erasure has deleted the downloaded export', async () => {
    const otherLead = await addLead('Dubois');
    const crmExport = await downloadCrmExport(admin, event);
    await eraseLead(otherLead);
    await confirmCrmExport(admin, crmExport).expect(204);
    expect(await exportNames()).toEqual([]);
  });

  test('keep their time at a repeated confirmation', async () => {
    const crmExport = await deliverCrmExport(admin, event);
    const status = await readStatus(lead);
    await confirmCrmExport(admin, crmExport).expect(204);
    expect(await readStatus(lead)).toEqual(status);
  });

  test('of an undelivered export are purged after a week', async () => {
    const {id} = await downloadCrmExport(admin, event);
    advanceClock(8 * DAY_MS);
    await deleteUndeliveredCrmExports();
    expect((await findRowsContaining([id])).filter(row => row.includes('crm_export'))).toEqual([]);
  });
});

describe('an undelivered export', () => {
  test("is replaced by the same admin's next one", async () => {
    const firstExport = await completeExport(admin, requestCrmExport(admin, event));
    await requestCrmExport(admin, event).expect(202);
    expect((await fetchExport(admin, firstExport)).status).toBe(404);
  });

  test('blocks another admin', async () => {
    await downloadCrmExport(admin, event);
    const otherAdmin = await createMember(team, {role: 'admin'});
    const {body} = await requestCrmExport(otherAdmin, event).expect(409);
    expect(body.error.code).toBe('CRM_EXPORT_IN_PROGRESS');
  });

  test('stops blocking after 15 minutes', async () => {
    await downloadCrmExport(admin, event);
    const {id} = await createMember(team, {role: 'admin'});
    advanceClock(16 * MINUTE_MS);
    expect((await requestCrmExport(await createSession(id), event)).status).toBe(202);
  });
});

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

describe('a request', () => {
  test.each([
    [{scope: undefined}, 'scope'],
    [{format: 'csv'}, 'scope'],
    [{scope: 'repeat'}, 'repeatedExportId'],
  ])('with %j is refused', async (options, field) => {
    const {body} = await requestCrmExport(admin, event, options).expect(400);
    expect(body.error.field).toBe(field);
  });

  test('is refused until the team has chosen a CRM', async () => {
    const other = await createTeam();
    const {body} = await requestCrmExport(other.admin, other.event).expect(409);
    expect(body.error.code).toBe('CRM_NOT_CHOSEN');
  });
});
