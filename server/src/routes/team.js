import {Router} from 'express';
import * as controller from '../controllers/team.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const teamRouter = Router();

teamRouter.get('/team', controller.getTeam);
teamRouter.patch('/team', requireAdmin, controller.updateTeam);
teamRouter.post('/team/invite-code', requireAdmin, controller.regenerateInviteCode);
teamRouter.put('/criteria', requireAdmin, controller.replaceCriteria);
