import {arrangeLabels, createTicks} from './chartLayout';

test.each([
  [0, [0, 1]],
  [1, [0, 1]],
  [5, [0, 2, 4, 6]],
  [9, [0, 5, 10]],
  [81, [0, 25, 50, 75, 100]],
  [10000, [0, 2500, 5000, 7500, 10000]],
])('createTicks covers %i with round integers', (maxValue, expectedTicks) => {
  expect(createTicks(maxValue, 4)).toEqual(expectedTicks);
});

describe('arrangeLabels', () => {
  const firstLabel = {text: '120', x: 100, y: 50};

  test('drops the later of two overlapping labels', () => {
    expect(arrangeLabels([firstLabel, {text: '118', x: 110, y: 52}], 300)).toEqual([firstLabel]);
  });

  test('keeps neighboring labels at different heights', () => {
    expect(arrangeLabels([firstLabel, {text: '40', x: 110, y: 90}], 300)).toHaveLength(2);
  });

  test('moves a label at the edge inside the chart', () => {
    const [label] = arrangeLabels([{text: 'Today', x: 298, y: 0}], 300);

    expect(label.x).toBeCloseTo(282);
  });
});
