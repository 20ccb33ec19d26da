import pLimit from 'p-limit';

/** Runs one task at a time. Only one task per team competes for the slot, so teams take turns. */
export function createTeamQueue() {
  const limitAllTeams = pLimit(1);
  const queuesByTeamId = new Map();

  return async function runTask(teamId, task) {
    const queue = queuesByTeamId.get(teamId) ?? {limitTeam: pLimit(1), taskCount: 0};
    queuesByTeamId.set(teamId, queue);
    queue.taskCount += 1;
    try {
      return await queue.limitTeam(() => limitAllTeams(task));
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) {
        queuesByTeamId.delete(teamId);
      }
    }
  };
}
