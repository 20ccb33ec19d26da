import {Router} from 'express';
import {downloadMedia, issueMediaUrls, uploadMedia} from '../controllers/media.js';
import {parseUpload} from '../middleware/parseUpload.js';

export const publicMediaRouter = Router();
export const mediaUploadRouter = Router();
export const mediaRouter = Router();

publicMediaRouter.get('/media/files/:token', downloadMedia);
mediaUploadRouter.post('/media', parseUpload, uploadMedia);
mediaRouter.post('/media/urls', issueMediaUrls);
