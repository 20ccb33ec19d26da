import {expect, onTestFinished, test, vi} from 'vitest';
import {createBatchingQueue} from '../../src/services/createBatchingQueue.js';

const STALL_TIMEOUT_MS = 5000;

function createQueue(runTask = task => task.toUpperCase()) {
  const batches = [];
  const enqueueTask = createBatchingQueue({
    runTasks(_key, tasks) {
      batches.push(tasks);
      return Promise.all(tasks.map(async task => runTask(task)));
    },
    getSize: task => task.length,
    maxSize: 3,
    stallTimeoutMs: STALL_TIMEOUT_MS,
  });
  return {batches, enqueueTask, enqueueAll: tasks => tasks.map(task => enqueueTask('key', task))};
}

test('resolves each task to its own result', async () => {
  const {enqueueAll} = createQueue();

  expect(await Promise.all(enqueueAll(['a', 'b', 'c']))).toEqual(['A', 'B', 'C']);
});

test('batches the tasks that arrive during a run, in order and up to maxSize', async () => {
  const {batches, enqueueAll} = createQueue();

  await Promise.all(enqueueAll(['a', 'b', 'cc', 'd']));

  expect(batches).toEqual([['a'], ['b', 'cc'], ['d']]);
});

test('starts the task of another key at once', () => {
  const {batches, enqueueTask} = createQueue();

  enqueueTask('first', 'a');
  enqueueTask('second', 'b');

  expect(batches).toEqual([['a'], ['b']]);
});

test('rejects only the failing task of a batch', async () => {
  const {enqueueAll} = createQueue(task => (task === 'b' ? Promise.reject(new Error()) : task));

  const outcomes = await Promise.allSettled(enqueueAll(['a', 'b', 'c']));

  expect(outcomes.map(outcome => outcome.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('starts the next run when one exceeds stallTimeoutMs', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const {enqueueAll} = createQueue(task => (task === 'a' ? new Promise(() => {}) : task));
  const [, secondResult] = enqueueAll(['a', 'b']);

  await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await secondResult).toBe('b');
});
