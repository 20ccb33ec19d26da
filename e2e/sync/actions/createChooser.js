import fc from 'fast-check';

/** Returns `choose(options)`, which picks one at random. `seed` fixes the sequence. */
export function createChooser(seed) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), {seed, numRuns: 1});
  return options => options[numbers.next().value % options.length];
}
