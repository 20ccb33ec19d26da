import {availableParallelism} from 'node:os';
import {interpretScan} from './interpretScan.js';
import {createWorkerPool, scanCard} from './scanCard.js';

const DEFAULT_WORKER_COUNT = Math.min(2, availableParallelism());

/**
 * Starts `workerCount` threads and resolves once they are ready.
 *
 * `recognizeCard(imageBuffer)` resolves to `{fields, uncertainFields}`. `fields` has the 12 lead
 * fields, with '' for an absent one; all are empty for an unreadable photo. `GREETING_FIELDS`,
 * `CODE_FIELDS` and `phoneExtension` are present only with a value. It rejects with an error whose
 * `code` is UNSUPPORTED_FILE_TYPE, FILE_CORRUPT or IMAGE_TOO_LARGE.
 */
export async function createCardRecognizer({workerCount = DEFAULT_WORKER_COUNT} = {}) {
  const pool = createWorkerPool(workerCount);
  await pool.run(null, {name: 'confirmReady'});
  return {
    recognizeCard: async imageBuffer => interpretScan(await scanCard(imageBuffer, pool)),
    close: () => pool.close(),
  };
}
