import {parseConfig} from './parseConfig.js';

export const config = parseConfig(process.env);
