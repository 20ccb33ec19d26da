import {HIGH_SCORE} from '@fairjot/domain';

/** Returns a key of `theme.tones`. */
export function getScoreTone(score) {
  return score >= HIGH_SCORE ? 'success' : 'neutral';
}
