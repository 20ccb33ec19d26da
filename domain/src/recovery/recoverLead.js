// After a backup restore, a device holds a copy of a lead with changes that the server has lost,
// and the server's lead can have changed as well. A three-way merge combines the two. Its base is
// the baseline: what the server knows of the lost history, at first the state in the backup.
import {PERSON_FIELDS} from '../contact.js';
import {clearDeletion, createLead, getMediaIds} from '../lead.js';
import {
  getFieldValue,
  getLastWrite,
  isEmptyValue,
  isSameFieldValue,
  writeField,
} from '../leadFields.js';
import {canDiscardScan} from '../permissions.js';
import {isConfirmedSignatureId} from '../proofRecords.js';
import {markUnreviewed} from '../recognition.js';
import {applyPart, resolvePartConflict} from './applyPart.js';
import {isValidPart} from './isValidPart.js';
import {
  APPEND_ONLY_LISTS,
  flattenCardPhotos,
  indexLeadParts,
  unflattenCardPhotos,
} from './leadParts.js';
import {recoverClearedFields} from './recoverClearedFields.js';

/**
 * @typedef {object} Baseline
 * @property {number} version a copy up to this version holds nothing new
 * @property {Record<string, number>} versionsByMemberId the same, for one member's work
 * @property {Record<string, {digest: string | null, version: number}>} parts by key. A digest
 *   replaces the value, so that a baseline keeps no deleted content
 *
 * @typedef {object} RecoveryContext
 * @property {string} memberId
 * @property {boolean} isAdmin
 * @property {string} timestamp
 * @property {(text: string) => string} hashText
 */

/** @type {Baseline} for a lead that the backup lacks */
export const EMPTY_BASELINE = Object.freeze({version: -1, versionsByMemberId: {}, parts: {}});

function getDigest(part, hashText) {
  return !part || isEmptyValue(part.value) ? null : hashText(JSON.stringify(part.value));
}

/** @returns {Baseline} */
export function createBaseline(lead, hashText) {
  const {version} = lead;
  const entries = [...indexLeadParts(flattenCardPhotos(lead)).values()]
    .map(part => [part.key, {digest: getDigest(part, hashText), version}])
    .filter(([, {digest}]) => digest !== null);
  return {...EMPTY_BASELINE, version, parts: Object.fromEntries(entries)};
}

/** Nobody knows whether a pending mail left before the restore, and recovery sends none. */
function failPendingMails(copy) {
  const failMail = mail =>
    ['queued', 'sending'].includes(mail.status)
      ? {...mail, status: 'failed', error: 'DELIVERY_UNCERTAIN'}
      : mail;
  return {...copy, sentMails: copy.sentMails.map(failMail), forwards: copy.forwards.map(failMail)};
}

/** Returns `{part, currentPart}` for each part that is newer in the copy than in `baseline`. */
function listChanges(baseline, {storedLead, copy, hashText}) {
  const currentParts = indexLeadParts(storedLead);
  const copyParts = indexLeadParts(copy);
  const removals = [...currentParts.values()]
    .filter(({key, type}) => type === 'item' && !copyParts.has(key))
    .filter(({name}) => !APPEND_ONLY_LISTS.includes(name))
    .map(part => ({...part, value: null}));
  const isChanged = part => {
    const {digest = null, version = baseline.version} = baseline.parts[part.key] ?? {};
    const authorVersion = baseline.versionsByMemberId[part.authorIds[0]] ?? version;
    return copy.version > Math.max(version, authorVersion) && digest !== getDigest(part, hashText);
  };
  return [...copyParts.values(), ...removals]
    .filter(isChanged)
    .map(part => ({part, currentPart: currentParts.get(part.key)}));
}

function isAlreadyApplied({part, currentPart}, {hashText}) {
  return (
    getDigest(part, hashText) === getDigest(currentPart, hashText) ||
    (part.type === 'field' && isSameFieldValue(part.name, part.value, currentPart?.value))
  );
}

/** The server can confirm an earlier value that it still holds as the current one. */
function isConfirmedEarlierValue({name, value: record}, storedLead) {
  return (
    name === 'earlierValues' &&
    record !== null &&
    record.memberId === getLastWrite(storedLead, record.field).memberId &&
    JSON.stringify(record.value) === JSON.stringify(getFieldValue(storedLead, record.field))
  );
}

/** Only an admin returns another member's work, a confirmation, or a signature that one names. */
function isPermitted({part, currentPart}, {storedLead, memberId, isAdmin}) {
  if (part.name === 'attachments' && isConfirmedSignatureId(storedLead, part.value?.id)) {
    return isAdmin;
  }
  const replacedAuthorIds = part.type === 'item' ? (currentPart?.authorIds ?? []) : [];
  return (
    isAdmin ||
    [...part.authorIds, ...replacedAuthorIds].every(authorId => authorId === memberId) ||
    (!currentPart && isConfirmedEarlierValue(part, storedLead))
  );
}

function isAcceptable(change, context) {
  return isValidPart(change.part) && isPermitted(change, context);
}

/** A recognized value stays marked unless a side that holds it has reviewed it. */
function deriveReviewState(lead, sides) {
  const listMarkedFields = list =>
    PERSON_FIELDS.filter(field => {
      const value = getFieldValue(lead, field);
      const holders = sides.filter(side => getFieldValue(side, field) === value);
      return holders.length > 0 && holders.every(side => side[list].includes(field));
    });
  const markedLead = {...lead};
  for (const list of ['recognizedFields', 'uncertainFields']) {
    const fields = listMarkedFields(list);
    markedLead[list] = [...new Set([...lead[list], ...fields])].filter(id => fields.includes(id));
  }
  return markedLead.recognizedFields.length > 0 ? markUnreviewed(markedLead) : markedLead;
}

