import {applyCrmPreset} from '@fairjot/domain';
import {buildSnapshot} from '../../../app/testing/factories';

export const SALESFORCE_SETTINGS = applyCrmPreset(null, 'salesforce');

export function buildCrmSnapshot({crmSettings = SALESFORCE_SETTINGS, ...overrides} = {}) {
  const snapshot = buildSnapshot(overrides);
  return {...snapshot, team: {...snapshot.team, crmSettings}};
}

export function buildScopePreview(leadCount, leadIds) {
  const noLeadIds = {
    unreviewed: [],
    incomplete: [],
    beforeRestore: [],
    duplicate: [],
    tooLong: [],
    optedOut: [],
  };
  const leadIdsByNotice = {...noLeadIds, ...leadIds};
  const heldCount = leadIdsByNotice.unreviewed.length + leadIdsByNotice.incomplete.length;
  return {leadCount, exportableCount: leadCount - heldCount, leadIdsByNotice};
}
