// The rules that the preview, the export and a lead's status share.
import {CRM_PRESETS, readConsent} from '@fairjot/domain';
import {readOptOut} from '../../exports/crm/readOptOut.js';

export const STATES_BY_SCOPE = {
  new: ['new'],
  newAndChanged: ['new', 'changed'],
  all: ['new', 'changed', 'unchanged'],
};

/** Returns what the ledger stores of a lead. An opt-out does not raise the lead's version. */
export function createLedgerEntry(lead, getOptOutTime) {
  const isOptedOut = readOptOut(readConsent(lead, getOptOutTime), 'email') === true;
  return {leadId: lead.id, version: lead.version, isOptedOut};
}

/**
 * @param {object} [exportedEntry] of the last delivered export that held the lead
 * @returns {'new' | 'changed' | 'unchanged'}
 */
export function getExportState(entry, exportedEntry) {
  if (!exportedEntry) {
    return 'new';
  }
  const isUnchanged =
    entry.version === exportedEntry.version && entry.isOptedOut === exportedEntry.isOptedOut;
  return isUnchanged ? 'unchanged' : 'changed';
}

/** @returns {'unreviewed' | 'incomplete' | null} why the lead stays out of the file */
export function getHoldReason(lead, preset) {
  if (!lead.isReviewed) {
    return 'unreviewed';
  }
  const {requiredFields} = CRM_PRESETS[preset];
  return requiredFields.every(fields => fields.some(field => lead[field])) ? null : 'incomplete';
}
