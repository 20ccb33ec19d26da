import {getEmailKey} from './contact.js';
import {listAttachments} from './lead.js';
import {listLeadAddresses} from './mails.js';

/**
 * @typedef {object} PurposeReading
 * @property {string} id
 * @property {'email' | 'phone' | 'other'} channel
 * @property {string} name
 * @property {'notAsked' | 'declined' | 'pending' | 'granted' | 'withdrawn'} status only `granted`
 *   permits the purpose. `pending` waits for the double opt-in
 * @property {boolean} isRetired the team no longer has the purpose
 * @property {string | null} signatureId of the latest signature that showed the purpose. One
 *   that declined it may be deleted
 * @property {string | null} signedAt
 * @property {string | null} confirmedAt of the double opt-in
 * @property {string | null} withdrawnAt
 */

const getEarliestTime = times => times.filter(Boolean).sort()[0] ?? null;
const findPurpose = (signature, id) => signature.purposes?.find(purpose => purpose.id === id);

function sortBySigningTime(signatures) {
  return signatures.sort(
    (first, second) => Date.parse(first.signedAt) - Date.parse(second.signedAt),
  );
}

/** A refusal counts like the deleted signature that it stems from. */
function listShowingSignatures(lead, signatures, purposeId) {
  const deletedSignatures = lead.consentRefusals
    .filter(({purposeIds}) => purposeIds.includes(purposeId))
    .map(({id, createdAt}) => ({
      id,
      signedAt: createdAt,
      purposes: [{id: purposeId, isTicked: false}],
    }));
  return sortBySigningTime([
    ...signatures.filter(signature => findPurpose(signature, purposeId)),
    ...deletedSignatures,
  ]);
}

/** A withdrawal covers the signatures that its device held, whatever its clock showed. */
export function isSignatureCovered(signature, {signatureIds, createdAt}) {
  return signatureIds.includes(signature.id) || signature.signedAt < createdAt;
}

/** Returns the times at which a signature's purpose, or for `null` all of it, was withdrawn. */
function listWithdrawalTimes(lead, signature, purposeId) {
  return lead.consentWithdrawals
    .filter(({purposeIds}) => purposeIds === null || purposeIds.includes(purposeId))
    .filter(withdrawal => !signature || isSignatureCovered(signature, withdrawal))
    .map(withdrawal => withdrawal.createdAt);
}

/** An opt-out at an earlier address counts too, so that no edit or merge undoes it. */
function listOptOutTimes(lead, signature, getOptOutTime) {
  return listLeadAddresses(lead)
    .map(getOptOutTime)
    .filter(time => time > signature.signedAt);
}

function getWithdrawalTime(lead, signature, {id, channel}, getOptOutTime) {
  return getEarliestTime([
    ...listWithdrawalTimes(lead, signature, id),
    ...(channel === 'email' ? listOptOutTimes(lead, signature, getOptOutTime) : []),
  ]);
}

/** A withdrawal from another lead of the address can name a purpose that this one never showed. */
function getUnaskedWithdrawalTime(lead, purposeId) {
  const withdrawals = lead.consentWithdrawals.filter(({purposeIds}) =>
    purposeIds?.includes(purposeId),
  );
  return getEarliestTime(withdrawals.map(({createdAt}) => createdAt));
}

/** A confirmation holds for the address that received the link. */
function getConfirmationTime(lead, signatures) {
  return getEarliestTime(
    lead.sentMails
      .filter(mail => signatures.some(({id}) => id === mail.optInSignatureId))
      .filter(mail => getEmailKey(mail.toEmail) === getEmailKey(lead.email))
      .map(mail => mail.confirmedAt),
  );
}

function getPurposeStatus({withdrawnAt, isShown, isTicked, isPending}) {
  if (withdrawnAt) {
    return 'withdrawn';
  }
  if (!isTicked) {
    return isShown ? 'declined' : 'notAsked';
  }
  return isPending ? 'pending' : 'granted';
}

