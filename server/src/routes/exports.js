import {Router} from 'express';

export const publicExportsRouter = Router();
export const exportsRouter = Router();
