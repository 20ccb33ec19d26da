import {readAttendeePage} from '../services/attendees/attendeePages.js';

export async function pullAttendees(req, res) {
  res.json(await readAttendeePage(req.member.teamId, req.params.id, req.query.cursor));
}
