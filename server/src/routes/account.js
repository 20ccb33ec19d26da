import {Router} from 'express';
import * as controller from '../controllers/account.js';

export const accountRouter = Router();

accountRouter.patch('/account', controller.updateAccount);
accountRouter.post('/account/password', controller.changePassword);
accountRouter.post('/account/deletion', controller.deleteAccount);
