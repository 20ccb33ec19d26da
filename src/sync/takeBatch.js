// A small request is more likely to complete on a slow connection.
const MAX_BATCH_CHARACTERS = 128 * 1024;

/** Returns as many of the first `values` as fit into one request, and at least one. */
export function takeBatch(values, maxCount) {
  let characterCount = 0;
  return values.slice(0, maxCount).filter((value, index) => {
    characterCount += JSON.stringify(value).length;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTERS;
  });
}
