import {Readable} from 'node:stream';
import readExcelFile from 'read-excel-file/node';
import {Parse} from 'unzipper-esm';
import {AttendeeFileError} from './AttendeeFileError.js';

// The reader needs more than three times the unpacked size, outside the limited heap.
export const MAX_UNPACKED_BYTES = 56 * 1024 * 1024;
const MINUTE_MS = 60_000;

/** Counts what the entries declare, which the reader allocates, and what they really inflate to. */
function assertUnpackedSize(content) {
  return new Promise((resolve, reject) => {
    const byteCounts = {declared: 0, inflated: 0};
    function countBytes(entry, kind, byteCount) {
      byteCounts[kind] += byteCount;
      if (byteCounts[kind] > MAX_UNPACKED_BYTES) {
        const message = `workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes; save it as CSV`;
        entry.destroy(new AttendeeFileError('TOO_MANY_CELLS', message));
      }
    }
    function readEntry(entry) {
      entry.on('error', reject).on('data', chunk => countBytes(entry, 'inflated', chunk.length));
      countBytes(entry, 'declared', entry.vars.uncompressedSize);
    }
    Readable.from([content])
      .pipe(Parse())
      .on('entry', readEntry)
      .on('error', reject)
      .on('close', resolve);
  });
}

/** A date cell holds the displayed time as UTC. A time without a date is on a day of 1899. */
function formatDate(date) {
  const text = new Date(Math.round(date / MINUTE_MS) * MINUTE_MS).toISOString();
  const time = text.slice(11, 16);
  return date.getUTCFullYear() < 1905 ? time : `${text.slice(0, 10)} ${time}`;
}

function formatCell(value) {
  return value instanceof Date ? formatDate(value) : String(value ?? '');
}

/** Keeps the text of a number that JavaScript would round. */
function parseNumber(text) {
  return Math.abs(Number(text)) > Number.MAX_SAFE_INTEGER ? text : Number(text);
}

/** Returns `{name, rows}` for each sheet of an .xlsx file, with every cell as text. */
export async function readWorkbook(content) {
  try {
    await assertUnpackedSize(content);
    const sheets = await readExcelFile(content, {parseNumber});
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      rows: data.map(row => row.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof AttendeeFileError
      ? error
      : new AttendeeFileError(
          'NOT_A_TABLE',
          `file is no readable .xlsx workbook: ${error.message}`,
        );
  }
}
