import {sequelize} from '../../config/database.js';
import {Member, RetentionNotice, Team} from '../../models/index.js';
import {deliverMessage} from '../mail/deliverMessage.js';
import {composeNoticeMail} from './noticeMail.js';
import {countRecords, findFirstReceiptTime} from './retainedRecords.js';
import {getErasureTime, getNoticeCutoffTime, shiftByDays} from './retentionTimes.js';

// A notice also covers what would need one within these days, so a team gets one a month at most.
const NOTICE_INTERVAL_DAYS = 30;

/** Returns the range of receipt times that the next notice covers, or null if none is due. */
export async function findDueNoticeRange({id: teamId, retentionDays}) {
  const after = (await RetentionNotice.max('receivedUntil', {where: {teamId}})) ?? undefined;
  const cutoffTime = getNoticeCutoffTime(retentionDays);
  const firstReceiptTime = await findFirstReceiptTime(teamId, {after, until: cutoffTime});
  const until = shiftByDays(cutoffTime, NOTICE_INTERVAL_DAYS);
  return firstReceiptTime && {after, until, firstReceiptTime};
}

/** An unconfirmed address can be a typing error, which SMTP would accept. */
async function listAdminAddresses(teamId) {
  const where = {teamId, role: 'admin', active: true, isEmailConfirmed: true};
  return (await Member.findAll({attributes: ['email'], where})).map(admin => admin.email);
}

/** Records nothing if the period has changed while the mail was on its way. */
function recordNotice({id: teamId, retentionDays}, receivedUntil) {
  return sequelize.transaction(async transaction => {
    const team = await Team.findByPk(teamId, {lock: transaction.LOCK.SHARE, transaction});
    if (team?.retentionDays === retentionDays) {
      await RetentionNotice.create({teamId, receivedUntil, sentAt: new Date()}, {transaction});
    }
  });
}

/** A notice counts only once SMTP has accepted it. Otherwise the next run sends it again. */
export async function sendDueNotice(team) {
  const range = await findDueNoticeRange(team);
  const addresses = await listAdminAddresses(team.id);
  if (!range || addresses.length === 0) {
    return;
  }
  const schedule = {retentionDays: team.retentionDays, noticeSentAt: new Date()};
  const message = composeNoticeMail({
    team,
    addresses,
    counts: await countRecords(team.id, range),
    firstErasureTime: getErasureTime({...schedule, receivedAt: range.firstReceiptTime}),
    lastErasureTime: getErasureTime({...schedule, receivedAt: range.until}),
  });
  const {error} = await deliverMessage(message);
  if (!error) {
    await recordNotice(team, range.until);
  }
}
