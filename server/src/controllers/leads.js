import {findAttendeesByAddress} from '../services/attendees/attendeeLookup.js';
import {findFollowUpEventIds} from '../services/leads/followUpEvents.js';
import {findEncounters} from '../services/leads/encounters.js';
import {readLeadPage} from '../services/leads/leadReader.js';
import {eraseLead} from '../services/leads/leadRemoval.js';
import {findLeadsByAddress} from '../services/leads/leadSearch.js';

export async function pullLeads(req, res) {
  const {eventId, since} = req.query;
  res.json(await readLeadPage(req.member.teamId, eventId, since));
}

export async function listFollowUpEvents(req, res) {
  res.json({eventIds: await findFollowUpEventIds(req.member)});
}

export async function searchLeads(req, res) {
  const {teamId} = req.member;
  res.json({
    matches: await findLeadsByAddress(teamId, req.body.email),
    attendees: await findAttendeesByAddress(teamId, req.body.email),
  });
}

export async function searchEncounters(req, res) {
  const {email: address, eventId} = req.body;
  res.json({encounters: await findEncounters(req.member.teamId, {address, eventId})});
}

export async function createErasure(req, res) {
  res.json({leads: [await eraseLead(req.member.teamId, req.params.id)]});
}
