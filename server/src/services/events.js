import {createNotFoundError} from '../errors/HttpError.js';
import {Event} from '../models/index.js';
import {changeTeamRevision} from './changeTeam.js';
import {copyGuide, createDefaultGuide} from './guides.js';
import {getTeamEvent} from './getTeamEvent.js';
import {assertQuotaAvailable} from './teamQuotas.js';

async function createEvent(team, {guideSourceEventId, ...attributes}, transaction) {
  await assertQuotaAvailable(Event, team.id, transaction);
  const isFirstEvent = (await Event.count({where: {teamId: team.id}, transaction})) === 0;
  const event = await Event.create({...attributes, teamId: team.id}, {transaction});
  if (guideSourceEventId) {
    const sourceEvent = await getTeamEvent(team.id, guideSourceEventId, transaction);
    await copyGuide(sourceEvent.id, event.id, transaction);
  } else if (isFirstEvent) {
    await createDefaultGuide(event.id, team.language, transaction);
  }
}

/** `guideSourceEventId` applies only on creation, so a repeated request leaves the guide alone. */
export function saveEvent({teamId, revision}, id, {guideSourceEventId, ...attributes}) {
  return changeTeamRevision({teamId, revision}, async ({team, transaction}) => {
    const event = await Event.findByPk(id, {transaction});
    if (!event) {
      await createEvent(team, {...attributes, id, guideSourceEventId}, transaction);
    } else if (event.teamId === teamId) {
      await event.update(attributes, {transaction});
    } else {
      throw createNotFoundError('Event', id);
    }
  });
}