/** @returns {PurposeReading} */
function readPurpose(lead, purpose, {signatures, optedOutAt, getOptOutTime}) {
  const {id, channel, name, isRetired} = purpose;
  const showingSignatures = listShowingSignatures(lead, signatures, id);
  const getWithdrawnAt = signature => getWithdrawalTime(lead, signature, purpose, getOptOutTime);
  const latest = showingSignatures.at(-1);
  const isTicked = latest !== undefined && findPurpose(latest, id).isTicked;

  // The signatures since the visitor last declined or withdrew. One confirmation covers them all.
  const isInterruption = signature =>
    !findPurpose(signature, id).isTicked || getWithdrawnAt(signature) !== null;
  const lastInterruption = showingSignatures.slice(0, -1).filter(isInterruption).at(-1);
  const grantingSignatures = showingSignatures.slice(
    showingSignatures.indexOf(lastInterruption) + 1,
  );

  const isEmail = channel === 'email';
  const confirmedAt = isEmail && isTicked ? getConfirmationTime(lead, grantingSignatures) : null;
  const withdrawnAt = getEarliestTime([
    latest ? isTicked && getWithdrawnAt(latest) : getUnaskedWithdrawalTime(lead, id),
    isEmail && optedOutAt,
  ]);
  const isPending = isEmail && latest?.isDoubleOptIn && !confirmedAt;
  return {
    id,
    channel,
    name,
    isRetired,
    signatureId: latest?.id ?? null,
    signedAt: latest?.signedAt ?? null,
    confirmedAt,
    withdrawnAt,
    status: getPurposeStatus({withdrawnAt, isShown: latest !== undefined, isTicked, isPending}),
  };
}

/** Returns the team's purposes, and then the removed ones that `signatures` have shown. */
function listPurposes(teamPurposes, signatures) {
  const shownPurposes = [...signatures].reverse().flatMap(signature => signature.purposes ?? []);
  return [...teamPurposes, ...shownPurposes]
    .filter((purpose, index, purposes) => purposes.findIndex(({id}) => id === purpose.id) === index)
    .map(({id, channel, name}, index) => ({
      id,
      channel,
      name,
      isRetired: index >= teamPurposes.length,
    }));
}

/** An opt-out ends a signed text that has no box for email, since such a text can permit mails. */
function isTextInForce({signatures, optedOutAt, withdrawnAt}) {
  const latest = signatures.at(-1);
  if (!latest || withdrawnAt) {
    return false;
  }
  return !optedOutAt || (latest.purposes ?? []).some(({channel}) => channel === 'email');
}

function getConsentStatus({signatures, optedOutAt, withdrawnAt}) {
  if (optedOutAt) {
    return 'optedOut';
  }
  if (withdrawnAt) {
    return 'withdrawn';
  }
  return signatures.length > 0 ? 'signed' : 'none';
}

/**
 * The one reading of a lead's consent, for screens and exports. The latest signature that showed a
 * purpose decides on it. An opt-out belongs to the address and cannot be undone, so it outranks any
 * signature, and withdraws the email purposes. The signatures stay as proof.
 *
 * @param {(address: string) => string | null} getOptOutTime
 * @param {object[]} [teamPurposes] without them, `purposes` lacks those that were never shown
 * @returns {{
 *   status: 'none' | 'signed' | 'withdrawn' | 'optedOut',
 *   isInForce: boolean,
 *   signatures: object[],
 *   optedOutAt: string | null,
 *   withdrawnAt: string | null,
 *   purposes: PurposeReading[],
 * }} `isInForce` concerns the signed text, and permits no purpose. `signatures` are oldest first.
 *   `withdrawnAt` is set when the whole consent is withdrawn
 */
export function readConsent(lead, getOptOutTime, teamPurposes = []) {
  const signatures = sortBySigningTime(listAttachments(lead, 'signature'));
  const optedOutAt = lead.email ? getOptOutTime(lead.email) : null;
  const withdrawnAt = getEarliestTime(listWithdrawalTimes(lead, signatures.at(-1), null));
  const purposes = listPurposes(teamPurposes, signatures).map(purpose =>
    readPurpose(lead, purpose, {signatures, optedOutAt, getOptOutTime}),
  );
  const consent = {signatures, optedOutAt, withdrawnAt, purposes};
  return {status: getConsentStatus(consent), isInForce: isTextInForce(consent), ...consent};
}

/** `consent` is a result of `readConsent`. A purpose's status can outlast every signature. */
export function hasConsentRecord({status, purposes}) {
  return status !== 'none' || purposes.some(purpose => purpose.status !== 'notAsked');
}
