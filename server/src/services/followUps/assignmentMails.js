import {
  ASSIGNMENT_MAIL_DELAY_MINUTES,
  FOLLOW_UP_FIELD,
  getLastWrite,
  getPendingAssigneeId,
  groupFollowUps,
} from '@fairjot/domain';
import {Member, PendingAssignment} from '../../models/index.js';
import {enqueueJob} from '../jobQueue.js';
import {findSurvivor} from '../leads/findSurvivor.js';
import {MAX_FOLLOW_UP_MAIL_ATTEMPTS, sendFollowUpMail} from './sendFollowUpMail.js';
import {getTeamDay} from './teamDay.js';

const SUBSCRIBED_MEMBER = {active: true, isEmailConfirmed: true, isAssignmentMailEnabled: true};

/** Returns the open follow-ups that a member has just assigned to another one. */
function listNewAssignments(previousLeads, workspace) {
  // A follow-up that a merge moves to the survivor is not new to its assignee.
  const previousKeys = new Set(
    previousLeads.map(lead => `${workspace.getSurvivor(lead.id)?.id} ${lead.assigneeId}`),
  );
  return workspace.listLeads().flatMap(lead => {
    const memberId = getPendingAssigneeId(lead);
    const isNew =
      memberId !== null &&
      !previousKeys.has(`${lead.id} ${memberId}`) &&
      getLastWrite(lead, FOLLOW_UP_FIELD).memberId !== memberId;
    return isNew ? [{memberId, leadId: lead.id}] : [];
  });
}

/**
 * Records the assignments of a push. The first one schedules the member's mail, and those that
 * follow until then join it. It is no side effect of the lead writer, since the assignments that
 * devices return after a backup restore have been reported before.
 */
export async function recordAssignments(teamId, previousLeads, workspace) {
  const assignments = listNewAssignments(previousLeads, workspace);
  if (assignments.length === 0) {
    return;
  }
  const {transaction} = workspace;
  // The lock keeps a member from being deleted before the insert. The order prevents deadlocks.
  const members = await Member.findAll({
    attributes: ['id'],
    where: {...SUBSCRIBED_MEMBER, teamId, id: assignments.map(({memberId}) => memberId)},
    order: ['id'],
    lock: transaction.LOCK.KEY_SHARE,
    transaction,
  });
  for (const {id} of members) {
    const rows = assignments.filter(({memberId}) => memberId === id);
    await PendingAssignment.bulkCreate(rows, {transaction});
    await enqueueJob(
      'sendAssignmentMail',
      {memberId: id},
      {
        runAt: new Date(Date.now() + ASSIGNMENT_MAIL_DELAY_MINUTES * 60_000),
        jobKey: `assignmentMail:${id}`,
        jobKeyMode: 'preserve_run_at',
        maxAttempts: MAX_FOLLOW_UP_MAIL_ATTEMPTS,
        transaction,
      },
    );
  }
}

/** Leaves out the follow-ups that were completed, reassigned, deleted or erased meanwhile. */
async function findAssignedLeads(member, assignments) {
  const leadsById = new Map();
  for (const {leadId} of assignments) {
    const lead = await findSurvivor(member.teamId, leadId);
    if (getPendingAssigneeId(lead) === member.id) {
      leadsById.set(lead.id, lead);
    }
  }
  return [...leadsById.values()];
}

export async function sendAssignmentMail({memberId}) {
  const assignments = await PendingAssignment.findAll({where: {memberId}, raw: true});
  const member = await Member.findOne({where: {...SUBSCRIBED_MEMBER, id: memberId}});
  const leads = member ? await findAssignedLeads(member, assignments) : [];
  if (leads.length > 0) {
    const groups = groupFollowUps(leads, (await getTeamDay(member.teamId)).today);
    await sendFollowUpMail(member, {subjectKey: 'assignmentSubject', count: leads.length, groups});
  }
  await PendingAssignment.destroy({where: {memberId, id: assignments.map(({id}) => id)}});
}
