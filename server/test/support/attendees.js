import {randomUUID} from 'node:crypto';
import {Attendee, AttendeeList} from '../../src/models/index.js';
import {createAttendeeEncrypter} from '../../src/services/attendees/attendeeDocuments.js';
import {getTeamKey} from '../../src/services/teamKeys.js';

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
