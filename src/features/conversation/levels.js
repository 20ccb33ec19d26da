/** Returns exactly `count` levels, each the peak of its share of `levels`, or 0 without any. */
export function resampleLevels(levels, count) {
  return Array.from({length: count}, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count));
    return Math.max(0, ...levels.slice(start, end));
  });
}
