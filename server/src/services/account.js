import {sequelize} from '../config/database.js';
import {HttpError} from '../errors/HttpError.js';
import {Event} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {
  confirmPassword,
  findAccountMember,
  listAccountMembers,
  replacePassword,
} from './credentials.js';
import {lockEvents} from './leads/leadRows.js';
import {scheduleTeamFileDeletion} from './media/mediaDeletion.js';
import {
  assertAnotherAdminRemains,
  countOtherActiveMembers,
  deleteMember,
  getMember,
  setDisplayName,
} from './members.js';
import {hashPassword} from './passwords.js';
import {revokeMemberSessions} from './sessions.js';

export function changeProfile({id, teamId}, {displayName, position, phone}) {
  return changeTeam(teamId, async ({transaction}) => {
    const member = await getMember({id}, transaction);
    setDisplayName(member, displayName);
    member.set({position: position ?? member.position, phone: phone ?? member.phone});
    await member.save({transaction});
  });
}

export async function changePassword({id, sessionId}, {currentPassword, newPassword}) {
  const member = await getMember({id});
  // A device that repeats the request after a lost response finds `newPassword` already set.
  await confirmPassword(member, 'currentPassword', [currentPassword, newPassword]);
  const passwordHash = await hashPassword(newPassword);
  await sequelize.transaction(transaction =>
    replacePassword(member.email, passwordHash, {exceptSessionId: sessionId, transaction}),
  );
}

async function deleteTeam(team, transaction) {
  // A lead write locks its events before it references the team. The same order prevents a deadlock.
  const events = await Event.findAll({attributes: ['id'], where: {teamId: team.id}, transaction});
  await lockEvents({teamId: team.id, leadIds: [], eventIds: events.map(({id}) => id)}, transaction);
  await scheduleTeamFileDeletion(team.id, {transaction});
  await team.destroy({transaction});
}

function deleteAccountMember(member, confirmedScope) {
  return changeTeam(member.teamId, async ({team, transaction}) => {
    const isOnlyMember = (await countOtherActiveMembers(member, {transaction})) === 0;
    const scope = isOnlyMember ? 'team' : 'account';
    if (scope !== confirmedScope) {
      const message = `scope is "${confirmedScope}", but the deletion's scope is now "${scope}"`;
      throw new HttpError(409, 'DELETION_SCOPE_CHANGED', message);
    }
    await revokeMemberSessions(member.id, 'ACCOUNT_DELETED', {transaction});
    if (isOnlyMember) {
      await deleteTeam(team, transaction);
    } else {
      await assertAnotherAdminRemains(member, transaction);
      await deleteMember(member, transaction);
    }
  });
}

/**
 * With the scope `account`, the member's leads stay with the team. The only active member's
 * deletion has the scope `team`, and deletes the team too.
 */
export async function deleteAccount({id}, {password, scope}) {
  // A removed member's session can outlive the account's joining of another team.
  const member = await findAccountMember((await getMember({id})).email);
  await confirmPassword(member, 'password', [password]);
  await deleteAccountMember(member, scope);
  // Teams that removed this person earlier still hold the name and the address.
  for (const removedMember of await listAccountMembers(member.email)) {
    await deleteAccountMember(removedMember, 'account');
  }
}
