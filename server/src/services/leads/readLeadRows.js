import {Op} from 'sequelize';
import {Event, Lead} from '../../models/index.js';

const BATCH_LEAD_COUNT = 100;

/** Yields the event's lead rows in batches, those of deleted leads included. */
export async function* readEventLeadRows(eventId) {
  let rows = [];
  do {
    rows = await Lead.findAll({
      attributes: ['id', 'sequenceNumber', 'schemaVersion', 'document'],
      where: {eventId, sequenceNumber: {[Op.gt]: rows.at(-1)?.sequenceNumber ?? 0}},
      order: ['sequenceNumber'],
      limit: BATCH_LEAD_COUNT,
      raw: true,
    });
    yield rows;
  } while (rows.length === BATCH_LEAD_COUNT);
}

/** Like `readEventLeadRows`, for all events of the team. */
export async function* readLeadRows(teamId) {
  for (const {id: eventId} of await Event.findAll({attributes: ['id'], where: {teamId}})) {
    yield* readEventLeadRows(eventId);
  }
}
