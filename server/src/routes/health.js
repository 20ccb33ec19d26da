import {FORMAT_VERSION} from '@fairjot/domain';
import {Router} from 'express';
import {sequelize} from '../config/database.js';
import {assertDiskSpaceAvailable} from '../services/media/diskSpace.js';

export const healthRouter = Router();

healthRouter.get('/health', async (_req, res) => {
  await sequelize.authenticate();
  await assertDiskSpaceAvailable();
  res.json({status: 'ok'});
});

// Unlike /health, this answers without the database and on a full disk.
healthRouter.get('/server', (_req, res) => {
  res.json({product: 'fairjot', formatVersion: FORMAT_VERSION});
});
