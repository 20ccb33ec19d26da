import {randomUUID} from 'node:crypto';
import {sequelize} from '../config/database.js';
import {createNotFoundError} from '../errors/HttpError.js';
import {Team} from '../models/index.js';
import {notifyTeam} from './notifications.js';

/**
 * Runs `applyChange({team, transaction})`. Every write to the team snapshot goes through here:
 * updating the revision changes the ETag, and its row lock serializes the team's writes.
 */
export function changeTeam(teamId, applyChange) {
  return sequelize.transaction(async transaction => {
    const [, [team]] = await Team.update(
      {revision: randomUUID()},
      {where: {id: teamId}, returning: true, transaction},
    );
    if (!team) {
      throw createNotFoundError('Team', teamId);
    }
    const result = await applyChange({team, transaction});
    await notifyTeam(teamId, 'teamChanged', {}, {transaction});
    return result;
  });
}
