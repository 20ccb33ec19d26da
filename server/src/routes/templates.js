import {Router} from 'express';
import * as controller from '../controllers/templates.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const templatesRouter = Router();

templatesRouter.put('/templates/:id', requireAdmin, controller.saveTemplate);
templatesRouter.delete('/templates/:id', requireAdmin, controller.deleteTemplate);
