import {
  ATTENDEE_LIMITS,
  hasCompatibleName,
  indexAttendee,
  listAttendeesByBadge,
  listAttendeesByContact,
} from '@fairjot/domain';
import {FindingList} from './FindingList.js';
import {isLastNameFirstHeader, mapColumns} from './mapColumns.js';
import {createMeetingParser} from './parseMeeting.js';
import {parseRow} from './parseRow.js';
import {readTable} from './readTable.js';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;
const DISTINGUISHING_FIELDS = ['badgeCode', 'email', 'customerNumber', 'phone', 'mobile', 'city'];
const TOTAL_WORD = /^ *(?:total|summe|gesamt|anzahl)/i;
const TOTAL_LINE = new RegExp(`${TOTAL_WORD.source}[ :]+\\d[\\d .,]*$`, 'i');

function listSamples(rows, columnIndex) {
  const samples = [];
  for (let index = 0; index < rows.length && samples.length < SAMPLE_COUNT; index += 1) {
    const text = rows[index].cells[columnIndex]?.trim();
    if (text) {
      samples.push(text.slice(0, MAX_SAMPLE_LENGTH));
    }
  }
  return samples;
}

function describeColumns({headers, rows}) {
  const columns = headers.slice(0, ATTENDEE_LIMITS.columnCount).map((name, index) => ({
    index,
    name: name.slice(0, MAX_SAMPLE_LENGTH),
    samples: listSamples(rows, index),
  }));
  return columns.filter(({name, samples}) => name !== '' || samples.length > 0);
}

/** Returns why the row is no person's, or null. */
function getLayoutFault(cells, headers) {
  // An unquoted delimiter adds a cell, and a stray quotation mark swallows the next line.
  const isShifted =
    cells.length < headers.length
      ? cells.some(cell => cell.includes('\n'))
      : cells.slice(headers.length).some(cell => cell.trim() !== '');
  if (isShifted) {
    return 'SHIFTED_CELLS';
  }
  const isHeader = cells.every((cell, index) => cell.trim() === (headers[index] ?? ''));
  const isTotal =
    cells.some(cell => TOTAL_WORD.test(cell)) && TOTAL_LINE.test(cells.join(' ').trim());
  return isHeader || isTotal ? 'NO_NAME' : null;
}

/** Namesakes differ in one of DISTINGUISHING_FIELDS, and so do two tickets of one person. */
function findEarlierEntry(attendeeIndex, attendee, badgeHolders) {
  const isConsistent = other =>
    DISTINGUISHING_FIELDS.every(
      field =>
        !attendee[field] ||
        !other[field] ||
        attendee[field].toLowerCase() === other[field].toLowerCase(),
    );
  return (
    badgeHolders.find(other => hasCompatibleName(attendee, other)) ??
    listAttendeesByContact(attendeeIndex, attendee).find(isConsistent)
  );
}

function parseRows({headers, rows}, mapping, event) {
  const meetingTexts = rows.flatMap(({cells}) =>
    [cells[mapping.meetingDate], cells[mapping.meetingTime]].filter(Boolean),
  );
  const layout = {
    mapping,
    isLastNameFirst: isLastNameFirstHeader(headers[mapping.fullName]),
    parseMeeting: createMeetingParser(meetingTexts, event),
  };
  const entries = [];
  const attendeeIndex = new Map();
  const skips = new FindingList();
  const warnings = new FindingList();

  for (const {rowNumber, cells} of rows) {
    const layoutFault = getLayoutFault(cells, headers);
    const row = layoutFault ? {skipReason: layoutFault} : parseRow(cells, layout);
    if (row.skipReason) {
      skips.add(rowNumber, {code: row.skipReason});
      continue;
    }
    const {attendee} = row;
    row.warnings.forEach(warning => warnings.add(rowNumber, warning));
    const badgeHolders = listAttendeesByBadge(attendeeIndex, attendee);
    const earlierAttendee = findEarlierEntry(attendeeIndex, attendee, badgeHolders);
    if (earlierAttendee) {
      Object.assign(earlierAttendee, {...attendee, ...earlierAttendee});
      indexAttendee(attendeeIndex, earlierAttendee);
      skips.add(rowNumber, {code: 'DUPLICATE'});
      continue;
    }
    if (badgeHolders.length > 0) {
      warnings.add(rowNumber, {code: 'SHARED_CODE', field: 'badgeCode', text: attendee.badgeCode});
    }
    indexAttendee(attendeeIndex, attendee);
    entries.push({rowNumber, attendee});
  }
  return {entries, skips: skips.toArray(), warnings: warnings.toArray()};
}

/**
 * Reads a CSV or .xlsx visitor list into `entries`, one `{rowNumber, attendee}` per person. A
 * repeated row only fills the empty fields of the first. `skips` and `warnings` are findings.
 *
 * @param {{startDate: string, endDate?: string, timeZone: string}} options.event dates meetings
 * @param {Record<string, number>} [options.mapping] column indexes by field; default automatic
 * @throws {AttendeeFileError}
 */
export async function readAttendees(content, {event, sheetName, mapping: chosenMapping}) {
  const table = await readTable(content, sheetName);
  const mapping = chosenMapping ?? mapColumns(table);
  return {
    sheetName: table.sheetName,
    sheetNames: table.sheetNames,
    columns: describeColumns(table),
    mapping,
    ...parseRows(table, mapping, event),
  };
}
