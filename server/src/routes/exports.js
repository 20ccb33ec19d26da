import {Router} from 'express';
import {
  cancelCrmExport,
  confirmCrmExport,
  sendCrmPreview,
  sendLeadCrmStatus,
} from '../controllers/crm.js';
import {downloadLinkedExport, showExportLink} from '../controllers/exportLinks.js';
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
publicExportsRouter.get('/export-links/:token', showExportLink);
publicExportsRouter.post('/export-links/:token', downloadLinkedExport);
exportsRouter.post('/exports', requireAdmin, createEventExport);
exportsRouter.post('/leads/:id/export', requireAdmin, createLeadExport);
exportsRouter.post('/contact-exports', requireAdmin, createContactExport);
exportsRouter.get('/exports/:id', requireAdmin, sendExport);
exportsRouter.delete('/exports/:id', requireAdmin, removeExport);
exportsRouter.post('/crm-preview', requireAdmin, sendCrmPreview);
exportsRouter.put('/crm-exports/:id/delivery', requireAdmin, confirmCrmExport);
exportsRouter.delete('/crm-exports/:id/delivery', requireAdmin, cancelCrmExport);
exportsRouter.get('/leads/:id/crm-status', sendLeadCrmStatus);
