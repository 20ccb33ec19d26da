import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {Router} from 'express';
import * as controller from '../controllers/attendees.js';
import {requireAdmin} from '../middleware/requireAdmin.js';
import {withUpload} from '../middleware/withUpload.js';

export const attendeeUploadRouter = Router();
export const attendeesRouter = Router();

attendeeUploadRouter.post(
  '/events/:id/attendee-preview',
  requireAdmin,
  withUpload(controller.previewImport, ATTENDEE_LIMITS.fileBytes),
);
attendeeUploadRouter.post(
  '/events/:id/attendees',
  requireAdmin,
  withUpload(controller.importAttendees, ATTENDEE_LIMITS.fileBytes),
);
attendeesRouter.get('/events/:id/attendees', controller.pullAttendees);
attendeesRouter.delete('/events/:id/attendees', requireAdmin, controller.deleteAttendeeList);
attendeesRouter.delete('/events/:id/attendees/:attendeeId', requireAdmin, controller.eraseAttendee);
