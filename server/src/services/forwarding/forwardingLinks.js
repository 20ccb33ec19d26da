import {LIMITS} from '@fairjot/domain';
import {INVITATION_LIFETIME_DAYS} from '../../mail/forwardingTexts.js';
import {Recipient} from '../../models/index.js';
import {createLink} from '../mail/mailLinks.js';
import {hashAddress} from '../mail/optOuts.js';

// With any other status, only an admin's new invitation lets a recipient confirm.
const INVITED_STATUSES = ['invited', 'undeliverable', 'confirmed'];

/** An admin chooses `id`, and could reuse it for another address, so the link names both. */
export async function createInvitationLink({teamId, id, email}) {
  const claims = {recipientId: id, addressHash: await hashAddress(teamId, email)};
  return createLink(teamId, 'invitations', claims, {expiresIn: `${INVITATION_LIFETIME_DAYS}d`});
}

/** The link names no id, so it still works after an admin has listed `email` anew. */
export async function createUnsubscriptionLink(teamId, email) {
  return createLink(teamId, 'unsubscriptions', {addressHash: await hashAddress(teamId, email)});
}

export function createForwardedLeadLink({teamId, leadId, mailId}) {
  return createLink(teamId, 'leads', {leadId, mailId}, {expiresIn: `${LIMITS.forwardLinkDays}d`});
}

/** Resolves to the recipients who have the link's address and match `conditions`. */
export async function findLinkRecipients({team, claims}, conditions) {
  const recipients = await Recipient.findAll({where: {...conditions, teamId: team.id}, raw: true});
  const hashes = await Promise.all(recipients.map(({email}) => hashAddress(team.id, email)));
  return recipients.filter((_recipient, index) => hashes[index] === claims.addressHash);
}

/** Resolves to null when the link has expired or its recipient is no longer invited. */
export async function findInvitedRecipient(link) {
  if (!link.claims) {
    return null;
  }
  const conditions = {id: link.claims.recipientId, status: INVITED_STATUSES};
  const [recipient = null] = await findLinkRecipients(link, conditions);
  return recipient;
}
