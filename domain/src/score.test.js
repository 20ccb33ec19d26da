import {calculateScore, readRatings} from './score.js';

const CRITERIA = [
  {id: 'budget', weight: 2},
  {id: 'timing', weight: 1},
];

test.each([
  ['weights the stars', {budget: 5, timing: 2}, 80],
  ['counts only rated criteria', {timing: 3}, 60],
  ['rounds', {budget: 4, timing: 2}, 67],
  ['ignores a deleted criterion', {budget: 5, deleted: 1}, 100],
  ['is 0 without ratings', {}, 0],
])('the score %s', (name, starsByCriterionId, expected) => {
  const ratings = Object.entries(starsByCriterionId).map(([criterionId, stars]) => ({
    criterionId,
    stars,
  }));
  expect(calculateScore(ratings, CRITERIA)).toBe(expected);
});

test("reads a rating under its criterion's current name, and a retired one under its own", () => {
  const ratings = [
    {criterionId: 'region', criterionName: 'Region', stars: 2},
    {criterionId: 'budget', criterionName: 'Budjet', stars: 5},
  ];
  expect(readRatings(ratings, [{id: 'budget', name: 'Budget'}])).toMatchObject([
    {name: 'Budget', isRetired: false},
    {name: 'Region', isRetired: true},
  ]);
});
