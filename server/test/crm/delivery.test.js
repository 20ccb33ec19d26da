import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {WRITERS_BY_FORMAT} from '../../src/exports/writers.js';
import {deleteUndeliveredCrmExports} from '../../src/services/crm/crmExports.js';
import {createSession} from '../../src/services/sessions.js';
import {requestAs} from '../support/api.js';
import {advanceClock, DAY_MS, MINUTE_MS} from '../support/clock.js';
import {
  chooseCrm,
  confirmCrmExport,
  deliverCrmExport,
  downloadCrmExport,
  exportLastNames,
  readCrmPreview,
  readCrmStatus,
  requestCrmExport,
  saveCrmLead,
} from '../support/crm.js';
import {completeExport, fetchExport, requestExport} from '../support/exports.js';
import {createMember, createTeam} from '../support/factories.js';
import {createNoteOperation, pushOperations} from '../support/leads.js';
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

const exportNames = (scope = 'new', options = {}) =>
  exportLastNames(admin, event, {scope, ...options});
const readPreview = options => readCrmPreview(admin, event, options);
const readStatus = ({id}) => readCrmStatus(admin, id);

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

describe('an export that a device has downloaded and deleted', () => {
  let crmExport;

  beforeEach(async () => {
    crmExport = await downloadCrmExport(admin, event);
    await requestAs(admin).delete(`/exports/${crmExport.id}`).expect(204);
  });

  const cancelExport = () =>
    requestAs(admin).delete(`/crm-exports/${crmExport.id}/delivery`).expect(204);
  const requestAsOtherAdmin = async () =>
    requestCrmExport(await createMember(team, {role: 'admin'}), event);

  test('is pending in the preview', async () => {
    const {pendingExport} = await readPreview();
    expect(pendingExport).toMatchObject({id: crmExport.id, memberId: admin.id, leadCount: 1});
  });

  test.each([
    ['confirmed', () => confirmCrmExport(admin, crmExport).expect(204)],
    ['cancelled', cancelExport],
    ['replaced', () => requestCrmExport(admin, event).expect(202)],
  ])('is not pending once it is %s', async (_name, sendRequest) => {
    await sendRequest();
    expect((await readPreview()).pendingExport).toBeNull();
  });

  test('blocks another admin', async () => {
    expect((await requestAsOtherAdmin()).status).toBe(409);
  });

  test('blocks nobody once it is cancelled', async () => {
    await cancelExport();
    expect((await requestAsOtherAdmin()).status).toBe(202);
  });

  test('can be confirmed after a cancellation', async () => {
    await cancelExport();
    await confirmCrmExport(admin, crmExport).expect(204);
    expect(await exportNames()).toEqual([]);
  });

  test('keeps its marks when a cancellation follows the confirmation', async () => {
    await confirmCrmExport(admin, crmExport).expect(204);
    await cancelExport();
    expect(await exportNames()).toEqual([]);
  });
});
