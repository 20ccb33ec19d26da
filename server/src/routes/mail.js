import {Router} from 'express';

export const publicMailRouter = Router();
export const mailRouter = Router();
