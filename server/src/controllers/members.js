import * as members from '../services/members.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function changeRole({member, params, body}, res) {
  await members.changeRole(member.teamId, params.id, body.role);
  await sendTeamSnapshot(member, res);
}

export async function removeMember({member, params}, res) {
  await members.removeMember(member.teamId, params.id);
  await sendTeamSnapshot(member, res);
}

export async function anonymizeMember({member, params}, res) {
  await members.anonymizeMember(member.teamId, params.id);
  await sendTeamSnapshot(member, res);
}
