import {Router} from 'express';
import {sequelize} from '../config/database.js';
import {assertDiskSpaceAvailable} from '../services/media/diskSpace.js';

export const healthRouter = Router();

healthRouter.get('/health', async (_req, res) => {
  await sequelize.authenticate();
  await assertDiskSpaceAvailable();
  res.json({status: 'ok'});
});
