import {Op} from 'sequelize';
import {createNotFoundError, HttpError} from '../errors/HttpError.js';
import {ApiToken, EmailConfirmation, Member, Target} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {deleteExportsOfMember} from './exports/exportRemoval.js';
import {generateInviteCode} from './inviteCodes.js';
import {scheduleSenderRemoval} from './mail/senderRemoval.js';
import {revokeMemberSessions} from './sessions.js';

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

export async function getMember(where, transaction) {
  const member = await Member.findOne({where, transaction});
  if (!member) {
    throw createNotFoundError('Member', where.id);
  }
  return member;
}

/** Keeps the replaced name, which `deleteMember` must also remove from the member's mails. */
export function setDisplayName(member, displayName) {
  const names = new Set([...member.previousNames, member.displayName]);
  names.delete(displayName);
  member.set({displayName, previousNames: [...names]});
}

export function changeRole(teamId, id, role) {
  return changeTeam(teamId, async ({transaction}) => {
    const member = await getMember({teamId, id, active: true}, transaction);
    if (role !== 'admin') {
      await assertAnotherAdminRemains(member, transaction);
      await deleteExportsOfMember(id, transaction);
      await ApiToken.destroy({where: {memberId: id}, transaction});
    }
    await member.update({role}, {transaction});
  });
}

export function removeMember(teamId, id) {
  return changeTeam(teamId, async ({team, transaction}) => {
    const member = await getMember({teamId, id}, transaction);
    if (!member.active) {
      return;
    }
    await assertAnotherAdminRemains(member, transaction);
    await member.update({active: false, role: 'member'}, {transaction});
    await Target.destroy({where: {memberId: id}, transaction});
    await deleteExportsOfMember(id, transaction);
    await ApiToken.destroy({where: {memberId: id}, transaction});
    await EmailConfirmation.destroy({where: {memberId: id}, transaction});
    // The removed member knows the current code.
    await team.update({inviteCode: await generateInviteCode({transaction})}, {transaction});
    await revokeMemberSessions(id, 'MEMBER_REMOVED', {transaction});
  });
}

/** Deletes the member's name and address. Their leads stay. Call it inside `changeTeam`. */
export async function deleteMember(member, transaction) {
  await scheduleSenderRemoval(member, transaction);
  await deleteExportsOfMember(member.id, transaction);
  await member.destroy({transaction});
}

/** Deletes a removed member. A repeated call changes nothing. */
export function anonymizeMember(teamId, id) {
  return changeTeam(teamId, async ({transaction}) => {
    const member = await Member.findOne({where: {teamId, id}, transaction});
    if (member?.active) {
      throw new HttpError(409, 'MEMBER_ACTIVE', `Member ${id} belongs to the team`);
    }
    if (member) {
      await revokeMemberSessions(id, 'MEMBER_REMOVED', {transaction});
      await deleteMember(member, transaction);
    }
  });
}
