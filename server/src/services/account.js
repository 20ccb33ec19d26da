import {sequelize} from '../config/database.js';
import {HttpError} from '../errors/HttpError.js';
import {Member, PasswordReset} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {scheduleTeamFileDeletion} from './media/mediaDeletion.js';
import {assertAnotherAdminRemains, countOtherActiveMembers} from './members.js';
import {disconnectMember} from './notifications.js';
import {hashPassword, verifyPassword} from './passwords.js';
import {limiters, limitFailures} from './rateLimits.js';
import {endMemberSessions} from './sessions.js';

/** Returns the member's row if `password` is theirs. */
function confirmPassword(memberId, field, password) {
  return limitFailures(limiters.passwordChecksByMember, memberId, async () => {
    const member = await Member.findByPk(memberId);
    if (!(await verifyPassword(password, member?.passwordHash))) {
      throw new HttpError(403, 'WRONG_PASSWORD', `${field} is incorrect`, {field});
    }
    return member;
  });
}

export function changeDisplayName({id, teamId}, displayName) {
  return changeTeam(teamId, ({transaction}) =>
    Member.update({displayName}, {where: {id}, transaction}),
  );
}

export async function changePassword({id, sessionId}, {currentPassword, newPassword}) {
  const member = await confirmPassword(id, 'currentPassword', currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await sequelize.transaction(async transaction => {
    await member.update({passwordHash}, {transaction});
    await PasswordReset.destroy({where: {memberId: id}, transaction});
    await endMemberSessions(id, {exceptSessionId: sessionId, transaction});
  });
}

/**
 * Teams that removed this person earlier still hold the name and the address. Addresses are
 * unverified, so only the password proves that such a row is the same person's.
 */
async function deleteEndedMemberships(email, password) {
  const where = {email, active: false};
  for (const {id, teamId, passwordHash} of await Member.findAll({where})) {
    if (await verifyPassword(password, passwordHash)) {
      await changeTeam(teamId, ({transaction}) =>
        Member.destroy({where: {...where, id}, transaction}),
      );
    }
  }
}

/** The member's leads stay with the team. The only member's deletion deletes the team. */
export async function deleteAccount({id, teamId}, password) {
  const member = await confirmPassword(id, 'password', password);
  await changeTeam(teamId, async ({team, transaction}) => {
    if ((await countOtherActiveMembers(member, {transaction})) === 0) {
      await scheduleTeamFileDeletion(teamId, {transaction});
      await team.destroy({transaction});
    } else {
      await assertAnotherAdminRemains(member, transaction);
      await member.destroy({transaction});
    }
    await disconnectMember(id, {transaction});
  });
  await deleteEndedMemberships(member.email, password);
}
