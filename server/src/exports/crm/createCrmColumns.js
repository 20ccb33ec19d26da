import {CRM_PRESETS, findCrmQuestion, getCrmConstant, readAnswer} from '@fairjot/domain';
import {createValueReaders} from './createValueReaders.js';

const PHONE_SOURCES = ['phone', 'mobile'];
// A part of such a value would be a wrong value.
const INDIVISIBLE_SOURCES = [...PHONE_SOURCES, 'email', 'website', 'profileUrl', 'postcode'];
// HubSpot and Salesforce separate the options of a multiple choice this way.
const OPTION_SEPARATOR = ';';

function createAnswerReader(column, {event, questions}) {
  const question = findCrmQuestion(column, event.id, questions);
  return lead => {
    const reading = question && readAnswer(lead.answers, questions, question.id);
    return reading?.status === 'withdrawn' ? null : reading?.value;
  };
}

function formatValue(value, booleanTexts) {
  if (typeof value === 'boolean') {
    return booleanTexts[value];
  }
  return Array.isArray(value) ? value.join(OPTION_SEPARATOR) : String(value ?? '');
}

/** Returns the columns of the team's CRM settings, each with `getText(lead)`, which is uncut. */
export function createCrmColumns(report, formatter) {
  const {preset, columns} = report.team.crmSettings;
  const {columns: presetColumns, booleanTexts} = CRM_PRESETS[preset];
  const leadReaders = createValueReaders(report, formatter);

  function createReader(column) {
    if (column.source === 'constant') {
      return () => getCrmConstant(preset, column, report.event.id);
    }
    return column.source === 'answer'
      ? createAnswerReader(column, report)
      : leadReaders[column.source];
  }

  return columns.map(column => {
    // An added column can name a field of the preset, which then has the same limit.
    const field =
      presetColumns.find(({id}) => id === column.id) ??
      presetColumns.find(({header}) => header.toLowerCase() === column.header.toLowerCase());
    const readValue = createReader(column);
    return {
      header: column.header,
      type: PHONE_SOURCES.includes(column.source) ? 'phone' : 'text',
      maxLength: field?.maxLength ?? Infinity,
      isIndivisible: INDIVISIBLE_SOURCES.includes(column.source),
      getText: lead => formatValue(readValue(lead), field?.texts ?? booleanTexts),
    };
  });
}
