import {randomUUID} from 'node:crypto';
import {DEFAULT_PRIMARY_COLOR} from '@fairjot/domain';
import {sequelize} from '../config/database.js';
import {HttpError} from '../errors/HttpError.js';
import {Criterion, MailTemplate, Member, Team} from '../models/index.js';
import {changeTeam} from './changeTeam.js';
import {generateInviteCode, getTeamByInviteCode} from './inviteCodes.js';
import {hashPassword, verifyPassword} from './passwords.js';
import {limiters, limitFailures} from './rateLimits.js';
import {createSession, endMemberSessions} from './sessions.js';
import {TEAM_DEFAULTS} from './teamDefaults.js';
import {createWrappedDataKey} from './teamKeys.js';

/** The unique index decides, so that two simultaneous registrations cannot both succeed. */
async function saveMember(member, transaction) {
  try {
    await member.save({transaction});
  } catch (error) {
    if (error.original?.constraint === 'members_active_email') {
      throw new HttpError(409, 'EMAIL_TAKEN', 'email belongs to an existing account', {
        field: 'email',
      });
    }
    throw error;
  }
}

async function createTeamWithDefaults({name, language}, transaction) {
  const teamId = randomUUID();
  const {createConsentText, criteria, template} = TEAM_DEFAULTS[language];
  await Team.create(
    {
      id: teamId,
      name,
      language,
      inviteCode: await generateInviteCode({transaction}),
      wrappedDataKey: createWrappedDataKey(teamId),
      primaryColor: DEFAULT_PRIMARY_COLOR,
      consentText: createConsentText(name),
    },
    {transaction},
  );
  await Criterion.bulkCreate(
    criteria.map((criterion, order) => ({...criterion, teamId, order})),
    {transaction},
  );
  await MailTemplate.create({...template, teamId}, {transaction});
  return teamId;
}

export async function registerTeam({email, password, displayName, companyName, language}) {
  const passwordHash = await hashPassword(password);
  return sequelize.transaction(async transaction => {
    const teamId = await createTeamWithDefaults({name: companyName, language}, transaction);
    const admin = Member.build({teamId, email, displayName, passwordHash, role: 'admin'});
    await saveMember(admin, transaction);
    return createSession(admin.id, {transaction});
  });
}

/** Addresses are unverified, so only the password proves that a removed member is returning. */
async function findRemovedMember({teamId, email, password}) {
  const member = await Member.findOne({
    where: {teamId, email, active: false},
    order: [['joinedAt', 'DESC']],
  });
  return member && (await verifyPassword(password, member.passwordHash)) ? member : null;
}

export async function joinTeam({email, password, displayName, inviteCode, ipAddress}) {
  const {id: teamId} = await limitFailures(limiters.inviteCodesByIp, ipAddress, () =>
    getTeamByInviteCode(inviteCode),
  );
  const member =
    (await findRemovedMember({teamId, email, password})) ??
    Member.build({teamId, email, passwordHash: await hashPassword(password)});
  member.set({displayName, role: 'member', active: true});

  return changeTeam(teamId, async ({transaction}) => {
    // An admin may have replaced the code while the password was being hashed.
    await getTeamByInviteCode(inviteCode, {transaction});
    await saveMember(member, transaction);
    // Sessions from before a removal must not become valid again.
    await endMemberSessions(member.id, {transaction});
    return createSession(member.id, {transaction});
  });
}
