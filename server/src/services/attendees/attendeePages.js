import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {Op, Transaction} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {Attendee, AttendeeList} from '../../models/index.js';
import {getTeamEvent} from '../getTeamEvent.js';
import {getTeamKey} from '../teamKeys.js';
import {decryptAttendee} from './attendeeDocuments.js';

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

/** Yields every page of the event's list, and at least one. */
export async function* readAttendeePages(teamId, eventId) {
  let page = null;
  do {
    page = await readAttendeePage(teamId, eventId, page?.nextCursor);
    yield page;
  } while (page.nextCursor);
}
