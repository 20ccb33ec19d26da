import {randomUUID} from 'node:crypto';
import {Attendee, AttendeeList} from '../../models/index.js';
import {changeTeam} from '../changeTeam.js';

/** Publishes a change to the event's attendees. A list without attendees ceases to exist. */
export async function updateListRevision(eventId, transaction) {
  const query = {where: {eventId}, transaction};
  const attendeeCount = await Attendee.count(query);
  if (attendeeCount === 0) {
    await AttendeeList.destroy(query);
  } else {
    await AttendeeList.update({revision: randomUUID(), attendeeCount}, query);
  }
}

/**
 * Erases the team's attendees that match the Sequelize condition `where`, and returns their
 * number. Devices drop them with their next sync. Without a match, nothing is written.
 */
export async function eraseAttendees(teamId, where) {
  const query = {where: {...where, teamId}};
  if (!(await Attendee.findOne({...query, attributes: ['id']}))) {
    return 0;
  }
  return changeTeam(teamId, async ({transaction}) => {
    const groups = await Attendee.count({...query, group: ['eventId'], transaction});
    const erasedCount = await Attendee.destroy({...query, transaction});
    for (const {eventId} of groups) {
      await updateListRevision(eventId, transaction);
    }
    return erasedCount;
  });
}
