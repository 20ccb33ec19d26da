import {ATTENDEE_LIMITS, normalizeLine} from '@fairjot/domain';
import {AttendeeFileError} from './AttendeeFileError.js';
import {compareHeaders, findHeader} from './findHeader.js';
import {readCsv} from './readCsv.js';
import {readWorkbook} from './readWorkbook.js';

const ZIP_SIGNATURE = '504b0304';
// Both .xls workbooks and password-protected .xlsx workbooks.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

const hasText = cell => cell.trim() !== '';

async function readSheets(content) {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    const message = 'file is an .xls workbook or has a password; save it as .xlsx without one';
    throw new AttendeeFileError('LEGACY_WORKBOOK', message);
  }
  return signature === ZIP_SIGNATURE
    ? readWorkbook(content)
    : [{name: null, rows: readCsv(content)}];
}

/** A first row with an address in it is a person, and the columns then have no names. */
function splitAtHeader({rows, header}) {
  const headerCells = rows[header.index];
  const hasHeader = header.knownCount > 0 || !headerCells.some(cell => cell.includes('@'));
  const numberedRows = rows.map((cells, index) => ({rowNumber: index + 1, cells}));
  return {
    headers: headerCells.map(cell => (hasHeader ? normalizeLine(cell) : '')),
    rows: numberedRows
      .slice(hasHeader ? header.index + 1 : 0)
      .filter(row => row.cells.some(hasText)),
  };
}

function assertTableSize({headers, rows}) {
  const {rowCount, columnCount} = ATTENDEE_LIMITS;
  if (rows.length === 0) {
    throw new AttendeeFileError('NO_ROWS', 'file has no rows below its header');
  }
  if (rows.length > rowCount) {
    throw new AttendeeFileError('TOO_MANY_ROWS', `file exceeds ${rowCount} rows`);
  }
  if (headers.findLastIndex(hasText) >= columnCount) {
    throw new AttendeeFileError('TOO_MANY_COLUMNS', `file exceeds ${columnCount} columns`);
  }
}

/**
 * Returns `{headers, rows, sheetName, sheetNames}`. `rows` are the non-empty `{rowNumber, cells}`
 * below the header. Without `sheetName`, a workbook's sheet with the best header is read.
 */
export async function readTable(content, sheetName) {
  const sheets = (await readSheets(content))
    .map(sheet => ({...sheet, header: findHeader(sheet.rows)}))
    .filter(({header}) => header.cellCount > 0);
  if (sheets.length === 0) {
    throw new AttendeeFileError('NO_ROWS', 'file is empty');
  }
  const sheet =
    sheets.find(({name}) => name === sheetName) ??
    sheets.toSorted((first, second) => compareHeaders(first.header, second.header))[0];
  const table = splitAtHeader(sheet);
  assertTableSize(table);
  return {...table, sheetName: sheet.name, sheetNames: sheets.flatMap(({name}) => name ?? [])};
}
