// Usage: read-attendees FILE
// Prints one JSON line per person. Skipped rows and doubtful values go to the standard error.
import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {EMPTY_ATTENDEE, hasNameColumn} from '@fairjot/domain';
import {AttendeeFileError} from '../attendees/AttendeeFileError.js';
import {runFileTask} from '../attendees/runFileTask.js';

const READ_TASK = {
  moduleUrl: new URL('../attendees/readAttendees.js', import.meta.url),
  exportName: 'readAttendees',
};
const EXPLANATIONS = {
  NO_NAME: 'skipped: no last name and no company',
  CANCELLED: 'skipped: the status says that the person is not attending',
  DUPLICATE: 'skipped: the same person as an earlier row',
  SHIFTED_CELLS: 'skipped: the cells do not line up with the header; check delimiters and quotes',
  INVALID_EMAIL: 'left out: not an email address',
  INVALID_PHONE: 'left out: not a phone number',
  INVALID_URL: 'left out: not a web address',
  INVALID_DATE: 'left out: not a date or time',
  AMBIGUOUS_DATE: 'left out: ambiguous order of day and month; write it as YYYY-MM-DD',
  ROUNDED_NUMBER: 'left out: rounded to scientific notation; format the column as text',
  TOO_LONG: 'left out: too long',
  SHORTENED: 'shortened',
  INVALID_PHONE_EXTENSION: 'kept without its extension, which only phone can hold',
  MISSING_PREFIX: 'kept, but may have lost a leading 0 or +',
  GARBLED_TEXT: 'kept, but looks wrongly encoded; save the file as UTF-8',
  SHARED_CODE: 'kept, but another person has the same code',
};

function formatFinding({code, field, example, rowCount, rowNumbers}) {
  const rows = `Row ${rowNumbers.join(', ')}${rowCount > rowNumbers.length ? ` (${rowCount} in all)` : ''}`;
  return `${rows}: ${field ? `${field} ${JSON.stringify(example)} ` : ''}${EXPLANATIONS[code]}`;
}

async function printAttendees(file) {
  // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
  const content = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
  const event = {
    startDate: new Date().toISOString().slice(0, 10),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  const list = await runFileTask(READ_TASK, content, {event});
  if (!hasNameColumn(list.mapping)) {
    const names = JSON.stringify(list.columns.map(column => column.name));
    throw new AttendeeFileError('NO_NAME_COLUMN', `no header names a name or a company: ${names}`);
  }
  if (list.sheetNames.length > 1) {
    console.error(`Read only the sheet "${list.sheetName}" of ${JSON.stringify(list.sheetNames)}`);
  }
  [...list.skips, ...list.warnings].forEach(finding => console.error(formatFinding(finding)));
  list.entries.forEach(({attendee}) =>
    console.log(JSON.stringify({...EMPTY_ATTENDEE, ...attendee})),
  );
}

const files = process.argv.slice(2);
if (files.length !== 1) {
  console.error('Usage: npm run --silent --prefix server read-attendees -- FILE');
  process.exit(2);
}

try {
  await printAttendees(files[0]);
} catch (error) {
  console.error(`${files[0]}: ${error.message}`);
  process.exitCode = 1;
}
