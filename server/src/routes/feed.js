import {Router} from 'express';
import * as controller from '../controllers/feed.js';
import {requireAdmin} from '../middleware/requireAdmin.js';

export const feedRouter = Router();
export const apiTokensRouter = Router();

feedRouter.get('/feed', controller.readFeed);
apiTokensRouter.get('/api-tokens', requireAdmin, controller.listApiTokens);
apiTokensRouter.post('/api-tokens', requireAdmin, controller.createApiToken);
apiTokensRouter.delete('/api-tokens/:id', requireAdmin, controller.revokeApiToken);
