import {logger} from './config/logger.js';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Runs `releaseResources` once on SIGINT or SIGTERM, then exits. */
export function registerShutdown(releaseResources) {
  let isShuttingDown = false;

  async function shutDown(signal) {
    if (isShuttingDown) {
      return;
    }
    isShuttingDown = true;
    logger.info({signal}, 'Shutting down');
    setTimeout(() => {
      logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await releaseResources();
    process.exit(0);
  }

  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);
}
