import * as account from '../services/account.js';
import {parseLine, parseNewPassword} from '../validation/fields.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function updateAccount({member, body}, res) {
  await account.changeDisplayName(member, parseLine('displayName', body.displayName));
  await sendTeamSnapshot(member, res);
}

export async function changePassword({member, body}, res) {
  const newPassword = parseNewPassword('newPassword', body.newPassword);
  await account.changePassword(member, {currentPassword: body.currentPassword, newPassword});
  res.status(204).end();
}

export async function deleteAccount({member, body}, res) {
  await account.deleteAccount(member, body.password);
  res.status(204).end();
}
