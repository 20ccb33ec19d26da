import {getTextColorOn} from '@fairjot/domain';
import writeExcelFile from 'write-excel-file/node';
import {createFormatter} from '../createFormatter.js';
import {createTable} from './createTable.js';

const HEADER_ROW_HEIGHT = 34;
// The fixed height keeps a row with several notes one line high.
const ROW_HEIGHT = 18;
const TEXT_FORMAT = '@';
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

/** Returns the cell's value and number format. A date that Excel cannot hold stays text. */
function convertValue(value, type, dateFormat) {
  if (typeof value === 'number') {
    return {value};
  }
  if (type === 'day' || type === 'time') {
    // A spreadsheet date has no time zone, so the local time is read as UTC.
    const date = new Date(type === 'day' ? value : `${value}Z`);
    if (date >= EARLIEST_EXCEL_DATE) {
      return {value: date, format: type === 'day' ? dateFormat : `${dateFormat} hh:mm`};
    }
  }
  return {value, format: TEXT_FORMAT};
}

export async function* writeExcel(report) {
  const formatter = createFormatter(report);
  const columns = createTable(report, formatter);
  const createCell = (value, type) =>
    value === null
      ? null
      : {
          ...convertValue(value, type, formatter.labels.excelDateFormat),
          height: ROW_HEIGHT,
          align: 'left',
          alignVertical: 'top',
        };
  const rows = [
    columns.map(column => createHeaderCell(column, report.team.primaryColor)),
    ...report.leads.map((_, rowIndex) =>
      columns.map(({values, type}) => createCell(values[rowIndex], type)),
    ),
  ];
  yield* await writeExcelFile(rows, {
    sheet: 'Leads',
    columns: columns.map(({width}) => ({width})),
    stickyRowsCount: 1,
    autoFilter: {from: {row: 1, column: 1}, to: {row: rows.length, column: columns.length}},
  }).toStream();
}
