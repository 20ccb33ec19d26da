import {sequelize} from '../config/database.js';

/**
 * Adds a graphile-worker job. With a `transaction`, the job exists only if that commits.
 * The payload is stored unencrypted, so it holds ids and no contact data.
 */
export async function enqueueJob(name, payload, options = {}) {
  const {
    transaction,
    queueName = null,
    runAt = null,
    maxAttempts = null,
    jobKey = null,
    jobKeyMode = 'replace',
    priority = null,
  } = options;
  await sequelize.query(
    `SELECT id FROM graphile_worker.add_job(
       identifier => $name, payload => $payload::json, queue_name => $queueName,
       run_at => $runAt::timestamptz, max_attempts => $maxAttempts::integer, job_key => $jobKey,
       job_key_mode => $jobKeyMode, priority => $priority::integer)`,
    {
      bind: {
        name,
        payload: JSON.stringify(payload),
        queueName,
        runAt,
        maxAttempts,
        jobKey,
        jobKeyMode,
        priority,
      },
      transaction,
    },
  );
}
