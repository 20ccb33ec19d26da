import {MAX_CELL_COUNT} from '../exportLimits.js';
import {ExportRefusal} from '../ExportRefusal.js';
import {numberRepeatedNames} from '../numberRepeatedNames.js';
import {createColumns} from './createColumns.js';

/** Excel's limit, in UTF-16 code units. A longer cell makes it report the workbook as damaged. */
export const MAX_CELL_LENGTH = 32_767;

function splitCellValue(value) {
  const chunks = [];
  let rest = value;
  while (typeof rest === 'string' && rest.length > MAX_CELL_LENGTH) {
    const splitsSurrogatePair = rest.codePointAt(MAX_CELL_LENGTH - 1) > 0xffff;
    const length = splitsSurrogatePair ? MAX_CELL_LENGTH - 1 : MAX_CELL_LENGTH;
    chunks.push(rest.slice(0, length));
    rest = rest.slice(length);
  }
  return [...chunks, rest];
}

/** Continues a column in further ones when a value exceeds `MAX_CELL_LENGTH`. */
function splitColumn(column) {
  if (!column.values.some(value => value?.length > MAX_CELL_LENGTH)) {
    return [column];
  }
  const chunkLists = column.values.map(splitCellValue);
  const chunkCount = chunkLists.reduce((count, chunks) => Math.max(count, chunks.length), 0);
  return Array.from({length: chunkCount}, (_, chunkIndex) => ({
    ...column,
    values: chunkLists.map(chunks => chunks[chunkIndex] ?? null),
  }));
}

/** The guide does not bound the columns: each wording that any lead has answered adds one. */
function assertCellCount(cellCount) {
  if (cellCount > MAX_CELL_COUNT) {
    const message = `The table has ${cellCount} cells; the limit is ${MAX_CELL_COUNT}`;
    throw new ExportRefusal('EXPORT_DATA_TOO_LARGE', message);
  }
}

/** Returns the columns, each with one entry per lead in `values`. An empty cell is null. */
export function createTable(report, formatter) {
  const definitions = createColumns(report, formatter);
  assertCellCount(definitions.length * report.leads.length);
  const columns = definitions.flatMap(({getValue, ...column}) => {
    const values = report.leads.map(lead => {
      const value = getValue(lead) ?? '';
      return value === '' ? null : value;
    });
    return splitColumn({...column, values});
  });
  // Imports map columns by header, and two questions can have the same text.
  const headers = numberRepeatedNames(columns.map(column => column.header));
  return columns.map((column, index) => ({...column, header: headers[index]}));
}
