import {createFormatter} from '../createFormatter.js';
import {splitIntoBatches} from '../splitIntoBatches.js';
import {BYTE_ORDER_MARK, formatCsvRows} from '../table/formatCsvRows.js';
import {createCrmColumns} from './createCrmColumns.js';
import {CRM_DELIMITER, fitText} from './fitText.js';

/** Writes a CSV file with the columns of the team's CRM settings, and commas in every language. */
export function* writeCrmFile(report, {onProgress}) {
  const {leads} = report;
  const columns = createCrmColumns(report, createFormatter(report));
  const formatRows = rows => formatCsvRows(rows, columns, CRM_DELIMITER);
  const createRow = lead => columns.map(column => fitText(column.getText(lead), column) || null);

  yield BYTE_ORDER_MARK + formatRows([columns.map(column => column.header)]);
  for (const indexes of splitIntoBatches(leads.length, onProgress)) {
    yield formatRows(indexes.map(index => createRow(leads[index])));
  }
}
