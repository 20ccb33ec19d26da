import {enqueueJob} from './jobQueue.js';

/** Resolves to `{kind, sizeBytes}`, or null when the team has no such upload. */
export async function findTeamMedia(_teamId, _mediaId, _options) {
  return null;
}

export function scheduleMediaDeletion(teamId, mediaIds, {deleteAt, transaction}) {
  return enqueueJob('deleteMedia', {teamId, mediaIds}, {runAt: deleteAt, transaction});
}

export function scheduleTeamFileDeletion(teamId, {transaction}) {
  return enqueueJob('deleteTeamFiles', {teamId}, {transaction});
}
