import {randomUUID} from 'node:crypto';
import {createAttendeeIndex, listAttendeesByContact, listBadgeHolders} from '@fairjot/domain';
import {Op} from 'sequelize';
import {Attendee, AttendeeErasure, AttendeeList, Lead} from '../../models/index.js';
import {changeTeam} from '../changeTeam.js';
import {deleteExportsOfErasedAttendees} from '../exports/exportRemoval.js';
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

async function recordErasure({teamId, eventId, attendeeIds, receivedUntil}, transaction) {
  const previous = await AttendeeErasure.findByPk(eventId, {raw: true, transaction});
  const times = [previous?.receivedUntil, receivedUntil]
    .filter(Boolean)
    .map(time => new Date(time));
  await AttendeeErasure.upsert(
    {
      teamId,
      eventId,
      attendeeIds: [...new Set([...(previous?.attendeeIds ?? []), ...attendeeIds])],
      receivedUntil: times.length > 0 ? new Date(Math.max(...times)) : null,
    },
    {transaction},
  );
}

/**
 * Erases the attendees with `attendeeIds`, and those received up to `receivedUntil`, from the list
 * of `eventId` or else from all of the team's lists. Without a match, nothing is written.
 */
export async function eraseAttendees(teamId, {eventId, attendeeIds = [], receivedUntil}) {
  const conditions = {
    id: attendeeIds,
    ...(receivedUntil && {receivedAt: {[Op.lte]: receivedUntil}}),
  };
  const where = {teamId, ...(eventId && {eventId}), [Op.or]: conditions};
  if (!(await Attendee.findOne({where, attributes: ['id']}))) {
    return;
  }
  await changeTeam(teamId, async ({transaction}) => {
    const groups = await Attendee.count({where, group: ['eventId'], transaction});
    await Attendee.destroy({where, transaction});
    for (const group of groups) {
      await recordErasure(
        {teamId, eventId: group.eventId, attendeeIds, receivedUntil},
        transaction,
      );
      await updateListRevision(group.eventId, transaction);
    }
    await deleteExportsOfErasedAttendees(teamId, transaction);
  });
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
      ...listBadgeHolders(attendeeIndex, lead),
    );
  }
  await eraseAttendees(teamId, {eventId: lead.eventId, attendeeIds: attendees.map(({id}) => id)});
}
