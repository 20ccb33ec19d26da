import {groupFollowUps, MORNING_MAIL_HOUR} from '@fairjot/domain';
import {Op} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {Lead, Member} from '../../models/index.js';
import {enqueueJob} from '../jobQueue.js';
import {decryptLead} from '../leads/leadDocuments.js';
import {getTeamKey} from '../teamKeys.js';
import {MAX_FOLLOW_UP_MAIL_ATTEMPTS, sendFollowUpMail} from './sendFollowUpMail.js';
import {getTeamDay} from './teamDay.js';

const SUBSCRIBED_MEMBER = {active: true, isEmailConfirmed: true, isMorningMailEnabled: true};
// A worker that was down at `MORNING_MAIL_HOUR` catches up until this hour.
const END_HOUR = 12;
const BATCH_LEAD_COUNT = 100;

const HAS_OPEN_FOLLOW_UP = sequelize.literal(
  'EXISTS (SELECT FROM leads WHERE pending_assignee_id = "Member".id)',
);

/** Storing the date with the job gives each member at most one job per day. */
function enqueueMorningMail(memberId, today) {
  return sequelize.transaction(async transaction => {
    const morningMailDate = {[Op.or]: [null, {[Op.lt]: today}]};
    const [updatedCount] = await Member.update(
      {morningMailDate: today},
      {where: {id: memberId, morningMailDate}, transaction},
    );
    if (updatedCount > 0) {
      const options = {maxAttempts: MAX_FOLLOW_UP_MAIL_ATTEMPTS, transaction};
      await enqueueJob('sendMorningMail', {memberId}, options);
    }
  });
}

export async function enqueueMorningMails() {
  const members = await Member.findAll({
    attributes: ['id', 'teamId'],
    where: {[Op.and]: [SUBSCRIBED_MEMBER, HAS_OPEN_FOLLOW_UP]},
    raw: true,
  });
  const daysByTeamId = new Map();
  for (const {id, teamId} of members) {
    if (!daysByTeamId.has(teamId)) {
      daysByTeamId.set(teamId, await getTeamDay(teamId));
    }
    const {today, hour} = daysByTeamId.get(teamId);
    if (hour >= MORNING_MAIL_HOUR && hour < END_HOUR) {
      await enqueueMorningMail(id, today);
    }
  }
}

/** The due date is in the encrypted document, so this reads all of the member's open follow-ups. */
async function findDueLeads({id: pendingAssigneeId, teamId}, today) {
  const teamKey = await getTeamKey(teamId);
  const where = {teamId, pendingAssigneeId};
  const ids = (await Lead.findAll({attributes: ['id'], where, raw: true})).map(({id}) => id);
  const dueLeads = [];
  for (let start = 0; start < ids.length; start += BATCH_LEAD_COUNT) {
    const id = ids.slice(start, start + BATCH_LEAD_COUNT);
    const rows = await Lead.findAll({where: {...where, id}, raw: true});
    const leads = rows.map(row => decryptLead(teamKey, row));
    dueLeads.push(...leads.filter(({dueDate}) => dueDate !== null && dueDate <= today));
  }
  return dueLeads;
}

/** Overdue follow-ups are listed, but cause no mail, which would otherwise repeat every day. */
export async function sendMorningMail({memberId}) {
  const member = await Member.findOne({where: {...SUBSCRIBED_MEMBER, id: memberId}});
  if (!member) {
    return;
  }
  const {today} = await getTeamDay(member.teamId);
  const leads = await findDueLeads(member, today);
  const count = leads.filter(({dueDate}) => dueDate === today).length;
  if (count > 0) {
    const groups = groupFollowUps(leads, today).toReversed();
    await sendFollowUpMail(member, {subjectKey: 'morningSubject', count, groups});
  }
}
