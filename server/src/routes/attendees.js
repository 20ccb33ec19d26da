import {Router} from 'express';
import * as controller from '../controllers/attendees.js';

export const attendeesRouter = Router();

attendeesRouter.get('/events/:id/attendees', controller.pullAttendees);
