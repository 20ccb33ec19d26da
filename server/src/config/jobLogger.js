import {Logger} from 'graphile-worker';
import {logger} from './logger.js';

const PINO_LEVELS = {error: 'error', warning: 'warn', info: 'info', debug: 'debug'};

/** Sends graphile-worker's messages to pino, without their metadata, which holds whole errors. */
export function createJobLogger(group) {
  return new Logger(scope => (level, message) => {
    logger[PINO_LEVELS[level]]({group, jobId: scope.jobId}, message);
  });
}
