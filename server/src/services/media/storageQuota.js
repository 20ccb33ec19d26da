// `teams.is_storage_full` is part of the team snapshot. Devices hold their uploads while it is set.
import {config} from '../../config/index.js';
import {HttpError} from '../../errors/HttpError.js';
import {Media, Team} from '../../models/index.js';
import {changeTeam} from '../changeTeam.js';

/** Compares the team's stored bytes with the quota, publishes a changed result, and returns it. */
async function updateStorageState(teamId) {
  const usedBytes = (await Media.sum('sizeBytes', {where: {teamId}})) ?? 0;
  const isStorageFull = usedBytes >= config.teamStorageLimitBytes;
  if ((await Team.count({where: {id: teamId, isStorageFull: !isStorageFull}})) > 0) {
    await changeTeam(teamId, ({team, transaction}) => team.update({isStorageFull}, {transaction}));
  }
  return isStorageFull;
}

/** The uploads that are in progress when the quota is reached can exceed it. */
export async function assertStorageAvailable(teamId) {
  if (await updateStorageState(teamId)) {
    const message = `The team's files have reached ${config.teamStorageLimitBytes} bytes`;
    throw new HttpError(507, 'STORAGE_FULL', message);
  }
}

/** Resumes the uploads of teams that have deleted files, or whose quota has been raised. */
export async function recheckFullTeams() {
  for (const {id} of await Team.findAll({attributes: ['id'], where: {isStorageFull: true}})) {
    await updateStorageState(id);
  }
}
