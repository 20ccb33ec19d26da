// Recovery compares two states of a lead part by part. A property that `createLead` gains becomes
// a field part, or one item part per element if it is a list, without a change here.
import {getPrimaryCardPhoto} from '../cardPhotos.js';
import {AUTHOR_PROPERTY_BY_LIST} from '../compactLead.js';
import {FOLLOW_UP_FIELDS} from '../followUps.js';
import {createLead} from '../lead.js';
import {
  FOLLOW_UP_FIELD,
  getAnswerField,
  getFieldValue,
  getLastWrite,
  getRatingField,
} from '../leadFields.js';

/**
 * @typedef {object} LeadPart
 * @property {string} key unique within the lead
 * @property {'field' | 'item' | 'confirmation' | 'state'} type
 * @property {string} name the field key, list or state
 * @property {*} value null for an item that has been removed
 * @property {(string | null)[]} authorIds the members whose work the part is; null for the visitor
 */

// These belong to the server, or are contained in or derived from another part.
const PROPERTIES_WITHOUT_PART = [
  ...['id', 'eventId', 'ownerId', 'createdAt', 'updatedAt', 'version', 'fieldWrites'],
  ...['uploadedMediaIds', 'recognizedFields', 'uncertainFields'],
  ...['cardImageId', 'cardAddedBy', 'cardAddedAt', 'ocrStatus', 'ocrError'],
  ...['deleted', 'deletedAt', 'isDiscarded'],
  ...['phoneExtension', 'answers', 'ratings', ...FOLLOW_UP_FIELDS],
];
const EMPTY_LEAD = createLead({});
const PROPERTIES = Object.keys(EMPTY_LEAD).filter(name => !PROPERTIES_WITHOUT_PART.includes(name));
const LISTS = PROPERTIES.filter(name => Array.isArray(EMPTY_LEAD[name]));
const FIXED_FIELDS = [...PROPERTIES.filter(name => !LISTS.includes(name)), FOLLOW_UP_FIELD];

export const MAIL_LISTS = Object.freeze(['sentMails', 'forwards']);
/** No operation removes a record from these. */
export const APPEND_ONLY_LISTS = Object.freeze([
  'consentWithdrawals',
  'consentRefusals',
  ...MAIL_LISTS,
]);

export function isFieldKey(key) {
  return FIXED_FIELDS.includes(key) || /^(answers|ratings)\.[\w-]+$/.test(key);
}

/** A list holds records with an `id`, or ids. */
export function getItemId(item) {
  return item.id ?? item;
}

/** Returns `lead` with its primary card photo among the attachments, so that it is an item too. */
export function flattenCardPhotos(lead) {
  const photo = getPrimaryCardPhoto(lead);
  return photo ? {...lead, attachments: [photo, ...lead.attachments]} : lead;
}

/** Reverses `flattenCardPhotos`. */
export function unflattenCardPhotos(lead) {
  const photo = lead.attachments.find(({id, ocrStatus}) => id === lead.cardImageId && ocrStatus);
  if (!photo) {
    return {...lead, cardImageId: null, cardAddedBy: null, cardAddedAt: null, ocrStatus: 'none'};
  }
  const isFirstPhoto = photo.createdBy === lead.ownerId && photo.createdAt === lead.createdAt;
  return {
    ...lead,
    cardAddedBy: isFirstPhoto ? null : photo.createdBy,
    cardAddedAt: isFirstPhoto ? null : photo.createdAt,
    ocrStatus: photo.ocrStatus,
    attachments: lead.attachments.filter(attachment => attachment !== photo),
  };
}

/** Recognition, whose `memberId` is null, counts as the owner's work. */
function listAuthorIds(lead, memberId, value) {
  return [memberId ?? lead.ownerId, value?.answeredBy].filter(Boolean);
}

function listFieldParts(lead) {
  const fields = new Set([
    ...FIXED_FIELDS,
    ...lead.answers.map(({questionId}) => getAnswerField(questionId)),
    ...lead.ratings.map(({criterionId}) => getRatingField(criterionId)),
    ...Object.keys(lead.fieldWrites).filter(isFieldKey),
  ]);
  return [...fields].map(name => {
    const value = getFieldValue(lead, name);
    const authorIds = listAuthorIds(lead, getLastWrite(lead, name).memberId, value);
    return {key: name, type: 'field', name, value, authorIds};
  });
}

function listItemParts(lead, name) {
  return lead[name].map(value => {
    const memberId = name === 'coCapturerIds' ? value : value[AUTHOR_PROPERTY_BY_LIST[name]];
    const authorIds = listAuthorIds(lead, memberId, value.value);
    return {key: `${name}/${getItemId(value)}`, type: 'item', name, value, authorIds};
  });
}

function omitConfirmation({confirmedAt, ...mail}) {
  return mail;
}

/** A double opt-in is stored on a member's mail, but it is the visitor's act. */
function listConfirmationParts(lead) {
  return lead.sentMails
    .filter(mail => mail.confirmedAt)
    .map(({id, toEmail, optInSignatureId, confirmedAt}) => ({
      key: `confirmations/${id}`,
      type: 'confirmation',
      name: 'confirmations',
      value: {id, toEmail, optInSignatureId, confirmedAt},
      authorIds: [null],
    }));
}

function listStateParts(lead) {
  const deletion = lead.deleted && (lead.isDiscarded ? 'discarded' : 'deleted');
  return [
    {name: 'cardImageId', value: lead.cardImageId, authorIds: [lead.cardAddedBy ?? lead.ownerId]},
    {name: 'deletion', value: deletion, authorIds: [lead.ownerId]},
  ].map(part => ({...part, key: part.name, type: 'state'}));
}

/** @returns {Map<string, LeadPart>} the parts of a flattened lead, by key */
export function indexLeadParts(lead) {
  const unconfirmedLead = {...lead, sentMails: lead.sentMails.map(omitConfirmation)};
  const parts = [
    ...listFieldParts(lead),
    ...LISTS.flatMap(name => listItemParts(unconfirmedLead, name)),
    ...listConfirmationParts(lead),
    ...listStateParts(lead),
  ];
  return new Map(parts.map(part => [part.key, part]));
}
