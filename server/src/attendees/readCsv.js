import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {CsvError, parse} from 'csv-parse/sync';
import {AttendeeFileError} from './AttendeeFileError.js';
import {convertToUtf8} from './convertToUtf8.js';
import {compareHeaders, findHeader, MAX_HEADER_ROW_NUMBER} from './findHeader.js';

// In a file of one column, a comma is more likely part of a name than a delimiter.
const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_BYTES = 100_000;
const PARSE_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};
// eslint-disable-next-line no-control-regex
const OTHER_FORMAT = /^(?:%PDF|\s*<|BEGIN:VCARD|\{\\rtf)|[\u0001-\u0008]/i;

/** A German Excel opens a comma-separated line as one cell, and saves it in quotes if it has any. */
function unwrapLine(cells, delimiter) {
  const isWrapped = cells.length === 1 && cells[0].includes(delimiter) && cells[0].includes('"');
  if (!isWrapped) {
    return cells;
  }
  const options = {...PARSE_OPTIONS, delimiter, skip_records_with_error: true};
  return parse(cells[0], options)[0] ?? cells;
}

function parseLines(content, options) {
  const rows = parse(content, {...PARSE_OPTIONS, ...options});
  return rows.map(cells => unwrapLine(cells, options.delimiter));
}

/** The delimiter is the one under which a row reads best as a header. */
function chooseDelimiter(sample) {
  const options = {to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true};
  return DELIMITERS.map(delimiter => ({
    ...findHeader(parseLines(sample, {...options, delimiter})),
    delimiter,
  })).sort(compareHeaders)[0].delimiter;
}

/** Ends the parsing of an oversized file early. */
function createRowCounter() {
  let rowCount = 0;
  return cells => {
    if (cells.every(cell => cell === '')) {
      return [];
    }
    rowCount += 1;
    if (rowCount > ATTENDEE_LIMITS.rowCount + MAX_HEADER_ROW_NUMBER) {
      throw new AttendeeFileError('TOO_MANY_ROWS', `file exceeds ${ATTENDEE_LIMITS.rowCount} rows`);
    }
    return cells;
  };
}

/** Returns the rows of a delimited text file as arrays of text. */
export function readCsv(content) {
  const utf8Content = convertToUtf8(content);
  const sample = utf8Content.toString('utf8', 0, SAMPLE_BYTES);
  if (OTHER_FORMAT.test(sample)) {
    throw new AttendeeFileError('NOT_A_TABLE', 'file is neither CSV nor an .xlsx workbook');
  }
  try {
    const delimiter = chooseDelimiter(sample);
    return parseLines(utf8Content, {delimiter, on_record: createRowCounter()});
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const rowNumber = error.records + 1;
    const message = `row ${rowNumber} opens a quotation mark that is never closed`;
    throw new AttendeeFileError('UNCLOSED_QUOTE', message, {rowNumber});
  }
}
