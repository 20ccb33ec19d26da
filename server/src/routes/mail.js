import {Router} from 'express';
import {confirmOptIn, showOptIn} from '../controllers/doubleOptIn.js';
import {confirmOptOut, downloadDocument, showDocument, showOptOut} from '../controllers/mail.js';
import {verifyMailLink} from '../middleware/verifyMailLink.js';

export const publicMailRouter = Router();

publicMailRouter.get('/mail/documents/:token', verifyMailLink('documents'), showDocument);
publicMailRouter.get('/mail/documents/:token/file', verifyMailLink('documents'), downloadDocument);
publicMailRouter.get('/mail/opt-in/:token', verifyMailLink('opt-in'), showOptIn);
publicMailRouter.post('/mail/opt-in/:token', verifyMailLink('opt-in'), confirmOptIn);
publicMailRouter.get('/mail/opt-out/:token', verifyMailLink('opt-out'), showOptOut);
publicMailRouter.post('/mail/opt-out/:token', verifyMailLink('opt-out'), confirmOptOut);
