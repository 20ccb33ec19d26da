import {Router} from 'express';
import {
  createErasure,
  listFollowUpEvents,
  pullLeads,
  searchEncounters,
  searchLeads,
} from '../controllers/leads.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const leadsRouter = Router();

leadsRouter.get('/leads', pullLeads);
leadsRouter.get('/follow-up-events', listFollowUpEvents);
leadsRouter.post('/lead-search', requireAdmin, searchLeads);
leadsRouter.post('/encounter-search', searchEncounters);
leadsRouter.post('/leads/:id/erasure', requireAdmin, createErasure);
