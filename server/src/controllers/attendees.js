import {readAttendeePage} from '../services/attendees/attendeePages.js';
import {eraseAttendees} from '../services/attendees/attendeeRemoval.js';
import {runImport} from '../services/attendees/importQueue.js';
import {getTeamEvent} from '../services/getTeamEvent.js';
import {parseImportRequest} from '../validation/attendees.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function pullAttendees(req, res) {
  res.json(await readAttendeePage(req.member.teamId, req.params.id, req.query.cursor));
}

export async function previewImport(req, res) {
  res.json(await runImport(req.file.buffer, {...parseImportRequest(req), isPreview: true}));
}

export async function importAttendees(req, res) {
  res.json(await runImport(req.file.buffer, parseImportRequest(req)));
}

export async function deleteAttendeeList({member, params}, res) {
  await getTeamEvent(member.teamId, params.id);
  await eraseAttendees(member.teamId, {eventId: params.id, receivedUntil: new Date()});
  await sendTeamSnapshot(member, res);
}

export async function eraseAttendee({member, params}, res) {
  await getTeamEvent(member.teamId, params.id);
  await eraseAttendees(member.teamId, {eventId: params.id, attendeeIds: [params.attendeeId]});
  await sendTeamSnapshot(member, res);
}
