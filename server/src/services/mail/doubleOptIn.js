import {confirmOptIn, findOptInSignatureId, listAttachments, readOptIn} from '@fairjot/domain';
import {findSurvivor} from '../leads/findSurvivor.js';
import {updateLead} from '../leads/leadWriter.js';
import {propagateWithdrawals} from '../leads/propagateWithdrawals.js';
import {hashAddress, loadOptOutLookup} from './optOuts.js';

const VOID_OPT_IN = {status: 'void', purposeTexts: []};

/** Resolves to the id of the signature that `mail` must ask to confirm, or to undefined. */
export async function chooseOptInSignatureId(teamId, lead, mail, transaction) {
  if (!listAttachments(lead, 'signature').some(({isDoubleOptIn}) => isDoubleOptIn)) {
    return undefined;
  }
  return findOptInSignatureId(lead, mail.toEmail, await loadOptOutLookup(teamId, transaction));
}

/** After a backup restore, a device can return the link's mail with another address. */
async function isLinkAddress(teamId, lead, {mailId, addressHash}, transaction) {
  const mail = lead.sentMails.find(({id}) => id === mailId);
  return Boolean(mail) && (await hashAddress(teamId, mail.toEmail, {transaction})) === addressHash;
}

/** Resolves to `readOptIn`'s result. `claims` are those of the link, or null once it has expired. */
export async function loadOptIn(teamId, claims) {
  await propagateWithdrawals(teamId);
  const lead = claims && (await findSurvivor(teamId, claims.leadId));
  return lead && !lead.erased && (await isLinkAddress(teamId, lead, claims))
    ? readOptIn(lead, claims.mailId, await loadOptOutLookup(teamId))
    : VOID_OPT_IN;
}

export async function recordOptIn(teamId, claims) {
  await propagateWithdrawals(teamId);
  await updateLead(teamId, claims.leadId, async (lead, {transaction, timestamp}) =>
    (await isLinkAddress(teamId, lead, claims, transaction))
      ? confirmOptIn(lead, claims.mailId, await loadOptOutLookup(teamId, transaction), timestamp)
      : lead,
  );
}
