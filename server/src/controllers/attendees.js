import * as attendeeImport from '../services/attendees/attendeeImport.js';
import {readAttendeePage} from '../services/attendees/attendeePages.js';
import {eraseAttendees} from '../services/attendees/attendeeRemoval.js';
import {getTeamEvent} from '../services/getTeamEvent.js';
import {parseImportRequest} from '../validation/attendees.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function pullAttendees(req, res) {
  res.json(await readAttendeePage(req.member.teamId, req.params.id, req.query.cursor));
}

export async function previewImport(req, res) {
  const {eventId, options} = parseImportRequest(req);
  const scope = {teamId: req.member.teamId, eventId};
  res.json(await attendeeImport.previewImport(scope, req.file.buffer, options));
}

export async function importAttendees(req, res) {
  const {eventId, options} = parseImportRequest(req);
  const scope = {teamId: req.member.teamId, eventId};
  res.json(await attendeeImport.importAttendees(scope, req.file.buffer, options));
}

export async function deleteAttendeeList({member, params}, res) {
  await getTeamEvent(member.teamId, params.id);
  await eraseAttendees(member.teamId, {eventId: params.id});
  await sendTeamSnapshot(member, res);
}

export async function eraseAttendee({member, params}, res) {
  await getTeamEvent(member.teamId, params.id);
  await eraseAttendees(member.teamId, {eventId: params.id, id: params.attendeeId});
  await sendTeamSnapshot(member, res);
}
