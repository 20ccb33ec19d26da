// These lookups go by hash, and decrypt only the matches.
import {
  completeLead,
  createAttendeeIndex,
  findAttendee,
  listLeadBadgeCodes,
  listScannedBadgeKeys,
  MAX_ATTENDEES_PER_KEY,
} from '@fairjot/domain';
import {Op} from 'sequelize';
import {Attendee, AttendeeList} from '../../models/index.js';
import {getTeamKey} from '../teamKeys.js';
import {createAttendeeHasher, decryptAttendee} from './attendeeDocuments.js';

const MAX_SEARCH_RESULT_COUNT = 200;

async function loadCandidates(teamKey, lead, transaction) {
  const {eventId, email} = lead;
  const {hashAddress, hashBadgeKey} = createAttendeeHasher(teamKey);
  const badgeHashes = listLeadBadgeCodes(lead).flatMap(listScannedBadgeKeys).map(hashBadgeKey);
  const conditions = [
    badgeHashes.length > 0 && {[Op.or]: {badgeHash: badgeHashes, secondBadgeHash: badgeHashes}},
    email && {addressHash: hashAddress(email)},
  ].filter(Boolean);
  const attendeesById = new Map();
  for (const condition of conditions) {
    const rows = await Attendee.findAll({
      attributes: ['id', 'document'],
      where: {eventId, ...condition},
      limit: MAX_ATTENDEES_PER_KEY + 1,
      raw: true,
      transaction,
    });
    rows.forEach(row => attendeesById.set(row.id, decryptAttendee(teamKey, row)));
  }
  return [...attendeesById.values()];
}

/** A deleted lead has no keys, so a restore looks it up again. */
function listLookupKeys(lead) {
  const isLive = lead && !lead.erased && !lead.deleted;
  return isLive ? [...listLeadBadgeCodes(lead), lead.email].filter(Boolean) : [];
}

function hasNewKey({before, after}) {
  const previousKeys = listLookupKeys(before);
  return listLookupKeys(after).some(key => !previousKeys.includes(key));
}

/** Fills, from its event's list, each lead of the workspace that has a new badge code or address. */
export async function completeChangedLeads({teamId, teamKey}, workspace) {
  const {transaction} = workspace;
  const leads = workspace
    .listChanges()
    .filter(hasNewKey)
    .map(({after}) => after);
  if (leads.length === 0) {
    return;
  }
  const lists = await AttendeeList.findAll({
    attributes: ['eventId'],
    where: {teamId},
    raw: true,
    transaction,
  });
  for (const lead of leads.filter(({eventId}) => lists.some(list => list.eventId === eventId))) {
    const candidates = await loadCandidates(teamKey, lead, transaction);
    const attendee = findAttendee(createAttendeeIndex(candidates), lead);
    if (attendee) {
      workspace.setLead(completeLead(lead, attendee));
    }
  }
}

/** Returns `{eventId, receivedAt, attendee}` for the matches of `where` in all of the team's lists. */
export async function findTeamAttendees(teamId, where) {
  const teamKey = await getTeamKey(teamId);
  const rows = await Attendee.findAll({
    where: {...where, teamId},
    order: [['receivedAt', 'DESC'], 'id'],
    limit: MAX_SEARCH_RESULT_COUNT,
    raw: true,
  });
  return rows.map(row => ({
    eventId: row.eventId,
    receivedAt: row.receivedAt,
    attendee: decryptAttendee(teamKey, row),
  }));
}

export async function findAttendeesByAddress(teamId, address) {
  const {hashAddress} = createAttendeeHasher(await getTeamKey(teamId));
  return findTeamAttendees(teamId, {addressHash: hashAddress(address)});
}
