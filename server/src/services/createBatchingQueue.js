/**
 * Returns `enqueueTask(key, task)`, which resolves to the task's result. A task starts at once if
 * its key is idle. The tasks that arrive during a run wait, and share the next one.
 *
 * @param {object} options
 * @param {(key: string, tasks: object[]) => Promise<unknown[]>} options.runTasks resolves to one
 *   result per task. If it rejects, each task runs again alone, so it must be idempotent.
 * @param {(task: object) => number} options.getSize
 * @param {number} options.maxSize bounds the total size of the tasks that share a run
 * @param {number} options.stallTimeoutMs after this time a run no longer delays the next one
 */
export function createBatchingQueue({runTasks, getSize, maxSize, stallTimeoutMs}) {
  const entriesByKey = new Map();

  function takeBatch(entries) {
    const batch = [entries.shift()];
    let size = getSize(batch[0].task);
    while (entries.length > 0 && size + getSize(entries[0].task) <= maxSize) {
      size += getSize(entries[0].task);
      batch.push(entries.shift());
    }
    return batch;
  }

  async function runBatch(key, batch) {
    try {
      const tasks = batch.map(entry => entry.task);
      const results = await runTasks(key, tasks);
      batch.forEach((entry, index) => entry.resolve(results[index]));
    } catch (error) {
      if (batch.length === 1) {
        batch[0].reject(error);
      } else {
        await Promise.all(batch.map(entry => runBatch(key, [entry])));
      }
    }
  }

  async function drainEntries(key, entries) {
    while (entries.length > 0) {
      let stallTimer;
      await new Promise(resolve => {
        stallTimer = setTimeout(resolve, stallTimeoutMs);
        runBatch(key, takeBatch(entries)).then(resolve);
      });
      clearTimeout(stallTimer);
    }
    entriesByKey.delete(key);
  }

  return function enqueueTask(key, task) {
    return new Promise((resolve, reject) => {
      const entry = {task, resolve, reject};
      if (entriesByKey.has(key)) {
        entriesByKey.get(key).push(entry);
      } else {
        entriesByKey.set(key, [entry]);
        drainEntries(key, entriesByKey.get(key));
      }
    });
  };
}
