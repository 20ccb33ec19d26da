import {listCrmSettingsErrors} from '@fairjot/domain';
import {assertField, assertNoErrors, cleanLine} from './fields.js';

function assertPresentExactlyIf(isExpected, body, field, condition) {
  const isPresent = body[field] !== undefined;
  assertField(isPresent === isExpected, field, `must be set exactly when ${condition}`);
}

export function assertExportFilter({filter, minScore}) {
  const isValid = filter !== 'minScore' || minScore !== undefined;
  assertField(isValid, 'minScore', 'is required with the filter "minScore"');
}

export function assertExportRequest(body) {
  assertExportFilter(body);
  const isFilterAllowed = body.format !== 'summary' || body.filter === 'all';
  assertField(isFilterAllowed, 'filter', 'must be "all" with the format "summary"');
  assertPresentExactlyIf(body.format === 'crm', body, 'scope', 'format is "crm"');
  assertPresentExactlyIf(body.scope === 'repeat', body, 'repeatedExportId', 'scope is "repeat"');
}

export function assertContactExportRequest({leadIds, attendeeIds = []}) {
  const hasSelection = leadIds.length + attendeeIds.length > 0;
  assertField(hasSelection, 'leadIds', 'must not be empty without attendeeIds');
}

function cleanColumn({id, source, header, valuesByEventId, questionText}) {
  const cleanEntries = values => Object.entries(values).map(entry => entry.map(cleanLine));
  return {
    id,
    source,
    header: cleanLine(header),
    valuesByEventId: valuesByEventId && Object.fromEntries(cleanEntries(valuesByEventId)),
    questionText: questionText && cleanLine(questionText),
  };
}

export function parseCrmSettings(field, value) {
  if (value === null) {
    return null;
  }
  const settings = {preset: value.preset, columns: value.columns.map(cleanColumn)};
  assertNoErrors(
    listCrmSettingsErrors(settings).map(error => ({...error, field: `${field}.${error.field}`})),
  );
  return settings;
}
