import {countKnownHeaders} from './mapColumns.js';

/** A title and export details can precede the header. */
export const MAX_HEADER_ROW_NUMBER = 50;

/** Sorts the better header first: it has more known names, or else more cells. */
export function compareHeaders(first, second) {
  return second.knownCount - first.knownCount || second.cellCount - first.cellCount;
}

/** Returns `{index, knownCount, cellCount}` of the row that is most likely the header. */
export function findHeader(rows) {
  const candidates = rows.slice(0, MAX_HEADER_ROW_NUMBER).map((cells, index) => ({
    index,
    knownCount: countKnownHeaders(cells),
    cellCount: cells.filter(cell => cell.trim() !== '').length,
  }));
  return candidates.sort(compareHeaders)[0] ?? {index: 0, knownCount: 0, cellCount: 0};
}
