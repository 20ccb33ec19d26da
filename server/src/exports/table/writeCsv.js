import {createFormatter} from '../createFormatter.js';
import {splitIntoBatches} from '../splitIntoBatches.js';
import {createTable} from './createTable.js';
import {BYTE_ORDER_MARK, formatCsvRows} from './formatCsvRows.js';

export function* writeCsv(report, {onProgress}) {
  const formatter = createFormatter(report);
  const columns = createTable(report, formatter);
  const formatRows = rows => formatCsvRows(rows, columns, formatter.labels.csvDelimiter);

  yield BYTE_ORDER_MARK + formatRows([columns.map(column => column.header)]);
  for (const rowIndexes of splitIntoBatches(report.leads.length, onProgress)) {
    yield formatRows(rowIndexes.map(rowIndex => columns.map(column => column.values[rowIndex])));
  }
}
