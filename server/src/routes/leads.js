import {Router} from 'express';

export const leadsRouter = Router();
