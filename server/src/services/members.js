import {Op} from 'sequelize';
import {createNotFoundError, HttpError} from '../errors/HttpError.js';
import {Member, PasswordReset, Target} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {generateInviteCode} from './inviteCodes.js';
import {disconnectMember} from './notifications.js';

export function countOtherActiveMembers({id, teamId}, {role, transaction}) {
  return Member.count({
    where: {teamId, active: true, id: {[Op.ne]: id}, ...(role && {role})},
    transaction,
  });
}

/** Call it inside `changeTeam`, whose lock keeps two admins from leaving at the same time. */
export async function assertAnotherAdminRemains(member, transaction) {
  if ((await countOtherActiveMembers(member, {role: 'admin', transaction})) === 0) {
    throw new HttpError(409, 'LAST_ADMIN', `Member ${member.id} is the team's only admin`);
  }
}

async function getMember(where, transaction) {
  const member = await Member.findOne({where, transaction});
  if (!member) {
    throw createNotFoundError('Member', where.id);
  }
  return member;
}

export function changeRole(teamId, id, role) {
  return changeTeam(teamId, async ({transaction}) => {
    const member = await getMember({teamId, id, active: true}, transaction);
    if (role !== 'admin') {
      await assertAnotherAdminRemains(member, transaction);
    }
    await member.update({role}, {transaction});
  });
}

/** The sessions stay, so that the member's devices get MEMBER_REMOVED and wipe their caches. */
export function removeMember(teamId, id) {
  return changeTeam(teamId, async ({team, transaction}) => {
    const member = await getMember({teamId, id}, transaction);
    if (!member.active) {
      return;
    }
    await assertAnotherAdminRemains(member, transaction);
    await member.update({active: false, role: 'member'}, {transaction});
    await Target.destroy({where: {memberId: id}, transaction});
    await PasswordReset.destroy({where: {memberId: id}, transaction});
    // The removed member knows the current code.
    await team.update({inviteCode: await generateInviteCode({transaction})}, {transaction});
    await disconnectMember(id, {transaction});
  });
}
