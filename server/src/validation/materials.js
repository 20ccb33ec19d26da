import {assertField, parseLine, parseUrl} from './fields.js';

export function parseMaterial({kind, title, url, mediaId}) {
  const material = {kind, title: parseLine('title', title), url: null, mediaId: null};
  if (kind === 'link') {
    return {...material, url: parseUrl('url', url ?? '')};
  }
  assertField(Boolean(mediaId), 'mediaId', 'is required for kind "document"');
  return {...material, mediaId};
}
