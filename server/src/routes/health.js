import {Router} from 'express';
import {sequelize} from '../config/database.js';

export const healthRouter = Router();

healthRouter.get('/health', async (_req, res) => {
  await sequelize.authenticate();
  res.json({status: 'ok'});
});
