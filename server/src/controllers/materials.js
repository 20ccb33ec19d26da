import * as materials from '../services/materials.js';
import {parseMaterial} from '../validation/materials.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function saveMaterial({member, params, body}, res) {
  await materials.saveMaterial(member.teamId, params.id, parseMaterial(body));
  await sendTeamSnapshot(member, res);
}

export async function deleteMaterial({member, params}, res) {
  await materials.deleteMaterial(member.teamId, params.id);
  await sendTeamSnapshot(member, res);
}
