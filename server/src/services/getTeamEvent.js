import {createNotFoundError} from '../errors/HttpError.js';
import {Event} from '../models/index.js';

export async function getTeamEvent(teamId, eventId, transaction) {
  const event = await Event.findOne({where: {id: eventId, teamId}, transaction});
  if (!event) {
    throw createNotFoundError('Event', eventId);
  }
  return event;
}
