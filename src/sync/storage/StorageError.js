/** A failed write to the device, usually because its storage is full. */
export class StorageError extends Error {
  constructor(cause) {
    super(`Writing to device storage failed: ${cause.message}`, {cause});
    this.name = 'StorageError';
    this.code = 'STORAGE_FAILED';
  }
}

export function throwStorageError(cause) {
  throw new StorageError(cause);
}
