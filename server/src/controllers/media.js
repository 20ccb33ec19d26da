import {isUuid} from '@fairjot/domain';
import {createNotFoundError, createValidationError, HttpError} from '../errors/HttpError.js';
import {MEDIA_KINDS} from '../services/media/mediaKinds.js';
import {readMediaForResponse} from '../services/media/mediaDownloads.js';
import {storeUpload} from '../services/media/mediaUpload.js';
import {createMediaUrl, createMediaUrls, verifyMediaToken} from '../services/media/mediaUrls.js';
import {listMissingMedia} from '../services/media/missingMedia.js';
import {processUpload} from '../services/media/processUpload.js';
import {reloadSessionMember} from '../services/sessions.js';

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
  const {kind} = parseUploadFields(req.body, req.member);
  const file = await processUpload(teamId, req.file.buffer, MEDIA_KINDS.get(kind));
  // Receiving and decoding can take minutes, in which the member may lose the role or the team.
  const fields = parseUploadFields(req.body, await reloadSessionMember(req.member));
  const isStored = await storeUpload(teamId, {...fields, ...file});
  res.json({id: fields.id, url: isStored ? createMediaUrl(teamId, fields.id) : null});
}

export async function issueMediaUrls(req, res) {
  res.json({urls: await createMediaUrls(req.member.teamId, req.body.items)});
}

export async function sendMissingMedia(req, res) {
  res.json(await listMissingMedia(req.member, req.query.after));
}

export async function downloadMedia(req, res) {
  const {teamId, mediaId, variant} = verifyMediaToken(req.params.token);
  const media = await readMediaForResponse(res, teamId, mediaId, variant);
  if (!media) {
    throw createNotFoundError('Media', mediaId);
  }
  res.type(media.mimeType).send(media.content);
}
