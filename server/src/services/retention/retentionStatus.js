import {RETENTION_PERIODS} from '@fairjot/domain';
import {Op} from 'sequelize';
import {RetentionNotice, Team} from '../../models/index.js';
import {countRecords, findFirstReceiptTime} from './retainedRecords.js';
import {findDueNoticeRange} from './retentionNotices.js';
import {getErasureTime, getNoticeCutoffTime} from './retentionTimes.js';

/** Returns null unless a delivered notice covers a record that still exists. */
async function findAnnouncedErasure({id: teamId, retentionDays}) {
  const receivedAt = await findFirstReceiptTime(teamId, {});
  const notice =
    receivedAt &&
    (await RetentionNotice.findOne({
      where: {teamId, receivedUntil: {[Op.gte]: receivedAt}},
      order: ['receivedUntil'],
    }));
  return (
    notice && {
      noticeSentAt: notice.sentAt,
      startsAt: getErasureTime({receivedAt, retentionDays, noticeSentAt: notice.sentAt}),
    }
  );
}

/** Returns what each period would erase once its notice time has ended, and the saved one's state. */
export async function readRetentionStatus(teamId) {
  const team = await Team.findByPk(teamId, {attributes: ['id', 'retentionDays'], raw: true});
  const periods = [];
  for (const retentionDays of RETENTION_PERIODS) {
    const counts = await countRecords(teamId, {until: getNoticeCutoffTime(retentionDays)});
    periods.push({retentionDays, ...counts});
  }
  return {
    periods,
    isNoticeDue: team.retentionDays !== null && (await findDueNoticeRange(team)) !== null,
    announcedErasure: await findAnnouncedErasure(team),
  };
}
