import {Router} from 'express';
import * as controller from '../controllers/recovery.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const recoveryRouter = Router();

recoveryRouter.post('/recovery/versions', controller.compareVersions);
recoveryRouter.post('/recovery/leads', controller.recoverLeads);
recoveryRouter.post('/recovery/events', requireAdmin, controller.recoverEvent);
recoveryRouter.post('/recovery/opt-outs', requireAdmin, controller.recoverOptOuts);
recoveryRouter.post('/recovery/attendee-erasures', requireAdmin, controller.recoverAttendeeErasure);
