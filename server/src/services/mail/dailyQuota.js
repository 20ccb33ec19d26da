import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {config} from '../../config/index.js';

/** Counts one mail, and tells whether it is within the team's limit for the UTC day. */
export async function consumeDailyQuota(teamId, transaction) {
  const {mailCount} = await sequelize.query(
    `INSERT INTO daily_mail_counts AS counts (team_id, day, mail_count) VALUES ($1, $2, 1)
     ON CONFLICT (team_id) DO UPDATE SET
       day = excluded.day,
       mail_count = CASE WHEN counts.day = excluded.day THEN counts.mail_count + 1 ELSE 1 END
     RETURNING mail_count AS "mailCount"`,
    {
      bind: [teamId, new Date().toISOString().slice(0, 10)],
      type: QueryTypes.SELECT,
      plain: true,
      transaction,
    },
  );
  return mailCount <= config.dailyMailLimit;
}
