import {PERSON_FIELDS} from '../contact.js';
import {exceedsLength} from '../text.js';
import {CRM_PRESETS} from './crmPresets.js';

/**
 * @typedef {object} CrmColumn
 * @property {string} id that of a preset's column, or a UUID
 * @property {string} source
 * @property {string} header
 * @property {Record<string, string>} [valuesByEventId] a constant's text, or an answer's question id
 * @property {string} [questionText] finds the question in the guides of the other events
 *
 * @typedef {{preset: string, columns: CrmColumn[]}} CrmSettings
 */

export const CRM_LIMITS = Object.freeze({columnCount: 80, headerLength: 100, constantLength: 255});

/** The values of a lead that a column can hold. */
export const CRM_LEAD_SOURCES = Object.freeze([
  ...PERSON_FIELDS,
  'name',
  'address',
  'countryCode',
  'phoneExtension',
  'topic',
  'description',
  'notes',
  'score',
  'rating',
  'favorite',
  'nextStep',
  'dueDate',
  'owner',
  'event',
  'captureDate',
  'consent',
  'emailConsent',
  'emailOptOut',
  'phoneOptOut',
  'leadId',
]);
export const CRM_SOURCES = Object.freeze([...CRM_LEAD_SOURCES, 'answer', 'constant']);

const getHeaderKey = ({header}) => header.toLowerCase();

export function findPresetColumn(preset, columnId) {
  return CRM_PRESETS[preset].columns.find(({id}) => id === columnId) ?? null;
}

/** Returns the columns of `preset`, followed by those that an admin has added to `settings`. */
export function applyCrmPreset(settings, preset) {
  const columns = CRM_PRESETS[preset].columns.map(({id, source, header}) => ({id, source, header}));
  const addedColumns = (settings?.columns ?? [])
    .filter(({id}) => !findPresetColumn(settings.preset, id))
    .filter(added => !columns.some(column => getHeaderKey(column) === getHeaderKey(added)));
  return {preset, columns: [...columns, ...addedColumns]};
}

export function getCrmConstant(preset, column, eventId) {
  return (
    column.valuesByEventId?.[eventId] ?? findPresetColumn(preset, column.id)?.defaultValue ?? ''
  );
}

/** Returns the question of the event's guide that an `answer` column holds, or null. */
export function findCrmQuestion(column, eventId, questions) {
  return (
    questions.find(({id}) => id === column.valuesByEventId?.[eventId]) ??
    questions.find(({text}) => text === column.questionText) ??
    null
  );
}

/** @returns {'REQUIRED' | 'TOO_LONG' | 'DUPLICATE_HEADER' | null} */
export function getCrmHeaderError(column, columns) {
  if (column.header === '') {
    return 'REQUIRED';
  }
  if (exceedsLength(column.header, CRM_LIMITS.headerLength)) {
    return 'TOO_LONG';
  }
  const isDuplicate = other =>
    other.id !== column.id && getHeaderKey(other) === getHeaderKey(column);
  return columns.some(isDuplicate) ? 'DUPLICATE_HEADER' : null;
}

function getColumnError(column, {preset, columns}) {
  const expectedSource = findPresetColumn(preset, column.id)?.source ?? column.source;
  const isValid =
    CRM_SOURCES.includes(column.source) &&
    column.source === expectedSource &&
    columns.filter(({id}) => id === column.id).length === 1;
  return isValid ? getCrmHeaderError(column, columns) : 'VALIDATION_FAILED';
}

/** @returns {{field: string, code: string}[]} */
export function listCrmSettingsErrors(settings) {
  const {preset, columns} = settings;
  const isLockedColumnMissing = CRM_PRESETS[preset].columns.some(
    ({id, isLocked}) => isLocked && !columns.some(column => column.id === id),
  );
  return [
    {field: 'columns', code: isLockedColumnMissing ? 'REQUIRED' : null},
    {field: 'columns', code: columns.length > CRM_LIMITS.columnCount ? 'TOO_MANY_COLUMNS' : null},
    ...columns.map((column, index) => ({
      field: `columns.${index}`,
      code: getColumnError(column, settings),
    })),
  ].filter(({code}) => code !== null);
}
