import {Op} from 'sequelize';
import {createNotFoundError, HttpError} from '../../errors/HttpError.js';
import {FORWARDING_TEXTS} from '../../mail/forwardingTexts.js';
import {Recipient, Team} from '../../models/index.js';
import {changeTeam} from '../changeTeam.js';
import {enqueueJob} from '../jobQueue.js';
import {createBrandedMessage} from '../mail/createBrandedMessage.js';
import {deliverMessage, TEMPORARY_FAILURE} from '../mail/deliverMessage.js';
import {consumeMailQuota} from '../mail/mailQuota.js';
import {countAttempt, limiters} from '../rateLimits.js';
import {assertQuotaAvailable} from '../teamQuotas.js';
import {createInvitationLink} from './forwardingLinks.js';

const MAX_INVITATION_ATTEMPTS = 6;

/** An invitation goes to an unproven address, so it counts like a mail to a visitor. */
async function queueInvitation({teamId, id}, transaction) {
  const waitReason = await consumeMailQuota(teamId, transaction);
  if (waitReason) {
    throw new HttpError(409, waitReason, `The team's mail limit permits no invitation`);
  }
  await enqueueJob(
    'sendRecipientInvitation',
    {teamId, id},
    {jobKey: `invitation:${teamId}:${id}`, maxAttempts: MAX_INVITATION_ATTEMPTS, transaction},
  );
}

/** Lists and invites a recipient. For a listed `id` with the same address, it changes the name. */
export async function saveRecipient(teamId, id, {name, email}) {
  if ((await Recipient.count({where: {teamId, email}})) === 0) {
    await countAttempt(limiters.invitationsByRecipient, email);
  }
  await changeTeam(teamId, async ({transaction}) => {
    const recipient = await Recipient.findOne({where: {teamId, id}, transaction});
    if (recipient?.email === email) {
      await recipient.update({name}, {transaction});
      return;
    }
    if (recipient || (await Recipient.count({where: {teamId, email}, transaction})) > 0) {
      const message = `email is listed under another id, or recipient ${id} has another email`;
      throw new HttpError(409, 'RECIPIENT_EXISTS', message, {field: 'email'});
    }
    await assertQuotaAvailable(Recipient, teamId, transaction);
    await Recipient.create({teamId, id, name, email, status: 'invited'}, {transaction});
    await queueInvitation({teamId, id}, transaction);
  });
}

export function renameRecipient(teamId, id, name) {
  return changeTeam(teamId, async ({transaction}) => {
    const [updatedCount] = await Recipient.update({name}, {where: {teamId, id}, transaction});
    if (updatedCount === 0) {
      throw createNotFoundError('Recipient', id);
    }
  });
}

/** Sends a new invitation, unless the recipient has confirmed meanwhile. */
export async function reinviteRecipient(teamId, id) {
  const recipient = await Recipient.findOne({where: {teamId, id}});
  if (!recipient) {
    throw createNotFoundError('Recipient', id);
  }
  await countAttempt(limiters.invitationsByRecipient, recipient.email);
  await changeTeam(teamId, async ({transaction}) => {
    const where = {teamId, id, status: {[Op.ne]: 'confirmed'}};
    const [updatedCount] = await Recipient.update({status: 'invited'}, {where, transaction});
    if (updatedCount > 0) {
      await queueInvitation(recipient, transaction);
    }
  });
}

export function deleteRecipient(teamId, id) {
  return changeTeam(teamId, ({transaction}) =>
    Recipient.destroy({where: {teamId, id}, transaction}),
  );
}

/** Stops forwards and links until an admin invites a recipient again. */
export function pauseRecipients(teamId, transaction) {
  const where = {teamId, status: {[Op.ne]: 'unsubscribed'}};
  return Recipient.update({status: 'paused'}, {where, transaction});
}

/** Changes the status only if it is still the one in `recipient`. */
export async function setRecipientStatus({teamId, id, email, status: previousStatus}, status) {
  if (status !== previousStatus) {
    const where = {teamId, id, email, status: previousStatus};
    await changeTeam(teamId, ({transaction}) => Recipient.update({status}, {where, transaction}));
  }
}

/** Tells whether a lead's forward record names a listed recipient who has confirmed that address. */
export async function isForwardPermitted(teamId, {recipientId, toEmail}, transaction) {
  const where = {teamId, id: recipientId, email: toEmail, status: 'confirmed'};
  return (await Recipient.count({where, transaction})) > 0;
}

export async function sendRecipientInvitation({teamId, id}, {job}) {
  const recipient = await Recipient.findOne({where: {teamId, id, status: 'invited'}, raw: true});
  if (!recipient) {
    return;
  }
  const team = await Team.findByPk(teamId, {rejectOnEmpty: true});
  const texts = FORWARDING_TEXTS[team.language];
  const {subject, body, linkTitle, linkDetail} = texts.invitation(team.name);
  const link = {title: linkTitle, detail: linkDetail, url: await createInvitationLink(recipient)};
  const {error} = await deliverMessage(
    await createBrandedMessage(team, recipient.email, {subject, body, links: [link]}),
  );
  if (error === TEMPORARY_FAILURE && job.attempts < job.max_attempts) {
    throw new Error(`The invitation of recipient ${id} failed with ${error}`);
  }
  if (error) {
    await setRecipientStatus(recipient, 'undeliverable');
  }
}
