import {applyCrmPreset} from '@fairjot/domain';
import {beforeEach, expect, test} from 'vitest';
import {requestAs} from '../support/api.js';
import {createTeam} from '../support/factories.js';

const {columns: PRESET_COLUMNS} = applyCrmPreset(null, 'salesforce');
const ADDED_COLUMN = {id: 'added', source: 'badgeCode', header: 'Badge'};

let admin;

beforeEach(async () => {
  ({admin} = await createTeam());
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

test('refuses null', async () => {
  const {body} = await requestAs(admin).patch('/team').send({crmSettings: null}).expect(400);
  expect(body.error.field).toBe('crmSettings');
});
