import {getSum} from '../statistics.js';
import {findConnectedComponents} from './connectedComponents.js';
import {createImage} from './filters.js';

const MAX_GRADIENT = 7;
const MIN_PANEL_AREA = 0.015;
const MIN_CARD_AREA = 0.08;

function createSmoothnessMask({pixels, width, height}) {
  const mask = createImage(width, height);
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const gradient =
        Math.abs(pixels[index + 1] - pixels[index - 1]) +
        Math.abs(pixels[index + width] - pixels[index - width]);
      mask.pixels[index] = gradient <= MAX_GRADIENT ? 1 : 0;
    }
  }
  return mask;
}

/**
 * Finds the card as the large, evenly colored areas of `background` that do not reach its border.
 * @returns {((x: number, y: number) => boolean) | null} Tells whether a point of `background` is
 *   on the card. Null when the card has no visible outline, as in a scan.
 */
export function findCardArea(background) {
  const {width, height} = background;
  const panels = findConnectedComponents(createSmoothnessMask(background))
    .filter(
      ({left, right, top, bottom}) =>
        left > 1 && top > 1 && right < width - 1 && bottom < height - 1,
    )
    .filter(({area}) => area > MIN_PANEL_AREA * width * height);
  if (getSum(panels.map(({area}) => area)) < MIN_CARD_AREA * width * height) {
    return null;
  }

  const starts = new Array(height).fill(Infinity);
  const ends = new Array(height).fill(-Infinity);
  for (const {y, start, end} of panels.flatMap(({runs}) => runs)) {
    starts[y] = Math.min(starts[y], start);
    ends[y] = Math.max(ends[y], end);
  }
  return (x, y) => x >= starts[Math.floor(y)] && x <= ends[Math.floor(y)];
}
