/** The variables FIRST_SEED and SEED_COUNT override the default range. */
export function listSeeds(defaultCount) {
  const firstSeed = Number(process.env.FIRST_SEED ?? 1);
  const length = Number(process.env.SEED_COUNT ?? defaultCount);
  return Array.from({length}, (_, index) => firstSeed + index);
}
