import {addCardPhoto, getPrimaryCardPhoto, setPrimaryCardPhoto} from '../cardPhotos.js';
import {getMediaIds} from '../lead.js';

function createPhoto(id, {memberId, actionTime}) {
  return {id, kind: 'photo', createdBy: memberId, createdAt: actionTime, ocrStatus: 'pending'};
}

/** Detaches the member's own card photo whose upload they have discarded, and no other one. */
function detachCardImage(lead, {memberId}) {
  const photo = getPrimaryCardPhoto(lead);
  if (photo?.createdBy !== memberId || lead.uploadedMediaIds.includes(photo.id)) {
    return lead;
  }
  return {...lead, cardImageId: null, cardAddedBy: null, cardAddedAt: null, ocrStatus: 'none'};
}

/** A retake: the new photo becomes the primary one. */
export function setCardImage(lead, {payload: {cardImageId}}, context) {
  if (cardImageId === null) {
    return detachCardImage(lead, context);
  }
  return getMediaIds(lead).includes(cardImageId)
    ? lead
    : setPrimaryCardPhoto(lead, createPhoto(cardImageId, context));
}

/** A further photo, such as the back of the card. */
export function addCardImage(lead, {payload: {cardImageId}}, context) {
  return getMediaIds(lead).includes(cardImageId)
    ? lead
    : addCardPhoto(lead, createPhoto(cardImageId, context));
}

export function retryRecognition(lead) {
  return lead.ocrStatus === 'failed' ? {...lead, ocrStatus: 'pending', ocrError: null} : lead;
}
