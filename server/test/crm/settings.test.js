import {applyCrmPreset} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {requestAs} from '../support/api.js';
import {
  chooseCrm,
  deliverCrmExport,
  exportLastNames,
  requestCrmExport,
  saveCrmLead,
} from '../support/crm.js';
import {fetchExport, runExportJobs} from '../support/exports.js';
import {createTeam} from '../support/factories.js';

const {columns: PRESET_COLUMNS} = applyCrmPreset(null, 'salesforce');
const ADDED_COLUMN = {id: 'added', source: 'badgeCode', header: 'Badge'};

let admin, event;

beforeEach(async () => {
  ({admin, event} = await createTeam());
});

function saveColumns(columns) {
  return requestAs(admin)
    .patch('/team')
    .send({crmSettings: {preset: 'salesforce', columns}});
}

const dropColumn = columnId => PRESET_COLUMNS.filter(({id}) => id !== columnId);

test('the team keeps its columns, with normalized headers', async () => {
  await saveColumns([...dropColumn('rating'), {...ADDED_COLUMN, header: ' Badge\0 '}]).expect(200);
  const {body} = await requestAs(admin).get('/team');
  expect(body.team.crmSettings.columns).toEqual([...dropColumn('rating'), ADDED_COLUMN]);
});

test.each([
  ['without the consent', dropColumn('consent')],
  ['without the opt-out', dropColumn('emailOptOut')],
  ['without a required field', dropColumn('company')],
  [
    'with other content in the consent',
    [...dropColumn('consent'), {...ADDED_COLUMN, id: 'consent'}],
  ],
  ['with a repeated header', [...PRESET_COLUMNS, {...ADDED_COLUMN, header: 'company'}]],
  ['with an empty header', [...PRESET_COLUMNS, {...ADDED_COLUMN, header: ' '}]],
  ['with an unknown source', [...PRESET_COLUMNS, {...ADDED_COLUMN, source: 'constructor'}]],
])('refuses columns %s', async (_name, columns) => {
  const {body} = await saveColumns(columns).expect(400);
  expect(body.error.field).toMatch(/^crmSettings\.columns/);
});

describe('removing the CRM', () => {
  const removeCrm = () => requestAs(admin).patch('/team').send({crmSettings: null}).expect(200);

  beforeEach(async () => {
    await chooseCrm(admin);
    await saveCrmLead(admin, event, 'Köhler');
  });

  test('leaves the team without settings', async () => {
    expect((await removeCrm()).body.team.crmSettings).toBeNull();
  });

  test('keeps the marks of exported leads', async () => {
    await deliverCrmExport(admin, event);
    await removeCrm();
    await chooseCrm(admin);
    expect(await exportLastNames(admin, event)).toEqual([]);
  });

  test('fails a queued export with the reason', async () => {
    const {body: queuedExport} = await requestCrmExport(admin, event).expect(202);
    await removeCrm();
    await runExportJobs();
    expect((await fetchExport(admin, queuedExport)).body.errorCode).toBe('CRM_NOT_CHOSEN');
  });
});
