import {Router} from 'express';
import * as controller from '../controllers/account.js';

export const accountRouter = Router();

accountRouter.patch('/account', controller.updateAccount);
accountRouter.patch('/account/notifications', controller.updateNotifications);
accountRouter.post('/account/password', controller.changePassword);
accountRouter.post('/account/email', controller.requestEmailConfirmation);
accountRouter.post('/account/email/confirm', controller.confirmEmail);

/** The routes that a removed member can also call. */
export const removedMemberRouter = Router();

removedMemberRouter.post('/account/deletion', controller.deleteAccount);
removedMemberRouter.post('/account/membership', controller.rejoinTeam);
