import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {config} from '../../config/index.js';

function getUtcDay() {
  return new Date().toISOString().slice(0, 10);
}

function queryUsage(teamId, transaction) {
  return sequelize.query(
    `SELECT teams.daily_mail_limit AS "ownDailyLimit",
            CASE WHEN counts.day = $2 THEN counts.mail_count ELSE 0 END AS "dailyCount",
            coalesce(counts.total_mail_count, 0) AS "totalCount",
            EXISTS (
              SELECT FROM members
              WHERE team_id = $1 AND role = 'admin' AND active AND is_email_confirmed
            ) AS "hasConfirmedAdmin"
     FROM teams LEFT JOIN daily_mail_counts AS counts ON counts.team_id = teams.id
     WHERE teams.id = $1`,
    {bind: [teamId, getUtcDay()], type: QueryTypes.SELECT, plain: true, transaction},
  );
}

/**
 * Tells why the team's next mail must wait. A team with its own limit needs no confirmed admin.
 * @returns {Promise<'CONFIRMATION_REQUIRED' | 'DAILY_LIMIT_REACHED' | null>}
 */
export async function getWaitReason(teamId, transaction) {
  const usage = await queryUsage(teamId, transaction);
  const needsConfirmation = usage.ownDailyLimit === null && !usage.hasConfirmedAdmin;
  if (needsConfirmation && usage.totalCount >= config.unconfirmedMailLimit) {
    return 'CONFIRMATION_REQUIRED';
  }
  const dailyLimit = usage.ownDailyLimit ?? config.dailyMailLimit;
  return usage.dailyCount >= dailyLimit ? 'DAILY_LIMIT_REACHED' : null;
}

/** Counts one mail and resolves to null, or counts nothing and resolves to the wait reason. */
export async function consumeMailQuota(teamId, transaction) {
  // The caller's lock covers one event, and the quota all of the team's events.
  await sequelize.query('SELECT pg_advisory_xact_lock(hashtext($1))', {
    bind: [`mailQuota:${teamId}`],
    transaction,
  });
  const waitReason = await getWaitReason(teamId, transaction);
  if (waitReason === null) {
    await sequelize.query(
      `INSERT INTO daily_mail_counts AS counts (team_id, day, mail_count, total_mail_count)
       VALUES ($1, $2, 1, 1)
       ON CONFLICT (team_id) DO UPDATE SET
         day = excluded.day,
         mail_count = CASE WHEN counts.day = excluded.day THEN counts.mail_count + 1 ELSE 1 END,
         total_mail_count = counts.total_mail_count + 1`,
      {bind: [teamId, getUtcDay()], transaction},
    );
  }
  return waitReason;
}
