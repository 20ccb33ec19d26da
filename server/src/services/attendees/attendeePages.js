import {ATTENDEE_LIMITS, indexAttendee} from '@fairjot/domain';
import {Op, Transaction} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {Attendee, AttendeeList} from '../../models/index.js';
import {getTeamEvent} from '../getTeamEvent.js';
import {getTeamKey} from '../teamKeys.js';
import {decryptAttendee} from './attendeeDocuments.js';
import {forEachInSlices} from './forEachInSlices.js';

/** Returns the event's attendees that follow the id `cursor`, and the revision they belong to. */
export async function readAttendeePage(teamId, eventId, cursor) {
  await getTeamEvent(teamId, eventId);
  const teamKey = await getTeamKey(teamId);
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return sequelize.transaction({isolationLevel}, async transaction => {
    const list = await AttendeeList.findByPk(eventId, {raw: true, transaction});
    const rows = await Attendee.findAll({
      attributes: ['id', 'document'],
      where: {eventId, ...(cursor && {id: {[Op.gt]: cursor}})},
      order: ['id'],
      limit: ATTENDEE_LIMITS.pageSize,
      raw: true,
      transaction,
    });
    return {
      revision: list?.revision ?? null,
      attendees: rows.map(row => decryptAttendee(teamKey, row)),
      nextCursor: rows.length === ATTENDEE_LIMITS.pageSize ? rows.at(-1).id : null,
    };
  });
}

/** Returns all of the event's `attendees`, their index, and the revision of the first page. */
export async function loadAttendeeList(teamId, eventId) {
  let page = await readAttendeePage(teamId, eventId);
  const {revision, attendees} = page;
  while (page.nextCursor) {
    page = await readAttendeePage(teamId, eventId, page.nextCursor);
    attendees.push(...page.attendees);
  }
  const attendeeIndex = new Map();
  await forEachInSlices(attendees, attendee => indexAttendee(attendeeIndex, attendee));
  return {revision, attendees, attendeeIndex};
}
