import * as login from '../services/login.js';
import * as passwordReset from '../services/passwordReset.js';
import * as registration from '../services/registration.js';
import * as sessions from '../services/sessions.js';
import {assertField, parseAccountEmail, parseLine, parseNewPassword} from '../validation/fields.js';

export async function registerAccount({body, ip}, res) {
  const account = {
    email: parseAccountEmail('email', body.email),
    password: parseNewPassword('password', body.password),
    displayName: parseLine('displayName', body.displayName),
    ipAddress: ip,
  };
  if (body.inviteCode) {
    assertField(!body.companyName, 'companyName', 'must be omitted when inviteCode is given');
    const {inviteCode, expiredTokens} = body;
    res.json(await registration.joinTeam({...account, inviteCode, expiredTokens}));
  } else {
    const companyName = parseLine('companyName', body.companyName ?? '');
    res.json(await registration.registerTeam({...account, companyName, language: body.language}));
  }
}

export async function logIn({body, ip}, res) {
  const email = parseAccountEmail('email', body.email);
  res.json(await login.logIn({email, password: body.password, ipAddress: ip}));
}

export async function refreshSession({body}, res) {
  res.json(await sessions.refreshSession(body.refreshToken));
}

export async function logOut({body}, res) {
  await sessions.endSession(body.refreshToken);
  res.status(204).end();
}

export async function requestPasswordReset({body, ip}, res) {
  const email = parseAccountEmail('email', body.email);
  await passwordReset.requestPasswordReset({email, language: body.language, ipAddress: ip});
  res.status(204).end();
}

export async function confirmPasswordReset({body}, res) {
  const email = parseAccountEmail('email', body.email);
  const password = parseNewPassword('password', body.password);
  res.json(await passwordReset.confirmPasswordReset({email, code: body.code, password}));
}
