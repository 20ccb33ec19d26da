import * as recipients from '../services/forwarding/recipients.js';
import {parseAccountEmail, parseLine} from '../validation/fields.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function saveRecipient({member, params, body}, res) {
  await recipients.saveRecipient(member.teamId, params.id, {
    name: parseLine('name', body.name),
    email: parseAccountEmail('email', body.email),
  });
  await sendTeamSnapshot(member, res);
}

export async function renameRecipient({member, params, body}, res) {
  await recipients.renameRecipient(member.teamId, params.id, parseLine('name', body.name));
  await sendTeamSnapshot(member, res);
}

export async function reinviteRecipient({member, params}, res) {
  await recipients.reinviteRecipient(member.teamId, params.id);
  await sendTeamSnapshot(member, res);
}

export async function deleteRecipient({member, params}, res) {
  await recipients.deleteRecipient(member.teamId, params.id);
  await sendTeamSnapshot(member, res);
}
