import {listPendingCardPhotos, setCardPhotoStatus} from './cardPhotos.js';
import {CODE_FIELDS, CONTACT_FIELDS, hasIdentity, PERSON_FIELDS} from './contact.js';
import {addEarlierValue, getEarlierValueId} from './earlierValues.js';
import {getFieldValue, getLastWrite, writeField} from './leadFields.js';
import {foldAccents} from './text.js';

const RECOGNITION_WRITER = {memberId: null, deviceId: null};
// A decoded value cannot be misread, and the language only preselects a template.
const UNMARKED_FIELDS = [...CODE_FIELDS, 'language'];

/**
 * Returns the id of an uploaded card photo that waits to be read, or null. The primary photo comes
 * last, so that its values replace those of a photo that was retaken.
 */
export function getAwaitedCardId(lead) {
  const photos = lead.erased || lead.isDiscarded ? [] : listPendingCardPhotos(lead);
  return photos.filter(photo => lead.uploadedMediaIds.includes(photo.id)).at(-1)?.id ?? null;
}

function findPendingPhoto(lead, cardImageId) {
  return !lead.erased && listPendingCardPhotos(lead).find(photo => photo.id === cardImageId);
}

/** Puts a reviewed lead back under "To review". */
export function markUnreviewed(lead) {
  return lead.isReviewed ? writeField(lead, 'isReviewed', false, RECOGNITION_WRITER) : lead;
}

/** Marks the current value of `field` as a recognized one that nobody has reviewed. */
export function markRecognized(lead, field, isUncertain) {
  return {
    ...markUnreviewed(lead),
    recognizedFields: [...lead.recognizedFields, field],
    uncertainFields: isUncertain ? [...lead.uncertainFields, field] : lead.uncertainFields,
  };
}

/** Writes an unreviewed value again, so that no review of an earlier version covers it. */
export function renewRecognizedValue(lead, field) {
  if (!lead.recognizedFields.includes(field)) {
    return lead;
  }
  const writtenLead = writeField(lead, field, getFieldValue(lead, field), RECOGNITION_WRITER);
  return markRecognized(writtenLead, field, lead.uncertainFields.includes(field));
}

/** Returns `lead` itself when the photo no longer waits to be read. */
export function failRecognition(lead, {cardImageId, errorCode}) {
  if (!findPendingPhoto(lead, cardImageId)) {
    return lead;
  }
  const failedLead = setCardPhotoStatus(lead, cardImageId, 'failed', errorCode);
  return hasIdentity(lead) ? failedLead : markUnreviewed(failedLead);
}

/** Ignores case, accents, spaces and hyphens. */
function isSimilarText(firstText, secondText) {
  const getKey = text => foldAccents(text).replace(/[ -]/g, '');
  return getKey(firstText) === getKey(secondText);
}

function isServerValue(lead, field) {
  return lead[field] !== '' && getLastWrite(lead, field).memberId === null;
}

/**
 * An unmarked field follows the lead's review state. It stays once a visitor list has completed
 * the lead, since another badge code would then mix two people.
 */
function isUnreviewedValue(lead, field) {
  if (!UNMARKED_FIELDS.includes(field)) {
    return lead.recognizedFields.includes(field);
  }
  const isFromList = name => isServerValue(lead, name) && !lead.recognizedFields.includes(name);
  return !lead.isReviewed && isServerValue(lead, field) && !CONTACT_FIELDS.some(isFromList);
}

/** Any photo fills an untouched empty field. The primary one also replaces unreviewed values. */
function isOpenToRecognition(lead, field, photo) {
  return isUnreviewedValue(lead, field)
    ? photo.id === lead.cardImageId
    : lead[field] === '' && !lead.fieldWrites[field];
}

function applyRecognizedValue(lead, photo, {field, value, isUncertain}) {
  const currentValue = getFieldValue(lead, field);
  // The two sides of a card often differ in language, which needs no decision.
  const isDifferent = field !== 'language' && !isSimilarText(currentValue, value);
  const record = {
    id: getEarlierValueId(photo.id, field),
    field,
    reason: 'card',
    memberId: null,
    createdAt: photo.createdAt,
  };
  if (!isOpenToRecognition(lead, field, photo)) {
    return isDifferent ? addEarlierValue(lead, {...record, value, isOpen: true}) : lead;
  }
  const writtenLead = writeField(lead, field, value, RECOGNITION_WRITER);
  const filledLead = UNMARKED_FIELDS.includes(field)
    ? writtenLead
    : markRecognized(writtenLead, field, isUncertain);
  return isDifferent && currentValue !== ''
    ? addEarlierValue(filledLead, {...record, value: currentValue, isOpen: false})
    : filledLead;
}

/**
 * Fills the fields that are open to recognition, and suggests the other values that differ. A
 * result without any contact data fails with `CARD_UNREADABLE`. Returns `lead` itself when the photo no
 * longer waits to be read.
 */
export function applyRecognition(lead, {cardImageId, fields, uncertainFields}) {
  const photo = findPendingPhoto(lead, cardImageId);
  if (!photo) {
    return lead;
  }
  const results = PERSON_FIELDS.filter(field => fields[field]).map(field => ({
    field,
    value: getFieldValue(fields, field),
    isUncertain: uncertainFields.includes(field),
  }));
  if (results.every(({field}) => field === 'language')) {
    return failRecognition(lead, {cardImageId, errorCode: 'CARD_UNREADABLE'});
  }
  return results.reduce(
    (currentLead, result) => applyRecognizedValue(currentLead, photo, result),
    setCardPhotoStatus(lead, cardImageId, 'done'),
  );
}
