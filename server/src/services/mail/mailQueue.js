import {isPendingMail, listMails} from '@fairjot/domain';
import {Op, QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {PendingMail} from '../../models/index.js';
import {claimForNextTeam} from '../claimForNextTeam.js';
import {enqueueJob} from '../jobQueue.js';
import {getWaitReason} from './mailQuota.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
// The delay before each attempt, by the number of earlier attempts.
const ATTEMPT_DELAYS_MS = [
  0,
  10_000,
  MINUTE_MS,
  5 * MINUTE_MS,
  15 * MINUTE_MS,
  HOUR_MS,
  4 * HOUR_MS,
  12 * HOUR_MS,
];

export const MAX_ATTEMPT_COUNT = ATTEMPT_DELAYS_MS.length;
export const ATTEMPT_TIMEOUT_MS = 2 * MINUTE_MS;
const STALE_AFTER_MS = ATTEMPT_TIMEOUT_MS + MINUTE_MS;
// A mail whose worker was killed before it changed to `sending` is available again after this time.
const RESERVATION_DURATION = '60 seconds';

const MAIL_QUEUE = {
  name: 'mail',
  availableItemsSql: `
    SELECT team_id, lead_id, mail_id FROM pending_mails
    WHERE status = 'queued' AND wait_reason IS NULL AND available_at <= now()`,
};

function getPendingStatuses(lead) {
  const mails = (lead && !lead.erased ? listMails(lead) : []).filter(isPendingMail);
  return new Map(mails.map(mail => [mail.id, mail.status]));
}

export async function getAttemptCount({leadId, mailId}, transaction) {
  const pendingMail = await PendingMail.findOne({where: {leadId, mailId}, transaction});
  return pendingMail?.attemptCount ?? 0;
}

export function enqueueMailJob(options) {
  return enqueueJob('sendMail', {}, options);
}

/** Reserves the longest-waiting mail of the next team. Resolves to its ids, or to null. */
export function reserveNextMail() {
  return claimForNextTeam(MAIL_QUEUE, ({teamId, transaction}) =>
    sequelize.query(
      `UPDATE pending_mails SET available_at = now() + interval '${RESERVATION_DURATION}'
       WHERE (team_id, lead_id, mail_id) = (
         ${MAIL_QUEUE.availableItemsSql} AND team_id = $1
         ORDER BY available_at LIMIT 1 FOR UPDATE SKIP LOCKED
       )
       RETURNING team_id AS "teamId", lead_id AS "leadId", mail_id AS "mailId"`,
      {bind: [teamId], type: QueryTypes.SELECT, plain: true, transaction},
    ),
  );
}

/** Keeps a reserved mail from being claimed until `releaseWaitingMails` finds the limit lifted. */
export async function holdMail({leadId, mailId}, waitReason, transaction) {
  await PendingMail.update(
    {waitReason, availableAt: sequelize.fn('now')},
    {where: {leadId, mailId}, transaction},
  );
}

/** Makes each mail available whose `waitReason` no longer applies, in one team or in all. */
export async function releaseWaitingMails({teamId} = {}) {
  const waitingGroups = await PendingMail.findAll({
    attributes: ['teamId', 'waitReason'],
    where: {waitReason: {[Op.ne]: null}, ...(teamId && {teamId})},
    group: ['teamId', 'waitReason'],
    raw: true,
  });
  for (const where of waitingGroups) {
    if (where.waitReason !== (await getWaitReason(where.teamId))) {
      const staleAt = new Date(Date.now() + STALE_AFTER_MS);
      const [mailCount] = await PendingMail.update({waitReason: null, staleAt}, {where});
      for (let index = 0; index < mailCount; index++) {
        await enqueueMailJob();
      }
    }
  }
}

async function recordQueuedMail(ids, transaction) {
  const attemptCount = await getAttemptCount(ids, transaction);
  const delayMs = ATTEMPT_DELAYS_MS[attemptCount];
  const staleAt = new Date(Date.now() + delayMs + STALE_AFTER_MS);
  const runAt = delayMs === 0 ? null : new Date(Date.now() + delayMs);
  const availableAt = runAt ?? sequelize.fn('now');
  await PendingMail.upsert(
    {...ids, status: 'queued', attemptCount, availableAt, staleAt},
    {transaction},
  );
  await enqueueMailJob({runAt, transaction});
}

async function recordSendingMail(ids, transaction) {
  const attemptCount = (await getAttemptCount(ids, transaction)) + 1;
  const staleAt = new Date(Date.now() + STALE_AFTER_MS);
  await PendingMail.upsert({...ids, status: 'sending', attemptCount, staleAt}, {transaction});
}

/**
 * Keeps one row for each queued or sending mail, and one job for each queued mail. The lead writer
 * calls it inside its transaction, so it also covers merges, erasures and purges.
 */
export async function updatePendingMails({teamId, changes, transaction}) {
  for (const {before, after} of changes) {
    const previousStatuses = getPendingStatuses(before);
    const statuses = getPendingStatuses(after);
    for (const mailId of previousStatuses.keys()) {
      if (!statuses.has(mailId)) {
        await PendingMail.destroy({where: {leadId: after.id, mailId}, transaction});
      }
    }
    for (const [mailId, status] of statuses) {
      if (status !== previousStatuses.get(mailId)) {
        const recordMail = status === 'queued' ? recordQueuedMail : recordSendingMail;
        await recordMail({teamId, leadId: after.id, mailId}, transaction);
      }
    }
  }
}
