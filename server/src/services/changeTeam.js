import {randomUUID} from 'node:crypto';
import {sequelize} from '../config/database.js';
import {createNotFoundError, HttpError} from '../errors/HttpError.js';
import {Team} from '../models/index.js';
import {notifyTeam} from './notifications.js';

const ANY_REVISION = '*';

/**
 * Runs `applyChange({team, transaction})`, unless the team's revision is no longer the `revision`
 * that the caller has read. Every write to the team snapshot goes through here: the new revision
 * changes the ETag, and the row lock serializes the team's writes.
 */
export function changeTeamRevision({teamId, revision}, applyChange) {
  return sequelize.transaction(async transaction => {
    const team = await Team.findByPk(teamId, {lock: transaction.LOCK.NO_KEY_UPDATE, transaction});
    if (!team) {
      throw createNotFoundError('Team', teamId);
    }
    if (revision !== ANY_REVISION && revision !== team.revision) {
      const message = `Team-Revision ${revision} is not the current revision ${team.revision}`;
      throw new HttpError(409, 'STALE_REVISION', message);
    }
    await team.update({revision: randomUUID()}, {transaction});
    const result = await applyChange({team, transaction});
    await notifyTeam(teamId, 'teamChanged', {}, {transaction});
    return result;
  });
}

/** Like `changeTeamRevision`, for a change that does not depend on what the caller has read. */
export function changeTeam(teamId, applyChange) {
  return changeTeamRevision({teamId, revision: ANY_REVISION}, applyChange);
}