/** Completes the properties that have no part. */
function deriveProperties(flatLead, {storedLead, copy}) {
  let lead = deriveReviewState(unflattenCardPhotos(flatLead), [storedLead, copy]);
  if (lead.coCapturerIds.length > storedLead.coCapturerIds.length) {
    const writer = {memberId: lead.coCapturerIds.at(-1), deviceId: null};
    lead = writeField(lead, 'coCapturerIds', lead.coCapturerIds, writer);
  }
  if (lead.isDiscarded && !canDiscardScan(lead, {memberId: lead.ownerId})) {
    lead = clearDeletion(lead);
  }
  const uploadedIds = new Set([...storedLead.uploadedMediaIds, ...copy.uploadedMediaIds]);
  const mediaIds = getMediaIds(lead);
  return {
    ...lead,
    ocrError: lead.ocrStatus === 'failed' ? (storedLead.ocrError ?? copy.ocrError) : null,
    uploadedMediaIds: [...uploadedIds].filter(id => mediaIds.includes(id)),
  };
}

/** A survivor's own write, even of an empty value, stays when a merged-away lead's value arrives. */
function isConflict({part, currentPart}, baseline, {storedLead, copy, hashText}) {
  return (
    (baseline.parts[part.key]?.digest ?? null) !== getDigest(currentPart, hashText) ||
    (copy.id !== storedLead.id && part.key in storedLead.fieldWrites)
  );
}

function mergeCopy({lead, copy, baseline, isAcceptable}, recoveryContext) {
  const context = {
    ...recoveryContext,
    storedLead: flattenCardPhotos(lead),
    copy: flattenCardPhotos(copy),
  };
  // The deletion of a lead that was merged away does not concern its survivor.
  const changes = listChanges(baseline, context).filter(
    ({part}) => part.name !== 'deletion' || copy.id === lead.id,
  );
  const parts = {...baseline.parts};
  let mergedLead = context.storedLead;
  let isComplete = true;
  for (const change of changes) {
    const {part} = change;
    if (!isAlreadyApplied(change, context)) {
      if (!isAcceptable(change, context)) {
        isComplete = false;
        continue;
      }
      const applyChange = isConflict(change, baseline, context) ? resolvePartConflict : applyPart;
      mergedLead = applyChange(mergedLead, change, context);
    }
    parts[part.key] = {digest: getDigest(part, context.hashText), version: copy.version};
  }
  if (copy.id === lead.id) {
    mergedLead = recoverClearedFields(mergedLead, context);
  }
  const derivedLead = deriveProperties(mergedLead, context);
  const isUnchanged = JSON.stringify(derivedLead) === JSON.stringify(lead);
  return {lead: isUnchanged ? lead : derivedLead, parts, isComplete};
}

/** Only an admin's version covers others' work, so that no member can make it look outdated. */
function advanceBaseline(baseline, {version}, {memberId, isAdmin}) {
  if (isAdmin) {
    return {...baseline, version};
  }
  const memberVersion = Math.max(baseline.versionsByMemberId[memberId] ?? version, version);
  const versionsByMemberId = {...baseline.versionsByMemberId, [memberId]: memberVersion};
  return {...baseline, versionsByMemberId};
}

/**
 * Adds the changes of a device's `copy` to the server's lead.
 *
 * @param {object | null} storedLead the lead, its survivor if it has been merged away, or null
 * @param {object} copy
 * @param {Baseline} baseline
 * @param {RecoveryContext} context
 * @returns {{lead: object | null, baseline: Baseline, isComplete: boolean}} `isComplete` is false
 *   while the copy holds a change that is invalid, or that this member may not return
 */
export function recoverLead(storedLead, copy, baseline, context) {
  if (copy.version <= baseline.version) {
    return {lead: storedLead, baseline, isComplete: true};
  }
  if (!storedLead && !context.isAdmin && copy.ownerId !== context.memberId) {
    return {lead: null, baseline, isComplete: false};
  }
  const createdAt = copy.createdAt < context.timestamp ? copy.createdAt : context.timestamp;
  const currentLead = storedLead ?? createLead({...copy, createdAt});
  // The owner decides who may delete the lead, so the copy cannot name another one.
  const ownerId = currentLead.id === copy.id ? currentLead.ownerId : copy.ownerId;
  const safeCopy = failPendingMails({...copy, ownerId});
  const {lead, parts, isComplete} = mergeCopy(
    {lead: currentLead, copy: safeCopy, baseline, isAcceptable},
    context,
  );
  const knownBaseline = isComplete ? advanceBaseline(baseline, copy, context) : baseline;
  return {lead, baseline: {...knownBaseline, parts}, isComplete};
}

/**
 * Repeats a merge that the server has lost. The survivor's copy holds that merge's result, so this
 * only adds what `survivor` still lacks, such as the changes to `source` since the restore.
 */
export function recoverMerge(survivor, source, context) {
  const coCapturerIds = [source.ownerId, ...source.coCapturerIds].filter(
    id => id !== survivor.ownerId,
  );
  const copy = {...source, coCapturerIds};
  return mergeCopy(
    {lead: survivor, copy, baseline: EMPTY_BASELINE, isAcceptable: () => true},
    context,
  ).lead;
}
