import {Router} from 'express';
import * as controller from '../controllers/materials.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const materialsRouter = Router();

materialsRouter.put('/materials/:id', requireAdmin, controller.saveMaterial);
materialsRouter.delete('/materials/:id', requireAdmin, controller.deleteMaterial);
