import {createValidationError} from '../errors/HttpError.js';
import {findTeamMedia} from './media/mediaReader.js';

/** Returns the team's upload that the request's `field` refers to. */
export async function getUploadedMedia({teamId, mediaId, kind, field}, transaction) {
  const media = await findTeamMedia(teamId, mediaId, {transaction});
  if (media?.kind !== kind) {
    throw createValidationError(field, `must be the id of an uploaded file of kind "${kind}"`);
  }
  return media;
}
