import {runOnce} from 'graphile-worker';
import {QueryTypes} from 'sequelize';
import {sequelize} from '../../src/config/database.js';
import {config} from '../../src/config/index.js';
import {createJobLogger} from '../../src/config/jobLogger.js';

/** Runs the due jobs of `taskList` until none is left. A failed job stays queued for a retry. */
export function runQueuedJobs(taskList) {
  return runOnce({
    connectionString: config.databaseUrl,
    logger: createJobLogger('test'),
    noHandleSignals: true,
    taskList,
  });
}

export function listQueuedJobs() {
  return sequelize.query('SELECT * FROM graphile_worker.jobs ORDER BY id', {
    type: QueryTypes.SELECT,
  });
}

/** Makes delayed jobs and retries due. */
export async function makeQueuedJobsDue() {
  await sequelize.query(
    `SELECT graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`,
  );
}
