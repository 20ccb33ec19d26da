import {CONTACT_FIELDS} from './contact.js';
import {hasFollowUp} from './followUps.js';
import {FOLLOW_UP_FIELDS} from './lead.js';
import {
  getAnswerField,
  getFieldValue,
  getRatingField,
  isSameFieldValue,
  writeField,
} from './leadFields.js';
import {canDeleteLead} from './permissions.js';

const OPERATIONS_WITHOUT_EFFECT_AFTER_MERGE = [
  'lead.create',
  'lead.discard',
  'lead.delete',
  'lead.restore',
  'recognition.retry',
];

function isEmptyValue(value) {
  return value === '' || value === null;
}

function getMergeableFields(leads) {
  const recordFields = leads.flatMap(lead => [
    ...lead.answers.map(answer => getAnswerField(answer.questionId)),
    ...lead.ratings.map(rating => getRatingField(rating.criterionId)),
  ]);
  const followUpFields = FOLLOW_UP_FIELDS.filter(field => field !== 'isFollowUpDone');
  return [...CONTACT_FIELDS, ...followUpFields, ...new Set(recordFields)];
}

/** Returns the field keys for which both leads have a value and the values differ. */
export function getDifferingFields(survivor, source) {
  return getMergeableFields([survivor, source]).filter(field => {
    const values = [getFieldValue(survivor, field), getFieldValue(source, field)];
    return !values.some(isEmptyValue) && !isSameFieldValue(field, ...values);
  });
}

/**
 * Returns `{survivor, source}`, or null when `actor` may merge away neither lead. The earlier
 * capture survives where possible, so that its owner keeps the credit.
 */
export function chooseMergeRoles(firstLead, secondLead, actor) {
  const [earlier, later] =
    firstLead.createdAt <= secondLead.createdAt ? [firstLead, secondLead] : [secondLead, firstLead];
  if (canDeleteLead(later, actor)) {
    return {survivor: earlier, source: later};
  }
  return canDeleteLead(earlier, actor) ? {survivor: later, source: earlier} : null;
}

function combineRecords(firstRecords, secondRecords) {
  const recordsById = new Map(
    [...secondRecords, ...firstRecords].map(record => [record.id, record]),
  );
  return [...recordsById.values()].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

/** The survivor takes the source's card when it has none, and otherwise keeps it as a photo. */
function mergeCards(survivor, source) {
  if (!source.cardImageId) {
    return survivor;
  }
  if (!survivor.cardImageId) {
    const {cardImageId, ocrStatus, ocrError} = source;
    return {...survivor, cardImageId, ocrStatus, ocrError};
  }
  const {cardImageId: id, ownerId: createdBy, createdAt} = source;
  const photo = {id, kind: 'photo', createdBy, createdAt};
  return {...survivor, attachments: [...survivor.attachments, photo]};
}

/** The merged follow-up is done only when no open follow-up went into it. */
function isMergedFollowUpDone(leads) {
  const followUps = leads.filter(hasFollowUp);
  return followUps.length > 0 && followUps.every(lead => lead.isFollowUpDone);
}

/**
 * Returns `survivor` with everything that `source` holds. An empty field takes the other lead's
 * value. Of two differing values the survivor's stays unless `sourceFields` names the field, and
 * the other one goes to a merge note.
 *
 * @param {{memberId: string, timestamp: string}} context
 */
export function mergeLeads(survivor, source, sourceFields, context) {
  const differingFields = getDifferingFields(survivor, source);
  const discardedValues = [];
  let lead = mergeCards(survivor, source);

  for (const field of getMergeableFields([survivor, source])) {
    const isDiffering = differingFields.includes(field);
    const isFromSource =
      isEmptyValue(getFieldValue(survivor, field)) || (isDiffering && sourceFields.includes(field));
    const [chosenLead, otherLead] = isFromSource ? [source, survivor] : [survivor, source];
    const value = getFieldValue(chosenLead, field);
    if (!isEmptyValue(value)) {
      // The write belongs to no device, so a late edit from any device preserves it in a note.
      lead = writeField(lead, field, value, {memberId: context.memberId, deviceId: null});
    }
    if (isDiffering) {
      discardedValues.push({field, value: getFieldValue(otherLead, field)});
    }
  }

  const notes = combineRecords(lead.notes, source.notes);
  if (discardedValues.length > 0) {
    const {memberId: authorId, timestamp: createdAt} = context;
    notes.push({id: source.id, kind: 'merge', text: '', authorId, createdAt, discardedValues});
  }
  const distinctLeadIds = new Set([...survivor.distinctLeadIds, ...source.distinctLeadIds]);
  return {
    ...lead,
    isReviewed: true,
    favorite: survivor.favorite || source.favorite,
    isFollowUpDone: isMergedFollowUpDone([survivor, source]),
    notes,
    attachments: combineRecords(lead.attachments, source.attachments),
    sentMails: combineRecords(lead.sentMails, source.sentMails),
    uploadedMediaIds: [...new Set([...survivor.uploadedMediaIds, ...source.uploadedMediaIds])],
    distinctLeadIds: [...distinctLeadIds].filter(id => id !== survivor.id && id !== source.id),
  };
}

/**
 * Rewrites an operation on a merged-away lead for the surviving one. Returns null for an
 * operation that must not reach the survivor, such as a deletion of the duplicate.
 */
export function redirectOperation(operation, survivorId) {
  if (OPERATIONS_WITHOUT_EFFECT_AFTER_MERGE.includes(operation.op)) {
    return null;
  }
  // Version 0 states that the author has seen no value of the survivor.
  const redirectedOperation = {...operation, leadId: survivorId, version: 0};
  if (operation.op === 'cardImage.set') {
    const payload = {attachmentId: operation.payload.cardImageId, kind: 'photo'};
    return payload.attachmentId ? {...redirectedOperation, op: 'attachment.add', payload} : null;
  }
  return redirectedOperation;
}
