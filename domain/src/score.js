export const MAX_STARS = 5;
/** From this score on, a lead should have a follow-up. */
export const HIGH_SCORE = 75;
/** The minimum scores that the lead list and the export offer as filters. */
export const MIN_SCORE_OPTIONS = Object.freeze([25, 50, HIGH_SCORE, 90]);

/** Tells whether any of the current `criteria` is rated. Without one, the score is 0. */
export function isRated(ratings, criteria) {
  return ratings.some(({criterionId}) => criteria.some(({id}) => id === criterionId));
}

/** Returns 0 to 100 from the current weights. Ratings of deleted criteria do not count. */
export function calculateScore(ratings, criteria) {
  let weightedStars = 0;
  let totalWeight = 0;
  for (const rating of ratings) {
    const weight = criteria.find(criterion => criterion.id === rating.criterionId)?.weight ?? 0;
    weightedStars += rating.stars * weight;
    totalWeight += weight;
  }
  return totalWeight === 0 ? 0 : Math.round((weightedStars * 100) / (MAX_STARS * totalWeight));
}

/**
 * Interprets a lead's `ratings` against the team's ordered `criteria`. Returns
 * `{criterionId, name, stars, isRetired}` items. A retired rating, whose criterion was deleted or
 * replaced, keeps its own name and comes last.
 */
export function readRatings(ratings, criteria) {
  const currentReadings = criteria.flatMap(({id, name}) =>
    ratings
      .filter(({criterionId}) => criterionId === id)
      .map(({stars}) => ({criterionId: id, name, stars, isRetired: false})),
  );
  const retiredReadings = ratings
    .filter(({criterionId}) => !criteria.some(({id}) => id === criterionId))
    .map(({criterionId, criterionName: name, stars}) => ({
      criterionId,
      name,
      stars,
      isRetired: true,
    }));
  return [...currentReadings, ...retiredReadings];
}
