// A lead shows one photo as its card: the primary one, `cardImageId`. Every other photo of the
// card is a photo attachment with an `ocrStatus` of its own.

/** Returns the primary photo in the form of an attachment, or null. */
export function getPrimaryCardPhoto(lead) {
  return (
    lead.cardImageId && {
      id: lead.cardImageId,
      kind: 'photo',
      createdBy: lead.cardAddedBy ?? lead.ownerId,
      createdAt: lead.cardAddedAt ?? lead.createdAt,
      ocrStatus: lead.ocrStatus,
    }
  );
}

/** Returns the primary photo, followed by the others. */
export function listCardPhotos(lead) {
  const otherPhotos = lead.attachments.filter(attachment => attachment.ocrStatus);
  return lead.cardImageId ? [getPrimaryCardPhoto(lead), ...otherPhotos] : otherPhotos;
}

/** Makes `photo` the primary one. The previous primary photo becomes an attachment. */
export function setPrimaryCardPhoto(lead, photo) {
  const previousPhoto = getPrimaryCardPhoto(lead);
  return {
    ...lead,
    cardImageId: photo.id,
    cardAddedBy: photo.createdBy,
    cardAddedAt: photo.createdAt,
    ocrStatus: photo.ocrStatus,
    ocrError: null,
    attachments: previousPhoto ? [...lead.attachments, previousPhoto] : lead.attachments,
  };
}

/** Adds `photo` as an attachment, or as the primary one when the lead has none. */
export function addCardPhoto(lead, photo) {
  return lead.cardImageId
    ? {...lead, attachments: [...lead.attachments, photo]}
    : setPrimaryCardPhoto(lead, photo);
}

export function setCardPhotoStatus(lead, photoId, ocrStatus, ocrError = null) {
  if (photoId === lead.cardImageId) {
    return {...lead, ocrStatus, ocrError};
  }
  return {
    ...lead,
    attachments: lead.attachments.map(attachment =>
      attachment.id === photoId ? {...attachment, ocrStatus} : attachment,
    ),
  };
}

export function listPendingCardPhotos(lead) {
  return listCardPhotos(lead).filter(photo => photo.ocrStatus === 'pending');
}
