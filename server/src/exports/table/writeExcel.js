import {getTextColorOn} from '@fairjot/domain';
import {colToLetter, writeXlsx} from 'hucre/xlsx';
import {createFormatter} from '../createFormatter.js';
import {createTable} from './createTable.js';

const SHEET_NAME = 'Leads';
const HEADER_ROW_HEIGHT = 34;
// The fixed height keeps a row with several notes one line high.
const ROW_HEIGHT = 18;
const TEXT_FORMAT = '@';
// Without the text format, Excel turns such text into a number or formula when the cell is edited.
const CONVERTIBLE_TEXT = /^[\d=+\-@]/;
const FORBIDDEN_CHARACTERS = /[^\t\n\P{Cc}]|[\ufffe\uffff]/gu;
// Excel reads `_x0041_` as the character U+0041.
const ESCAPE_SEQUENCE_START = /_(?=x[\dA-Fa-f]{4}_)/g;
const EARLIEST_EXCEL_DATE = new Date('1900-01-01');

const isText = value => typeof value === 'string';

function escapeText(text) {
  return text.replace(FORBIDDEN_CHARACTERS, '').replace(ESCAPE_SEQUENCE_START, '_x005F_');
}

/** A date that Excel cannot hold stays text. */
function convertValue(value, type) {
  if (value !== null && (type === 'day' || type === 'time')) {
    // A spreadsheet date has no time zone, so the local time is read as UTC.
    const date = new Date(type === 'day' ? value : `${value}Z`);
    if (date >= EARLIEST_EXCEL_DATE) {
      return date;
    }
  }
  return isText(value) ? escapeText(value) : value;
}

function getNumberFormat({type, values}, dateFormat) {
  if (type === 'day' || type === 'time') {
    return type === 'day' ? dateFormat : `${dateFormat} hh:mm`;
  }
  const isConvertible = value => isText(value) && CONVERTIBLE_TEXT.test(value);
  return values.some(isConvertible) ? TEXT_FORMAT : undefined;
}

function createHeaderStyle(backgroundColor) {
  const toColor = hexColor => ({rgb: hexColor.slice(1)});
  return {
    font: {name: 'Calibri', size: 11, bold: true, color: toColor(getTextColorOn(backgroundColor))},
    fill: {type: 'pattern', pattern: 'solid', fgColor: toColor(backgroundColor)},
    alignment: {vertical: 'center', wrapText: true},
  };
}

/** Returns the cells that need more than their value and their column's format, by `row,column`. */
function createSpecialCells(rows, headerStyle) {
  const cells = new Map(rows[0].map((_, index) => [`0,${index}`, {style: headerStyle}]));
  rows.forEach((row, rowIndex) =>
    row.forEach((value, columnIndex) => {
      // As a plain value, text such as `#N/A` would become an error cell.
      if (isText(value) && value.startsWith('#')) {
        const key = `${rowIndex},${columnIndex}`;
        cells.set(key, {...cells.get(key), richText: [{text: value}]});
      }
    }),
  );
  return cells;
}

export async function* writeExcel(report) {
  const formatter = createFormatter(report);
  const columns = createTable(report, formatter);
  const rows = [
    columns.map(({header}) => escapeText(header)),
    ...report.leads.map((_, index) =>
      columns.map(({values, type}) => convertValue(values[index], type)),
    ),
  ];
  const range = `$A$1:$${colToLetter(columns.length - 1)}$${rows.length}`;
  const sheet = {
    name: SHEET_NAME,
    rows,
    columns: columns.map(column => ({
      width: column.width,
      numFmt: getNumberFormat(column, formatter.labels.excelDateFormat),
    })),
    rowDefs: new Map(
      rows.map((_, index) => [index, {height: index === 0 ? HEADER_ROW_HEIGHT : ROW_HEIGHT}]),
    ),
    cells: createSpecialCells(rows, createHeaderStyle(report.team.primaryColor)),
    freezePane: {rows: 1},
    autoFilter: {range: range.replaceAll('$', '')},
  };
  // Excel stores a filter's range under this name as well.
  const filterName = {
    name: '_xlnm._FilterDatabase',
    range: `${SHEET_NAME}!${range}`,
    scope: SHEET_NAME,
  };
  yield Buffer.from(await writeXlsx({sheets: [sheet], namedRanges: [filterName]}));
}
