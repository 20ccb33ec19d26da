import * as templates from '../services/templates.js';
import {parseTemplate} from '../validation/templates.js';
import {getBaseRevision} from './getBaseRevision.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function saveTemplate(req, res) {
  await templates.saveTemplate(getBaseRevision(req), req.params.id, parseTemplate(req.body));
  await sendTeamSnapshot(req.member, res);
}

export async function deleteTemplate({member, params}, res) {
  await templates.deleteTemplate(member.teamId, params.id);
  await sendTeamSnapshot(member, res);
}
