import {findMaxBy, getQuantile, getSum} from '../statistics.js';

const INK_LEVEL = 128;
// In pixels of the crop.
const MAX_START_ERROR = 6;
// Leaves out the few columns that hold an accent or a speck.
const TOP_QUANTILE = 0.04;
// Leaves out the columns that end above the baseline, and the descenders.
const BASELINE_QUANTILE = 0.65;

/** Returns {x, top, bottom, area, edgeCount} of each column of `crop` that has ink. */
function measureColumns({pixels, width, height}) {
  const isInk = index => pixels[index] < INK_LEVEL;
  const columns = Array.from({length: width}, (_, x) => {
    const column = {x, top: height, bottom: 0, area: 0, edgeCount: 0};
    for (let y = 0, index = x; y < height; y++, index += width) {
      if (isInk(index)) {
        column.top = Math.min(column.top, y);
        column.bottom = y + 1;
        column.area++;
        column.edgeCount += Number(!isInk(index - 1)) + Number(!isInk(index - width));
      }
    }
    return column;
  });
  return columns.filter(column => column.area > 0);
}

/** Returns the index of the column after the widest gap near `left`, where a word starts. */
function findWordStart(columns, left) {
  const nearIndexes = [...columns.keys()].filter(
    index => Math.abs(columns[index].x - left) <= MAX_START_ERROR,
  );
  const getGap = index => columns[index].x - (columns[index - 1]?.x ?? -Infinity);
  return findMaxBy(nearIndexes, getGap) ?? columns.findLastIndex(({x}) => x < left) + 1;
}

/**
 * Adds the type's `height` and `strokeWidth` to the `words` of `crop`, and fits `left` and `right`
 * to their ink. The `right` that Tesseract reports is often far off.
 */
export function measureWords(crop, words) {
  const allColumns = measureColumns(crop);
  const listValues = (columns, key) => columns.map(column => column[key]);
  const baseline = getQuantile(listValues(allColumns, 'bottom'), BASELINE_QUANTILE);
  const starts = words.map(word => findWordStart(allColumns, word.left));
  return words.map((word, index) => {
    const columns = allColumns.slice(starts[index], starts[index + 1]);
    if (columns.length === 0) {
      return {...word, height: 0, strokeWidth: 0};
    }
    return {
      ...word,
      left: columns[0].x,
      right: columns.at(-1).x + 1,
      height: baseline - getQuantile(listValues(columns, 'top'), TOP_QUANTILE),
      // The left and upper edges are half of the outline, which is about the strokes' length.
      strokeWidth: getSum(listValues(columns, 'area')) / getSum(listValues(columns, 'edgeCount')),
    };
  });
}
