import {randomUUID} from 'node:crypto';
import {createAttendeeIndex, findAttendeeByBadge, listAttendeesByContact} from '@fairjot/domain';
import {Attendee, AttendeeList, Lead} from '../../models/index.js';
import {changeTeam} from '../changeTeam.js';
import {decryptLead} from '../leads/leadDocuments.js';
import {getTeamKey} from '../teamKeys.js';
import {readAttendeePages} from './attendeePages.js';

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

/** A merge states that the code it left out belongs to this person too. */
function listBadgeCodes({badgeCode, earlierValues}) {
  const mergedCodes = earlierValues
    .filter(({field, reason}) => field === 'badgeCode' && reason === 'merge')
    .map(({value}) => value);
  return [badgeCode, ...mergedCodes];
}

/** Erases the entries of the lead's contact from the list of the lead's event. */
export async function eraseAttendeeOfLead(teamId, leadId) {
  const row = await Lead.findOne({where: {id: leadId, teamId}, raw: true});
  const lead = row && decryptLead(await getTeamKey(teamId), row);
  if (!lead || lead.erased) {
    return;
  }
  // Names have no hash to look up, so this reads the whole list.
  const attendees = [];
  for await (const page of readAttendeePages(teamId, lead.eventId)) {
    const attendeeIndex = createAttendeeIndex(page.attendees);
    attendees.push(
      ...listAttendeesByContact(attendeeIndex, lead),
      ...listBadgeCodes(lead).flatMap(code => findAttendeeByBadge(attendeeIndex, code) ?? []),
    );
  }
  await eraseAttendees(teamId, {eventId: lead.eventId, id: attendees.map(({id}) => id)});
}
