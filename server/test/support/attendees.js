import {randomUUID} from 'node:crypto';
import writeExcelFile from 'write-excel-file/node';
import {readAttendees} from '../../src/attendees/readAttendees.js';
import {Attendee, AttendeeList} from '../../src/models/index.js';
import {createAttendeeEncrypter} from '../../src/services/attendees/attendeeDocuments.js';
import {getTeamKey} from '../../src/services/teamKeys.js';
import {requestAs} from './api.js';

const EVENT = {startDate: '2027-03-03', endDate: '2027-03-05', timeZone: 'Europe/Berlin'};

/** Stores `people` as the list of an event that has none, and returns them with their ids. */
export async function saveAttendees({id: eventId, teamId}, people, receivedAt = new Date()) {
  const attendees = people.map(fields => ({id: randomUUID(), ...fields}));
  const encryptAttendee = createAttendeeEncrypter(await getTeamKey(teamId));
  const list = {revision: randomUUID(), attendeeCount: people.length, importedAt: receivedAt};
  await AttendeeList.create({...list, eventId, teamId});
  await Attendee.bulkCreate(
    attendees.map(attendee => ({...encryptAttendee(attendee), eventId, teamId, receivedAt})),
  );
  return attendees;
}

export function createCsv(...lines) {
  return Buffer.from(lines.join('\n'));
}

/** @param {Record<string, unknown[][]>} rowsBySheetName */
export function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd.mm.yyyy hh:mm',
  }));
  return writeExcelFile(sheets).toBuffer();
}

/** Reads a file for an event from 3 to 5 March 2027, and adds the `attendees` of its entries. */
export async function readList(content, options) {
  const list = await readAttendees(content, {event: EVENT, ...options});
  return {...list, attendees: list.entries.map(entry => entry.attendee)};
}

export function sendFile(admin, path, content, options = {keepsAllRows: true}) {
  return requestAs(admin)
    .post(path)
    .field('options', JSON.stringify(options))
    .attach('file', content, 'list');
}

export async function importFile(admin, event, content, options) {
  return (await sendFile(admin, `/events/${event.id}/attendees`, content, options).expect(200))
    .body;
}

/** Returns the first page of the event's list. */
export async function pullAttendees(member, event) {
  return (await requestAs(member).get(`/events/${event.id}/attendees`).expect(200)).body.attendees;
}
