import {LIMITS} from '@fairjot/domain';
import {INVITATION_LIFETIME_DAYS} from '../../mail/forwardingTexts.js';
import {Recipient} from '../../models/index.js';
import {createLink} from '../mail/mailLinks.js';
import {hashAddress} from '../mail/optOuts.js';

// An admin chooses the id, and could reuse it for another address, so a link names both.
async function createRecipientClaims({teamId, id, email}) {
  return {recipientId: id, addressHash: await hashAddress(teamId, email)};
}

export async function createInvitationLink(recipient) {
  return createLink(recipient.teamId, 'invitations', await createRecipientClaims(recipient), {
    expiresIn: `${INVITATION_LIFETIME_DAYS}d`,
  });
}

export async function createUnsubscriptionLink(recipient) {
  return createLink(recipient.teamId, 'unsubscriptions', await createRecipientClaims(recipient));
}

export function createForwardedLeadLink({teamId, leadId, mailId}) {
  return createLink(teamId, 'leads', {leadId, mailId}, {expiresIn: `${LIMITS.forwardLinkDays}d`});
}

/** Resolves to null when the link has expired or its recipient is no longer listed. */
export async function findLinkRecipient({team, claims}) {
  const recipient =
    claims &&
    (await Recipient.findOne({where: {teamId: team.id, id: claims.recipientId}, raw: true}));
  return recipient && claims.addressHash === (await hashAddress(team.id, recipient.email))
    ? recipient
    : null;
}
