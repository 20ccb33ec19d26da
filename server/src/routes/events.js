import {Router} from 'express';
import * as controller from '../controllers/events.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const eventsRouter = Router();

eventsRouter.put('/events/:id', requireAdmin, controller.saveEvent);
eventsRouter.put('/events/:id/questions', requireAdmin, controller.replaceQuestions);
eventsRouter.put('/events/:id/targets', requireAdmin, controller.saveTargets);
