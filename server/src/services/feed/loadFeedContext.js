import {Criterion, Event, MailOptOut, Member, Question, Team} from '../../models/index.js';
import {hashLeadAddresses} from './feedSequence.js';

async function loadOptOutLookup(teamId, leads) {
  const hashesByAddress = await hashLeadAddresses(teamId, leads);
  const where = {teamId, addressHash: [...hashesByAddress.values()]};
  const rows = await MailOptOut.findAll({where, raw: true});
  const timesByHash = new Map(rows.map(row => [row.addressHash, row.createdAt.toISOString()]));
  return address => timesByHash.get(hashesByAddress.get(address)) ?? null;
}

/** Reads only what `leads` refer to, since the whole team snapshot grows with the team. */
export async function loadFeedContext(teamId, leads) {
  const listIds = getIds => [...new Set(leads.flatMap(getIds).filter(Boolean))];
  const eventIds = listIds(lead => lead.eventId);
  const memberIds = listIds(lead => [lead.ownerId, lead.assigneeId]);
  const team = await Team.findByPk(teamId, {attributes: ['consentPurposes'], rejectOnEmpty: true});
  return {
    consentPurposes: team.consentPurposes,
    events: await Event.findAll({where: {id: eventIds}, raw: true}),
    questions: await Question.findAll({where: {eventId: eventIds}, order: ['order'], raw: true}),
    criteria: await Criterion.findAll({where: {teamId}, order: ['order'], raw: true}),
    members: await Member.findAll({
      attributes: ['id', 'displayName', 'email', 'active'],
      where: {teamId, id: memberIds},
      raw: true,
    }),
    getOptOutTime: await loadOptOutLookup(teamId, leads),
  };
}
