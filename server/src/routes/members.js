import {Router} from 'express';
import * as controller from '../controllers/members.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const membersRouter = Router();

membersRouter.patch('/members/:id', requireAdmin, controller.changeRole);
membersRouter.delete('/members/:id', requireAdmin, controller.removeMember);
membersRouter.post('/members/:id/anonymization', requireAdmin, controller.anonymizeMember);
