import {hasPhoneCharacters} from '@fairjot/domain';
import {stringify} from 'csv-stringify/sync';
import {createFormatter} from '../createFormatter.js';
import {splitIntoBatches} from '../splitIntoBatches.js';
import {createTable} from './createTable.js';

export function* writeCsv(report, {onProgress}) {
  const formatter = createFormatter(report);
  const columns = createTable(report, formatter);
  const options = {
    delimiter: formatter.labels.csvDelimiter,
    record_delimiter: 'windows',
    // Quoting all text keeps a cell whole when a spreadsheet assumes the other delimiter.
    quoted_string: true,
    // Prefixes an apostrophe to text that a spreadsheet would evaluate, such as `=2+3`.
    escape_formulas: true,
  };
  // A CRM needs the leading `+` of a phone number unchanged, and digits cannot call a function.
  const castText = (value, {index}) =>
    columns[index].type === 'phone' && hasPhoneCharacters(value)
      ? {value, escape_formulas: false}
      : value;

  yield stringify([columns.map(column => column.header)], {...options, bom: true});
  for (const rowIndexes of splitIntoBatches(report.leads.length, onProgress)) {
    const rows = rowIndexes.map(rowIndex => columns.map(column => column.values[rowIndex]));
    yield stringify(rows, {...options, cast: {string: castText}});
  }
}
