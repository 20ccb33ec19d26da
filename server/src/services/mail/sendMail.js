// A mail goes to SMTP only after its change from `queued` to `sending` has committed. Only proof
// that SMTP did not accept it makes it `queued` again, so no replay, crash or merge sends it twice.
import {isForward} from '@fairjot/domain';
import {logger} from '../../config/logger.js';
import {Material} from '../../models/index.js';
import {composeForward} from '../forwarding/composeForward.js';
import {isForwardPermitted} from '../forwarding/recipients.js';
import {propagateWithdrawals} from '../leads/propagateWithdrawals.js';
import {composeMessage} from './composeMessage.js';
import {deliverMessage, TEMPORARY_FAILURE} from './deliverMessage.js';
import {chooseOptInSignatureId} from './doubleOptIn.js';
import {getAttemptCount, holdMail, MAX_ATTEMPT_COUNT, reserveNextMail} from './mailQueue.js';
import {consumeMailQuota} from './mailQuota.js';
import {hashAddress, isOptedOut} from './optOuts.js';
import {updateMail} from './updateMail.js';

/** Returns the materials in the order of `materialIds`, with undefined for a removed one. */
async function findMaterials(teamId, materialIds, transaction) {
  const materials = await Material.findAll({where: {teamId, id: materialIds}, transaction});
  return materialIds.map(id => materials.find(material => material.id === id));
}

async function getRefusalCode({teamId, lead, mail, materials}, transaction) {
  if (lead.deleted) {
    return 'LEAD_DELETED';
  }
  if (isForward(mail)) {
    return (await isForwardPermitted(teamId, mail, transaction)) ? null : 'RECIPIENT_UNAVAILABLE';
  }
  const addressHash = await hashAddress(teamId, mail.toEmail, {transaction});
  if (await isOptedOut(teamId, addressHash, {transaction})) {
    return 'OPTED_OUT';
  }
  // The text may refer to the material, so the sender decides what goes out instead.
  return materials.includes(undefined) ? 'MATERIAL_REMOVED' : null;
}

/** Resolves to `{lead, mail, materials}`, or to null when this job must not send the mail. */
async function claimMail(ids) {
  const {teamId} = ids;
  await propagateWithdrawals(teamId);
  let claim;
  const changedMail = await updateMail(ids, async (mail, lead, {transaction}) => {
    if (mail.status !== 'queued') {
      return null;
    }
    const materials = await findMaterials(teamId, mail.materialIds ?? [], transaction);
    claim = {lead, mail, materials};
    const error = await getRefusalCode({teamId, ...claim}, transaction);
    if (error) {
      return {status: 'failed', error};
    }
    const isRetry = mail.error === TEMPORARY_FAILURE;
    const waitReason = isRetry ? null : await consumeMailQuota(teamId, transaction);
    if (waitReason) {
      await holdMail({leadId: lead.id, mailId: mail.id}, waitReason, transaction);
      return waitReason === mail.error ? null : {error: waitReason};
    }
    if (isForward(mail)) {
      return {status: 'sending', error: null};
    }
    const optInSignatureId = await chooseOptInSignatureId(teamId, lead, mail, transaction);
    claim.mail = {...mail, optInSignatureId};
    return {status: 'sending', error: null, optInSignatureId};
  });
  return changedMail?.status === 'sending' ? claim : null;
}

async function attemptDelivery(teamId, {lead, mail, materials}) {
  let message;
  try {
    message = isForward(mail)
      ? await composeForward(teamId, lead, mail)
      : await composeMessage(teamId, lead, mail, materials);
  } catch (error) {
    logger.error({err: error, mailId: mail.id}, 'Composing the mail failed');
    return {error: TEMPORARY_FAILURE};
  }
  return deliverMessage(message);
}

function recordOutcome(ids, {providerId, error}) {
  return updateMail(ids, async (mail, lead, {transaction, timestamp}) => {
    if (!error) {
      return {status: 'sent', error: null, providerId, sentAt: timestamp};
    }
    // The mail was marked as stale meanwhile, and the user may have sent it again.
    if (mail.status !== 'sending') {
      return null;
    }
    const attemptCount = await getAttemptCount({leadId: lead.id, mailId: mail.id}, transaction);
    const isRetried = error === TEMPORARY_FAILURE && attemptCount < MAX_ATTEMPT_COUNT;
    return {status: isRetried ? 'queued' : 'failed', error};
  });
}

export async function sendNextMail() {
  const ids = await reserveNextMail();
  const claim = ids && (await claimMail(ids));
  if (claim) {
    await recordOutcome(ids, await attemptDelivery(ids.teamId, claim));
  }
}
