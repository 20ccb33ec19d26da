import {CRM_PRESETS} from './crmPresets.js';
import {applyCrmPreset, getCrmConstant, listCrmSettingsErrors} from './crmSettings.js';

const BADGE_COLUMN = {id: 'added', source: 'badgeCode', header: 'Badge'};

function addColumn(preset, column) {
  return {preset, columns: [...applyCrmPreset(null, preset).columns, column]};
}

test.each(Object.keys(CRM_PRESETS))('the preset %s is valid', preset => {
  expect(listCrmSettingsErrors(applyCrmPreset(null, preset))).toEqual([]);
});

test('a change of the CRM keeps only the added columns', () => {
  expect(applyCrmPreset(addColumn('salesforce', BADGE_COLUMN), 'hubspot')).toEqual(
    addColumn('hubspot', BADGE_COLUMN),
  );
});

test('a change of the CRM drops an added column whose header the new preset has', () => {
  const settings = addColumn('hubspot', {...BADGE_COLUMN, header: 'rating'});
  expect(applyCrmPreset(settings, 'salesforce')).toEqual(applyCrmPreset(null, 'salesforce'));
});

test("a constant without a value for the event has the preset's default", () => {
  const column = {id: 'leadSource', valuesByEventId: {otherEvent: 'Seminar'}};
  expect(getCrmConstant('salesforce', column, 'event')).toBe('Trade Show');
});
