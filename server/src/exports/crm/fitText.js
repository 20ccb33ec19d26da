import {escapeFormulas} from '../table/formatCsvRows.js';

export const CRM_DELIMITER = ',';
const ELLIPSIS = '…';

/** Tells whether `text`, as the file holds it, exceeds the column's limit. */
export function isTooLong(text, column) {
  return escapeFormulas(text, column, CRM_DELIMITER).length > column.maxLength;
}

/** A CRM refuses the whole row over one long value, so that value is cut or left out. */
export function fitText(text, column) {
  if (!isTooLong(text, column)) {
    return text;
  }
  if (column.isIndivisible) {
    return '';
  }
  const start = escapeFormulas(text, column, CRM_DELIMITER).slice(
    0,
    column.maxLength - ELLIPSIS.length,
  );
  // The cut can fall inside a surrogate pair.
  return start.replace(/[\ud800-\udbff]$/, '') + ELLIPSIS;
}
