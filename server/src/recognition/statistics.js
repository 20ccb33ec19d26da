/** Returns the value at `fraction` (0 to 1) of the sorted `values`. */
export function getQuantile(values, fraction) {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.round((sorted.length - 1) * fraction)];
}

export const getMedian = values => getQuantile(values, 0.5);

export const getSum = values => values.reduce((sum, value) => sum + value, 0);

export const getMean = values => (values.length === 0 ? 0 : getSum(values) / values.length);

/**
 * Adds up a score. Each value of `evidence` is a boolean or a factor for the entry of `weights`
 * with the same key.
 */
export const sumWeights = (weights, evidence) =>
  getSum(Object.entries(evidence).map(([key, factor]) => weights[key] * Number(factor ?? 0)));

/** Returns the first of `items` with the highest score, or undefined when `items` is empty. */
export function findMaxBy(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
