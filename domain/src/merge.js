import {addCardPhoto, getPrimaryCardPhoto} from './cardPhotos.js';
import {PERSON_FIELDS} from './contact.js';
import {addEarlierValue, getEarlierValueId} from './earlierValues.js';
import {hasFollowUp} from './followUps.js';
import {sortByCreation} from './lead.js';
import {
  FOLLOW_UP_FIELD,
  getAnswerField,
  getFieldValue,
  getLastWrite,
  getRatingField,
  getValueOrigin,
  hasUnseenWrite,
  isEmptyValue,
  isSameFieldValue,
  LIST_WRITER,
  writeField,
} from './leadFields.js';
import {canDeleteLead} from './permissions.js';
import {combineWithdrawals} from './proofRecords.js';
import {markRecognized} from './recognition.js';

function getMergeableFields(leads) {
  const recordFields = leads.flatMap(lead => [
    ...lead.answers.map(answer => getAnswerField(answer.questionId)),
    ...lead.ratings.map(rating => getRatingField(rating.criterionId)),
  ]);
  return [...PERSON_FIELDS, FOLLOW_UP_FIELD, ...new Set(recordFields)];
}

function hasDifferingValues(survivor, source, field) {
  const values = [getFieldValue(survivor, field), getFieldValue(source, field)];
  return !values.some(isEmptyValue) && !isSameFieldValue(field, ...values);
}

/** Of an open and a completed follow-up, the open one stays. */
function isDecidedByStatus(survivor, source, field) {
  return field === FOLLOW_UP_FIELD && survivor.isFollowUpDone !== source.isFollowUpDone;
}

/** Returns the field keys for which a member chooses between two values. */
export function getDifferingFields(survivor, source) {
  return getMergeableFields([survivor, source]).filter(
    field =>
      hasDifferingValues(survivor, source, field) && !isDecidedByStatus(survivor, source, field),
  );
}

/** Returns the differing fields in which only the source's value has been reviewed. */
export function getDefaultSourceFields(survivor, source) {
  return getDifferingFields(survivor, source).filter(
    field => survivor.recognizedFields.includes(field) && !source.recognizedFields.includes(field),
  );
}

/**
 * Returns `{survivor, source}`, or null when `actor` may not delete the later lead. The earlier
 * capture always survives, so a merge takes no lead from the member who captured the person first.
 */
export function chooseMergeRoles(firstLead, secondLead, actor) {
  const [earlier, later] =
    firstLead.createdAt <= secondLead.createdAt ? [firstLead, secondLead] : [secondLead, firstLead];
  return canDeleteLead(later, actor) ? {survivor: earlier, source: later} : null;
}

/** Returns the `lead.merge` change for two leads as the member sees them. */
export function createMergeChange(survivor, source, pickedFields) {
  const isFollowUpReplaced =
    survivor.isFollowUpDone && hasFollowUp(source) && !source.isFollowUpDone;
  const sourceFields = isFollowUpReplaced ? [...pickedFields, FOLLOW_UP_FIELD] : pickedFields;
  const retainedFields = getMergeableFields([survivor, source]).filter(
    field => hasDifferingValues(survivor, source, field) && !sourceFields.includes(field),
  );
  return {
    op: 'lead.merge',
    leadId: source.id,
    version: source.version,
    payload: {
      survivorId: survivor.id,
      survivorVersion: survivor.version,
      sourceFields,
      retainedFields,
    },
  };
}

function isTakenFromSource(survivor, source, field, sourceFields) {
  if (!hasDifferingValues(survivor, source, field)) {
    const isUnreviewed =
      isEmptyValue(getFieldValue(survivor, field)) || survivor.recognizedFields.includes(field);
    return isUnreviewed && !isEmptyValue(getFieldValue(source, field));
  }
  return isDecidedByStatus(survivor, source, field)
    ? survivor.isFollowUpDone
    : sourceFields.includes(field);
}

/**
 * The write belongs to the merging device only if that device has seen both leads' values.
 * Otherwise its next edit of the field conflicts, like that of any other device. For `retainedFields`,
 * the device shows another value than the source's.
 */
function getWriterDeviceId(survivor, source, field, choices, context) {
  const isUnseen =
    choices.retainedFields?.includes(field) ||
    hasUnseenWrite(survivor, field, choices.survivorVersion, context) ||
    hasUnseenWrite(source, field, choices.sourceVersion, context);
  return isUnseen ? null : context.deviceId;
}

