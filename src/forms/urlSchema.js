import {isValidUrl, normalizeUrl} from '@fairjot/domain';
import {string} from 'yup';

/** A web address as people type it. It may be empty unless the caller adds `required`. */
export const urlSchema = string()
  .transform(normalizeUrl)
  .test('url', 'INVALID_URL', url => !url || isValidUrl(url));
