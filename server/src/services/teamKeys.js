import {sequelize} from '../config/database.js';
import {config} from '../config/index.js';
import {createNotFoundError} from '../errors/HttpError.js';
import {Team} from '../models/index.js';
import {decryptBuffer, encryptBuffer, generateKey} from './encryption.js';

// A data key never changes (rotation only wraps it again), so entries need no invalidation.
const dataKeysByTeamId = new Map();

export function createWrappedDataKey(teamId) {
  return encryptBuffer(config.masterKey, generateKey(), teamId);
}

function unwrapDataKey(team) {
  try {
    return decryptBuffer(config.masterKey, team.wrappedDataKey, team.id);
  } catch (error) {
    throw new Error(`MASTER_KEY does not decrypt the data key of team ${team.id}`, {cause: error});
  }
}

/** Inside a transaction, pass it: a second connection can exhaust the pool. */
export async function getTeamKey(teamId, {transaction} = {}) {
  if (!dataKeysByTeamId.has(teamId)) {
    const team = await Team.findByPk(teamId, {attributes: ['id', 'wrappedDataKey'], transaction});
    if (!team) {
      throw createNotFoundError('Team', teamId);
    }
    dataKeysByTeamId.set(teamId, unwrapDataKey(team));
  }
  return dataKeysByTeamId.get(teamId);
}

/** Stops a process with the wrong MASTER_KEY before it wraps a new team's key with it. */
export async function assertMasterKeyMatchesDatabase() {
  const team = await Team.findOne({attributes: ['id', 'wrappedDataKey']});
  if (team) {
    unwrapDataKey(team);
  }
}

/** Wraps every data key with `newMasterKey`, atomically, and returns the number of teams. */
export function rewrapDataKeys(newMasterKey) {
  return sequelize.transaction(async transaction => {
    const teams = await Team.findAll({
      attributes: ['id', 'wrappedDataKey'],
      lock: true,
      transaction,
    });
    for (const team of teams) {
      const wrappedDataKey = encryptBuffer(newMasterKey, unwrapDataKey(team), team.id);
      await team.update({wrappedDataKey}, {transaction});
    }
    return teams.length;
  });
}