/** Copies a field with its author and its review marks. The write belongs to `deviceId`, or to none. */
export function copyFieldValue(lead, source, field, deviceId) {
  if (getValueOrigin(source, field) === 'list') {
    return writeField(lead, field, getFieldValue(source, field), LIST_WRITER);
  }
  const writer = {memberId: getLastWrite(source, field).memberId, deviceId};
  const writtenLead = writeField(lead, field, getFieldValue(source, field), writer);
  return source.recognizedFields.includes(field)
    ? markRecognized(writtenLead, field, source.uncertainFields.includes(field))
    : writtenLead;
}

function mergeField(lead, source, field, choices, context) {
  const isFromSource = isTakenFromSource(lead, source, field, choices.sourceFields);
  const mergedLead = isFromSource
    ? copyFieldValue(lead, source, field, getWriterDeviceId(lead, source, field, choices, context))
    : lead;
  if (!hasDifferingValues(lead, source, field)) {
    return mergedLead;
  }
  const otherLead = isFromSource ? lead : source;
  return addEarlierValue(mergedLead, {
    id: getEarlierValueId(source.id, field),
    field,
    value: getFieldValue(otherLead, field),
    reason: 'merge',
    memberId: getLastWrite(otherLead, field).memberId,
    createdAt: context.timestamp,
    isOpen: false,
  });
}

function combineRecords(firstRecords, secondRecords, combineCopies = (_first, second) => second) {
  const recordsById = new Map(firstRecords.map(record => [record.id, record]));
  for (const record of secondRecords) {
    const firstRecord = recordsById.get(record.id);
    recordsById.set(record.id, firstRecord ? combineCopies(firstRecord, record) : record);
  }
  return sortByCreation([...recordsById.values()]);
}

function combineIds(firstIds, secondIds, excludedIds = []) {
  return [...new Set([...firstIds, ...secondIds])].filter(id => !excludedIds.includes(id));
}

function mergeRecords(survivor, source) {
  const sourcePhoto = getPrimaryCardPhoto(source);
  const lead = sourcePhoto ? addCardPhoto(survivor, sourcePhoto) : survivor;
  const leadIds = [survivor.id, source.id];
  return {
    ...lead,
    ocrError: survivor.cardImageId ? survivor.ocrError : source.ocrError,
    favorite: survivor.favorite || source.favorite,
    notes: combineRecords(lead.notes, source.notes),
    earlierValues: combineRecords(lead.earlierValues, source.earlierValues),
    attachments: combineRecords(lead.attachments, source.attachments),
    consentWithdrawals: combineRecords(
      lead.consentWithdrawals,
      source.consentWithdrawals,
      combineWithdrawals,
    ),
    consentRefusals: combineRecords(lead.consentRefusals, source.consentRefusals),
    sentMails: combineRecords(lead.sentMails, source.sentMails),
    forwards: combineRecords(lead.forwards, source.forwards),
    uploadedMediaIds: combineIds(lead.uploadedMediaIds, source.uploadedMediaIds),
    distinctLeadIds: combineIds(lead.distinctLeadIds, source.distinctLeadIds, leadIds),
    conversationIds: combineIds(
      lead.conversationIds,
      [source.id, ...source.conversationIds],
      [survivor.id],
    ),
  };
}

/**
 * Returns `survivor` with everything that `source` holds. An empty field takes the other lead's
 * value. Of two differing values the survivor's stays unless `sourceFields` names the field, and
 * the other one becomes an earlier value.
 *
 * @param {{sourceFields: string[], survivorVersion: number, sourceVersion: number}} choices the
 *   versions are those that the member saw
 * @param {{memberId: string, deviceId: string, timestamp: string}} context
 */
export function mergeLeads(survivor, source, choices, context) {
  const lead = getMergeableFields([survivor, source]).reduce(
    (currentLead, field) => mergeField(currentLead, source, field, choices, context),
    mergeRecords(survivor, source),
  );
  const sourceCapturerIds = [source.ownerId, ...source.coCapturerIds];
  const coCapturerIds = combineIds(lead.coCapturerIds, sourceCapturerIds, [lead.ownerId]);
  const deviceId = getWriterDeviceId(survivor, source, 'coCapturerIds', choices, context);
  return {
    // This write also tells a late deletion that it has not seen the merge.
    ...writeField(lead, 'coCapturerIds', coCapturerIds, {...context, deviceId}),
    isReviewed: (survivor.isReviewed || source.isReviewed) && lead.recognizedFields.length === 0,
  };
}
