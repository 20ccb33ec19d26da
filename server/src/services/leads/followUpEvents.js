import {Lead} from '../../models/index.js';

/** Returns the ids of the events in which an open follow-up is assigned to `member`. */
export async function findFollowUpEventIds(member) {
  const rows = await Lead.findAll({
    attributes: ['eventId'],
    where: {teamId: member.teamId, pendingAssigneeId: member.id},
    group: ['eventId'],
    raw: true,
  });
  return rows.map(row => row.eventId);
}
