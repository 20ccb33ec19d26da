/** Returns a function that runs the tasks passed to it one after another. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller handles the rejection through `result`; the queue continues regardless.
    lastTask = result.catch(() => {});
    return result;
  };
}

/**
 * Returns a function that requests a run of `task`. Requests made during a run share one further
 * run, so each returned promise belongs to a run that started after its request.
 */
export function createCoalescedTask(task) {
  const enqueueTask = createSerialQueue();
  let nextRun = null;
  return function requestRun() {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
