// sharp runs on libuv's four threads, which also compress responses and read files. Decoding takes
// at most two of them: one for ordinary images, and one for images that need much memory.
import pLimit from 'p-limit';

const MAX_ORDINARY_IMAGE_BYTES = 64 * 1024 * 1024;

/** Runs one task at a time. Only one task per team competes for the slot, so teams take turns. */
function createTeamQueue() {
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

const runOrdinaryTask = createTeamQueue();
const runLargeTask = createTeamQueue();

/** Resolves to the result of `task`, which decodes an image of `decodedBytes` uncompressed bytes. */
export function runDecodeTask({teamId, decodedBytes}, task) {
  const runTask = decodedBytes > MAX_ORDINARY_IMAGE_BYTES ? runLargeTask : runOrdinaryTask;
  return runTask(teamId, task);
}
