// Writes the sheet's XML directly: write-excel-file, exceljs and wasm-xlsxwriter each take 5 to 7
// CPU seconds for 10,000 rows, and the sheet needs only text, number and date cells.
import {Readable} from 'node:stream';
import {ZipFile} from 'yazl';
import {createFormatter} from '../createFormatter.js';
import {splitIntoBatches} from '../splitIntoBatches.js';
import {createTable} from './createTable.js';
import {
  createWorkbookParts,
  SPREADSHEET_NAMESPACE,
  STYLE_INDEXES,
  XML_DECLARATION,
} from './workbookParts.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);
const XML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};
// SpreadsheetML writes a character that XML forbids as `_xHHHH_`, so text of that form has its
// underscore escaped as well.
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTERS = /[&<>\u0000-\u0008\u000b-\u001f\ufffe\uffff]|_(?=x[0-9a-fA-F]{4}_)/g;

function escapeText(text) {
  return text.replace(
    RESERVED_CHARACTERS,
    character =>
      XML_ENTITIES[character] ??
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

/** Returns `A` for index 0 and `AA` for index 26. */
function getColumnName(columnIndex) {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

/** A spreadsheet date has no time zone, so the local time is read as UTC. */
function toSerialDate(value, type) {
  const isoText = type === 'day' ? value : `${value.replace(' ', 'T')}Z`;
  return (Date.parse(isoText) - SERIAL_DATE_EPOCH_MS) / DAY_MS;
}

/** Adds each text to `stringIndexes`, from which the shared strings part is written afterwards. */
function* writeSheet(columns, rowCount, stringIndexes, onProgress) {
  const columnNames = columns.map((_, columnIndex) => getColumnName(columnIndex));

  function createTextCell(address, text, styleIndex) {
    if (!stringIndexes.has(text)) {
      stringIndexes.set(text, stringIndexes.size);
    }
    return `<c r="${address}" s="${styleIndex}" t="s"><v>${stringIndexes.get(text)}</v></c>`;
  }

  function createCell(address, value, type) {
    if (value === null) {
      return '';
    }
    if (typeof value === 'number') {
      return `<c r="${address}" s="${STYLE_INDEXES.number}"><v>${value}</v></c>`;
    }
    // Excel has no dates before 1900. Such a value stays text.
    const serialDate = type === 'day' || type === 'time' ? toSerialDate(value, type) : NaN;
    return serialDate >= 1
      ? `<c r="${address}" s="${STYLE_INDEXES[type]}"><v>${serialDate}</v></c>`
      : createTextCell(address, value, STYLE_INDEXES.text);
  }

  function createRow(rowIndex) {
    const rowNumber = rowIndex + 2;
    const cells = columns.map(({values, type}, columnIndex) =>
      createCell(columnNames[columnIndex] + rowNumber, values[rowIndex], type),
    );
    // The fixed height keeps a row with several notes one line high.
    return `<row r="${rowNumber}" ht="18" customHeight="1">${cells.join('')}</row>`;
  }

  const range = `A1:${columnNames.at(-1)}${rowCount + 1}`;
  const columnWidths = columns.map(
    ({width}, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headerCells = columns.map(({header}, columnIndex) =>
    createTextCell(`${columnNames[columnIndex]}1`, header, STYLE_INDEXES.header),
  );
  yield `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><dimension ref="${range}"/>
<sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<cols>${columnWidths.join('')}</cols>
<sheetData><row r="1" ht="34" customHeight="1">${headerCells.join('')}</row>`;
  for (const rowIndexes of splitIntoBatches(rowCount, onProgress)) {
    yield rowIndexes.map(createRow).join('');
  }
  // Postcodes and phone numbers are text on purpose, so Excel's warning about them is off.
  yield `</sheetData><autoFilter ref="${range}"/>
<ignoredErrors><ignoredError sqref="${range}" numberStoredAsText="1"/></ignoredErrors></worksheet>`;
}

function* writeSharedStrings(stringIndexes) {
  const texts = [...stringIndexes.keys()];
  const createItem = index => `<si><t xml:space="preserve">${escapeText(texts[index])}</t></si>`;
  yield `${XML_DECLARATION}<sst xmlns="${SPREADSHEET_NAMESPACE}">`;
  for (const indexes of splitIntoBatches(texts.length)) {
    yield indexes.map(createItem).join('');
  }
  yield '</sst>';
}

export async function* writeExcel(report, {onProgress}) {
  const formatter = createFormatter(report);
  const columns = createTable(report, formatter);
  const rowCount = report.leads.length;
  const stringIndexes = new Map();
  const archive = new ZipFile();

  // yazl reads its entries one after the other, in the order in which they are added.
  function addPart(path, chunks) {
    const stream = Readable.from(chunks, {objectMode: false});
    stream.once('error', error => archive.outputStream.destroy(error));
    archive.addReadStream(stream, path);
  }

  const fixedParts = createWorkbookParts({
    headerColor: report.team.primaryColor,
    dateFormat: formatter.labels.excelDateFormat,
    lastColumnName: getColumnName(columns.length - 1),
    lastRowNumber: rowCount + 1,
  });
  Object.entries(fixedParts).forEach(([path, xml]) => addPart(path, [XML_DECLARATION, xml]));
  addPart('xl/worksheets/sheet1.xml', writeSheet(columns, rowCount, stringIndexes, onProgress));
  addPart('xl/sharedStrings.xml', writeSharedStrings(stringIndexes));
  archive.end();
  yield* archive.outputStream;
}
