import {upgradeOperation} from '@fairjot/domain';
import {INITIAL_RETRY_STATE} from '../retryPolicy';

// The device validates an operation before it queues it, so these codes say that the server had
// another version. If the cause was a different one, the item fails again with its current reason.
const VERSION_MISMATCH_CODES = [
  'APP_OUTDATED',
  'INTERNAL_ERROR',
  'NOT_FOUND',
  'UNKNOWN_OPERATION',
  'VALIDATION_FAILED',
];

/** Converts an outbox item of format version 1. It stays failed only if its content was refused. */
export function upgradeOutboxItem(item, context) {
  const isRefused = item.status === 'failed' && !VERSION_MISMATCH_CODES.includes(item.errorCode);
  return {
    ...item,
    ...(!isRefused && INITIAL_RETRY_STATE),
    ...(item.operation && {operation: upgradeOperation(item.operation, context)}),
  };
}
