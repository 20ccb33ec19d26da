import {useMediaUri} from '../sync';

/** Loads the lead's card image. `variant` is 'original' or 'thumbnail'. */
export function useCardImage({cardImageId, uploadedMediaIds}, variant) {
  const isUploaded = uploadedMediaIds.includes(cardImageId);
  return useMediaUri({id: cardImageId, kind: 'card', variant, isUploaded});
}
