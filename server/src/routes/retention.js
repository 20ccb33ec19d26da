import {Router} from 'express';
import {getRetentionStatus} from '../controllers/retention.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const retentionRouter = Router();

retentionRouter.get('/retention', requireAdmin, getRetentionStatus);
