import {LIMITS} from '@fairjot/domain';

const PHOTO = {type: 'image', maxBytes: LIMITS.imageBytes, format: 'jpeg', maxDimension: 4096};
const DRAWING = {...PHOTO, format: 'png'};

/** How each kind of upload is checked and stored. Team media belongs to no lead. */
export const MEDIA_KINDS = new Map(
  Object.entries({
    card: PHOTO,
    photo: PHOTO,
    sketch: DRAWING,
    signature: DRAWING,
    voice: {type: 'audio', maxBytes: LIMITS.voiceBytes},
    document: {type: 'pdf', maxBytes: LIMITS.documentBytes, isTeamMedia: true},
    // Every mail embeds the logo.
    logo: {...DRAWING, maxDimension: 1024, keepsTransparency: true, isTeamMedia: true},
    startImage: {...PHOTO, maxDimension: 2560, isTeamMedia: true},
  }),
);

export const MAX_UPLOAD_BYTES = Math.max(...[...MEDIA_KINDS.values()].map(kind => kind.maxBytes));
