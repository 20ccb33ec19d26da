import {Router} from 'express';
import {
  downloadMedia,
  issueMediaUrls,
  sendMissingMedia,
  uploadMedia,
} from '../controllers/media.js';
import {withUpload} from '../middleware/withUpload.js';

export const publicMediaRouter = Router();
export const mediaUploadRouter = Router();
export const mediaRouter = Router();

publicMediaRouter.get('/media/files/:token', downloadMedia);
mediaUploadRouter.post('/media', withUpload(uploadMedia));
mediaRouter.post('/media/urls', issueMediaUrls);
mediaRouter.get('/media/missing', sendMissingMedia);
