import {RETENTION_NOTICE_DAYS} from '@fairjot/domain';
import {Op} from 'sequelize';
import {logger} from '../../config/logger.js';
import {RetentionNotice, Team} from '../../models/index.js';
import {eraseRecords} from './retainedRecords.js';
import {sendDueNotice} from './retentionNotices.js';
import {shiftByDays} from './retentionTimes.js';

const BEFORE_ANY_RECEIPT = new Date(0);

/** Returns the latest time of receipt for which both the period and the notice time have ended. */
async function getErasureCutoffTime(teamId, transaction) {
  const now = new Date();
  // A change of the period deletes the notices, so reading them last cannot pair an old notice
  // with a new period.
  const team = await Team.findByPk(teamId, {attributes: ['retentionDays'], transaction});
  const announcedUntil = await RetentionNotice.max('receivedUntil', {
    where: {teamId, sentAt: {[Op.lte]: shiftByDays(now, -RETENTION_NOTICE_DAYS)}},
    transaction,
  });
  return team?.retentionDays && announcedUntil
    ? new Date(Math.min(announcedUntil, shiftByDays(now, -team.retentionDays)))
    : BEFORE_ANY_RECEIPT;
}

/** Erases what has expired and sends the due notices. One team's failure does not stop the others. */
export async function enforceRetention() {
  const teams = await Team.findAll({
    attributes: ['id', 'name', 'language', 'retentionDays'],
    where: {retentionDays: {[Op.ne]: null}},
    raw: true,
  });
  for (const team of teams) {
    try {
      await eraseRecords(team.id, transaction => getErasureCutoffTime(team.id, transaction));
      await sendDueNotice(team);
    } catch (error) {
      logger.error({err: error, teamId: team.id}, 'Enforcing the retention period failed');
    }
  }
}
