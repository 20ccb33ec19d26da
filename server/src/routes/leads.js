import {Router} from 'express';
import {createErasure, pullLeads} from '../controllers/leads.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const leadsRouter = Router();

leadsRouter.get('/leads', pullLeads);
leadsRouter.post('/leads/:id/erasure', requireAdmin, createErasure);
