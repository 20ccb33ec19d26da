import {isUuid} from '@fairjot/domain';
import {createNotFoundError, createValidationError, HttpError} from '../errors/HttpError.js';
import {MEDIA_KINDS} from '../services/media/mediaKinds.js';
import {readMediaForResponse} from '../services/media/mediaDownloads.js';
import {storeUpload} from '../services/media/mediaUpload.js';
import {createMediaUrl, createMediaUrls, verifyMediaToken} from '../services/media/mediaUrls.js';

/** The contract validator does not see multipart bodies. */
function parseUploadFields({id, kind, leadId}, member) {
  if (!isUuid(id)) {
    throw createValidationError('id', 'must be a lowercase UUID');
  }
  if (!MEDIA_KINDS.has(kind)) {
    throw createValidationError('kind', `must be one of ${[...MEDIA_KINDS.keys()].join(', ')}`);
  }
  if (MEDIA_KINDS.get(kind).isTeamMedia) {
    if (member.role !== 'admin') {
      throw new HttpError(403, 'FORBIDDEN', `Uploading kind "${kind}" requires the role "admin"`);
    }
    return {id, kind, leadId: null};
  }
  if (!isUuid(leadId)) {
    throw createValidationError('leadId', 'must be a lowercase UUID');
  }
  return {id, kind, leadId};
}

export async function uploadMedia(req, res) {
  const {teamId} = req.member;
  const fields = parseUploadFields(req.body, req.member);
  const isStored = await storeUpload(teamId, {...fields, content: req.file.buffer});
  res.json({id: fields.id, url: isStored ? createMediaUrl(teamId, fields.id) : null});
}

export async function issueMediaUrls(req, res) {
  res.json({urls: await createMediaUrls(req.member.teamId, req.body.items)});
}

export async function downloadMedia(req, res) {
  const {teamId, mediaId, variant} = verifyMediaToken(req.params.token);
  const media = await readMediaForResponse(res, teamId, mediaId, variant);
  if (!media) {
    throw createNotFoundError('Media', mediaId);
  }
  res.type(media.mimeType).send(media.content);
}
