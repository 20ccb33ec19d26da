import {Router} from 'express';
import * as controller from '../controllers/auth.js';

export const authRouter = Router();

authRouter.post('/auth/register', controller.registerAccount);
authRouter.post('/auth/login', controller.logIn);
authRouter.post('/auth/refresh', controller.refreshSession);
authRouter.post('/auth/logout', controller.logOut);
authRouter.post('/auth/password-reset', controller.requestPasswordReset);
authRouter.post('/auth/password-reset/confirm', controller.confirmPasswordReset);
