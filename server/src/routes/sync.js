import {Router} from 'express';

export const syncRouter = Router();
