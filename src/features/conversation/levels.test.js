import {resampleLevels} from './levels';

test.each([
  ['keeps the peak of each share', [10, 90, 30, 20], 2, [90, 30]],
  ['repeats the levels of a short recording', [10, 90], 4, [10, 10, 90, 90]],
  ['returns silence without levels', [], 2, [0, 0]],
])('%s', (_, levels, count, expectedLevels) => {
  expect(resampleLevels(levels, count)).toEqual(expectedLevels);
});
