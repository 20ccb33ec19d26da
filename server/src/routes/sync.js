import {Router} from 'express';
import {pushOperations} from '../controllers/sync.js';

export const syncRouter = Router();

syncRouter.post('/sync', pushOperations);
