import {useMediaUri} from '../sync';

/** Loads one of the lead's card photos. `variant` is 'original' or 'thumbnail'. */
export function useCardImage(lead, variant, photoId = lead.cardImageId) {
  const isUploaded = lead.uploadedMediaIds.includes(photoId);
  return useMediaUri({id: photoId, kind: 'card', variant, isUploaded});
}
