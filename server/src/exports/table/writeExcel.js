import {getTextColorOn} from '@fairjot/domain';
import writeExcelFile from 'write-excel-file/node';
import {createFormatter} from '../createFormatter.js';
import {createTable} from './createTable.js';

const HEADER_ROW_HEIGHT = 34;
// The fixed height keeps a row with several notes one line high.
const ROW_HEIGHT = 18;
const TEXT_FORMAT = '@';
// Without the text format, Excel turns such text into a number or formula when the cell is edited.
const CONVERTIBLE_TEXT = /^[\d=+\-@]/;
const EARLIEST_EXCEL_DATE = new Date('1900-01-01');

function createHeaderCell({header}, backgroundColor) {
  return {
    value: header,
    height: HEADER_ROW_HEIGHT,
    fontWeight: 'bold',
    textColor: getTextColorOn(backgroundColor),
    backgroundColor,
    alignVertical: 'center',
    wrap: true,
  };
}

/**
 * The library spends most of its time on styles and formats, so a cell gets one only if it needs
 * it. A date that Excel cannot hold stays text.
 */
function createCell(value, type, dateFormat) {
  if (value !== null && (type === 'day' || type === 'time')) {
    // A spreadsheet date has no time zone, so the local time is read as UTC.
    const date = new Date(type === 'day' ? value : `${value}Z`);
    if (date >= EARLIEST_EXCEL_DATE) {
      return {value: date, format: type === 'day' ? dateFormat : `${dateFormat} hh:mm`};
    }
  }
  const isConvertible = typeof value === 'string' && CONVERTIBLE_TEXT.test(value);
  return isConvertible ? {value, format: TEXT_FORMAT} : {value};
}

function createRow(columns, rowIndex, dateFormat) {
  const cells = columns.map(({values, type}) => createCell(values[rowIndex], type, dateFormat));
  // The library takes a row's height from any of its cells.
  cells[0].height = ROW_HEIGHT;
  return cells;
}

export async function* writeExcel(report) {
  const formatter = createFormatter(report);
  const columns = createTable(report, formatter);
  const {excelDateFormat} = formatter.labels;
  const rows = [
    columns.map(column => createHeaderCell(column, report.team.primaryColor)),
    ...report.leads.map((_, rowIndex) => createRow(columns, rowIndex, excelDateFormat)),
  ];
  yield* await writeExcelFile(rows, {
    sheet: 'Leads',
    columns: columns.map(({width}) => ({width})),
    stickyRowsCount: 1,
    autoFilter: {from: {row: 1, column: 1}, to: {row: rows.length, column: columns.length}},
  }).toStream();
}
