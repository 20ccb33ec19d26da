import * as materials from '../services/materials.js';
import {parseMaterial} from '../validation/materials.js';
import {getBaseRevision} from './getBaseRevision.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function saveMaterial(req, res) {
  await materials.saveMaterial(getBaseRevision(req), req.params.id, parseMaterial(req.body));
  await sendTeamSnapshot(req.member, res);
}

export async function deleteMaterial({member, params}, res) {
  await materials.deleteMaterial(member.teamId, params.id);
  await sendTeamSnapshot(member, res);
}
