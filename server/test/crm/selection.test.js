import {beforeEach, describe, expect, test} from 'vitest';
import {hashAddress, recordOptOut} from '../../src/services/mail/optOuts.js';
import {requestAs} from '../support/api.js';
import {
  chooseCrm,
  deliverCrmExport,
  exportLastNames,
  readCrmPreview,
  readCrmStatus,
  requestCrmExport,
  saveCrmLead,
} from '../support/crm.js';
import {createTeam, PASSWORD} from '../support/factories.js';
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

const addLead = (lastName, fields) => saveCrmLead(admin, event, lastName, fields);
const addNote = ({id}) => pushOperations(admin, [createNoteOperation(id)]);
const eraseLead = ({id}) => requestAs(admin).post(`/leads/${id}/erasure`).expect(200);
const unsubscribe = async ({email}) => recordOptOut(team.id, await hashAddress(team.id, email));

function updateLead({id, version}, fields) {
  return pushOperations(admin, [createOperation('lead.update', id, {fields}, {version})]);
}

const exportNames = (scope = 'new', options = {}) =>
  exportLastNames(admin, event, {scope, ...options});
const readPreview = options => readCrmPreview(admin, event, options);
const readStatus = ({id}) => readCrmStatus(admin, id);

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

  test('the preview counts a later opt-out until it is exported', async () => {
    await unsubscribe(lead);
    const {laterOptOutCount} = await readPreview();
    await exportNames('newAndChanged');
    expect([laterOptOutCount, (await readPreview()).laterOptOutCount]).toEqual([1, 0]);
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
