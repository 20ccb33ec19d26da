import {Router} from 'express';

export const publicMediaRouter = Router();
export const mediaUploadRouter = Router();
export const mediaRouter = Router();
