const BATCH_SIZE = 200;

/** Yields the indexes of `itemCount` items in batches, and reports the completed fraction. */
export function* splitIntoBatches(itemCount, onProgress) {
  for (let start = 0; start < itemCount; start += BATCH_SIZE) {
    const length = Math.min(BATCH_SIZE, itemCount - start);
    yield Array.from({length}, (_, offset) => start + offset);
    onProgress?.((start + length) / itemCount);
  }
}
