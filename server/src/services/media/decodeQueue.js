// sharp runs on libuv's four threads, which also compress responses and read files. Decoding takes
// at most two of them: one for ordinary images, and one for images that need much memory.
import {createTeamQueue} from '../createTeamQueue.js';

const MAX_ORDINARY_IMAGE_BYTES = 64 * 1024 * 1024;

const runOrdinaryTask = createTeamQueue();
const runLargeTask = createTeamQueue();

/** Resolves to the result of `task`, which decodes an image of `decodedBytes` uncompressed bytes. */
export function runDecodeTask({teamId, decodedBytes}, task) {
  const runTask = decodedBytes > MAX_ORDINARY_IMAGE_BYTES ? runLargeTask : runOrdinaryTask;
  return runTask(teamId, task);
}
