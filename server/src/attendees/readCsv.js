import {isUtf8} from 'node:buffer';
import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {CsvError, parse} from 'csv-parse/sync';
import {AttendeeFileError} from './AttendeeFileError.js';
import {compareHeaders, findHeader, MAX_HEADER_ROW_NUMBER} from './findHeader.js';

// In a file of one column, a comma is more likely part of a name than a delimiter.
const DELIMITERS = [';', '\t', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 100_000;
const PARSE_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};
// eslint-disable-next-line no-control-regex
const OTHER_FORMAT = /^(?:%PDF|\s*<|BEGIN:VCARD|\{\\rtf)|[\u0001-\u0008]/i;

/** The delimiter is the one under which a row reads best as a header. */
function chooseDelimiter(text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const options = {...PARSE_OPTIONS, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true};
  return DELIMITERS.map(delimiter => ({
    ...findHeader(parse(sample, {...options, delimiter})),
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

/** Returns the rows of a delimited text file in UTF-8, UTF-16 or Windows-1252, as arrays of text. */
export function readCsv(content) {
  // A byte order mark, such as that of UTF-16, overrides the named encoding.
  const text = legacyHookDecode(content, isUtf8(content) ? 'utf-8' : 'windows-1252');
  if (OTHER_FORMAT.test(text.slice(0, DELIMITER_SAMPLE_LENGTH))) {
    throw new AttendeeFileError('NOT_A_TABLE', 'file is neither CSV nor an .xlsx workbook');
  }
  try {
    const delimiter = chooseDelimiter(text);
    return parse(text, {...PARSE_OPTIONS, delimiter, on_record: createRowCounter()});
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const rowNumber = error.records + 1;
    const message = `row ${rowNumber} opens a quotation mark that is never closed`;
    throw new AttendeeFileError('UNCLOSED_QUOTE', message, {rowNumber});
  }
}
