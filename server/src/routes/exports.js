import {Router} from 'express';
import {
  createContactExport,
  createEventExport,
  createLeadExport,
  downloadExport,
  removeExport,
  sendExport,
} from '../controllers/exports.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const publicExportsRouter = Router();
export const exportsRouter = Router();

publicExportsRouter.get('/exports/files/:token', downloadExport);
exportsRouter.post('/exports', requireAdmin, createEventExport);
exportsRouter.post('/leads/:id/export', requireAdmin, createLeadExport);
exportsRouter.post('/contact-exports', requireAdmin, createContactExport);
exportsRouter.get('/exports/:id', requireAdmin, sendExport);
exportsRouter.delete('/exports/:id', requireAdmin, removeExport);
