import {randomUUID} from 'node:crypto';
import {
  createDefaultConsentTexts,
  createDefaultPurpose,
  DEFAULT_PRIMARY_COLOR,
  LANGUAGES,
} from '@fairjot/domain';
import {sequelize} from '../config/database.js';
import {config} from '../config/index.js';
import {HttpError} from '../errors/HttpError.js';
import {Criterion, MailTemplate, Member, Session, Team} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {
  createEmailTakenError,
  findAccountMember,
  listAccountMembers,
  throwOnEmailConflict,
  verifyCredentials,
} from './credentials.js';
import {generateInviteCode, getTeamByInviteCode} from './inviteCodes.js';
import {getMember, setDisplayName} from './members.js';
import {hashPassword} from './passwords.js';
import {
  countAttempt,
  getClientNetwork,
  limiters,
  limitFailures,
  refundAttempt,
} from './rateLimits.js';
import {findLostMemberId} from './recovery/lostMembers.js';
import {createSession} from './sessions.js';
import {TEAM_DEFAULTS} from './teamDefaults.js';
import {createWrappedDataKey} from './teamKeys.js';

/** Returns the attributes that the members of an account share. */
function getAccount({email, passwordHash, isEmailConfirmed}) {
  return {email, passwordHash, isEmailConfirmed};
}

/** A removed member's address registers again only with that account's password. */
async function getOrCreateAccount({email, password, ipAddress}) {
  const member = await findAccountMember(email);
  if (!member) {
    return {email, passwordHash: await hashPassword(password)};
  }
  if (member.active) {
    throw createEmailTakenError();
  }
  return getAccount(await verifyCredentials({email, password, ipAddress}, createEmailTakenError()));
}

/** Templates are listed by `createdAt`, and the one in the team's language comes first. */
function listDefaultTemplates(teamId, teamLanguage) {
  const now = Date.now();
  return LANGUAGES.map(language => ({
    ...TEAM_DEFAULTS[language].template,
    teamId,
    language,
    createdAt: new Date(language === teamLanguage ? now - 1 : now),
  }));
}

async function createTeamWithDefaults({name, language}, transaction) {
  const teamId = randomUUID();
  const {criteria} = TEAM_DEFAULTS[language];
  await Team.create(
    {
      id: teamId,
      name,
      language,
      inviteCode: await generateInviteCode({transaction}),
      wrappedDataKey: createWrappedDataKey(teamId),
      primaryColor: DEFAULT_PRIMARY_COLOR,
      consentTexts: createDefaultConsentTexts(name).consent,
      consentPurposes: ['email', 'phone'].map(channel =>
        createDefaultPurpose(randomUUID(), channel, {name, language}),
      ),
    },
    {transaction},
  );
  await Criterion.bulkCreate(
    criteria.map((criterion, order) => ({...criterion, teamId, order})),
    {transaction},
  );
  await MailTemplate.bulkCreate(listDefaultTemplates(teamId, language), {transaction});
  return teamId;
}

/** Restores the account's member in this team if it has one, and returns a new session. */
async function activateMember({account, teamId, displayName, role, newId}, transaction) {
  const accountMembers = await listAccountMembers(account.email, {transaction});
  if (accountMembers.some(({active}) => active)) {
    throw createEmailTakenError();
  }
  const member =
    accountMembers.find(accountMember => accountMember.teamId === teamId) ??
    Member.build({...account, id: newId ?? randomUUID(), teamId, displayName});
  setDisplayName(member, displayName);
  member.set({role, active: true});
  await member.save({transaction}).catch(throwOnEmailConflict);
  // A device from before the removal signs in again, and keeps its data for that.
  await Session.destroy({where: {memberId: member.id}, transaction});
  return createSession(member.id, {transaction});
}

async function createTeamWithAdmin({displayName, companyName, language, ...credentials}) {
  const account = await getOrCreateAccount(credentials);
  return sequelize.transaction(async transaction => {
    const teamId = await createTeamWithDefaults({name: companyName, language}, transaction);
    return activateMember({account, teamId, displayName, role: 'admin'}, transaction);
  });
}

export async function registerTeam(registration) {
  if (!config.isTeamCreationOpen) {
    throw new HttpError(403, 'TEAM_CREATION_CLOSED', 'This server accepts no new teams');
  }
  const network = getClientNetwork(registration.ipAddress);
  await countAttempt(limiters.teamsByNetwork, network, 'TEAM_LIMIT_REACHED');
  try {
    return await createTeamWithAdmin(registration);
  } catch (error) {
    await refundAttempt(limiters.teamsByNetwork, network);
    throw error;
  }
}

function getInvitingTeam({inviteCode, ipAddress}) {
  const network = getClientNetwork(ipAddress);
  return limitFailures(limiters.inviteCodesByNetwork, network, () =>
    getTeamByInviteCode(inviteCode),
  );
}

function addMember({id: teamId, inviteCode}, {account, displayName, expiredTokens = []}) {
  return changeTeam(teamId, async ({transaction}) => {
    // An admin may have replaced the code since it was checked.
    await getTeamByInviteCode(inviteCode, {transaction});
    const newId = await findLostMemberId(
      {teamId, email: account.email, expiredTokens},
      transaction,
    );
    return activateMember({account, teamId, displayName, role: 'member', newId}, transaction);
  });
}

export async function joinTeam({displayName, inviteCode, expiredTokens, ...credentials}) {
  const team = await getInvitingTeam({inviteCode, ipAddress: credentials.ipAddress});
  return addMember(team, {
    account: await getOrCreateAccount(credentials),
    displayName,
    expiredTokens,
  });
}

/** For a removed member who has signed in. `inviteCode` may belong to any team. */
export async function rejoinTeam({id}, {inviteCode, ipAddress, expiredTokens}) {
  const team = await getInvitingTeam({inviteCode, ipAddress});
  const member = await getMember({id});
  return addMember(team, {
    account: getAccount(member),
    displayName: member.displayName,
    expiredTokens,
  });
}
