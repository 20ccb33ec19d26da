import {constants} from 'node:zlib';
import compression from 'compression';

// On pages of leads the fastest levels yield nearly the same size as the default ones.
export const compressResponse = compression({
  level: constants.Z_BEST_SPEED,
  brotli: {params: {[constants.BROTLI_PARAM_QUALITY]: 1}},
  // Each output chunk costs a round trip to the thread pool and a write to the socket.
  chunkSize: 64 * 1024,
  // A pull of one or two leads is the most frequent response, and fits a few packets as it is.
  threshold: '4kb',
});
