import * as templates from '../services/templates.js';
import {parseTemplate} from '../validation/templates.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function saveTemplate({member, params, body}, res) {
  await templates.saveTemplate(member.teamId, params.id, parseTemplate(body));
  await sendTeamSnapshot(member, res);
}

export async function deleteTemplate({member, params}, res) {
  await templates.deleteTemplate(member.teamId, params.id);
  await sendTeamSnapshot(member, res);
}
