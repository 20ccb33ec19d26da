import {Router} from 'express';
import * as pages from '../controllers/forwardingPages.js';
import * as controller from '../controllers/recipients.js';
import {requireAdmin} from '../middleware/requireAdmin.js';
import {verifyMailLink} from '../middleware/verifyMailLink.js';

export const recipientsRouter = Router();

recipientsRouter.put('/recipients/:id', requireAdmin, controller.saveRecipient);
recipientsRouter.patch('/recipients/:id', requireAdmin, controller.renameRecipient);
recipientsRouter.delete('/recipients/:id', requireAdmin, controller.deleteRecipient);
recipientsRouter.post('/recipients/:id/invitation', requireAdmin, controller.reinviteRecipient);

export const publicForwardingRouter = Router();

publicForwardingRouter
  .route('/mail/invitations/:token')
  .get(verifyMailLink('invitations'), pages.showInvitation)
  .post(verifyMailLink('invitations'), pages.confirmInvitation);
publicForwardingRouter
  .route('/mail/unsubscriptions/:token')
  .get(verifyMailLink('unsubscriptions'), pages.showUnsubscription)
  .post(verifyMailLink('unsubscriptions'), pages.confirmUnsubscription);
publicForwardingRouter.get(
  '/mail/leads/:token',
  verifyMailLink('leads'),
  pages.downloadForwardedLead,
);
