const HIGH_SCORE = 75;

/** Returns a key of `theme.tones`. */
export function getScoreTone(score) {
  return score >= HIGH_SCORE ? 'success' : 'primary';
}
