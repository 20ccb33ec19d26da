import * as account from '../services/account.js';
import * as emailConfirmation from '../services/emailConfirmation.js';
import * as notificationSettings from '../services/followUps/notificationSettings.js';
import * as registration from '../services/registration.js';
import {parseAccountEmail, parseLine, parseNewPassword, parsePhone} from '../validation/fields.js';
import {sendTeamSnapshot} from './sendTeamSnapshot.js';

export async function updateAccount({member, body}, res) {
  await account.changeProfile(member, {
    displayName: parseLine('displayName', body.displayName),
    position: body.position && parseLine('position', body.position, {isOptional: true}),
    phone: body.phone && parsePhone('phone', body.phone),
  });
  await sendTeamSnapshot(member, res);
}

export async function updateNotifications({member, body}, res) {
  await notificationSettings.updateNotifications(member, body);
  await sendTeamSnapshot(member, res);
}

export async function changePassword({member, body}, res) {
  const newPassword = parseNewPassword('newPassword', body.newPassword);
  await account.changePassword(member, {currentPassword: body.currentPassword, newPassword});
  res.status(204).end();
}

export async function requestEmailConfirmation({member, body}, res) {
  const {password, language} = body;
  const email = parseAccountEmail('email', body.email);
  await emailConfirmation.requestEmailConfirmation(member, {email, password, language});
  res.status(204).end();
}

export async function confirmEmail({member, body}, res) {
  await emailConfirmation.confirmEmail(member, body.code);
  await sendTeamSnapshot(member, res);
}

export async function rejoinTeam({member, body, ip}, res) {
  const {inviteCode, expiredTokens} = body;
  res.json(await registration.rejoinTeam(member, {inviteCode, expiredTokens, ipAddress: ip}));
}

export async function deleteAccount({member, body}, res) {
  await account.deleteAccount(member, {password: body.password, scope: body.scope});
  res.status(204).end();
}
